import { uniqBy } from "es-toolkit";

/** `files` maps each path to its bytes. */
export function createMemoryFileStore(files = new Map()) {
  function readFile(path, encode) {
    const bytes = files.get(path);
    return bytes ? { content: encode(bytes), sizeBytes: bytes.length } : null;
  }

  return {
    files,
    readBytes: async (path) => readFile(path, (bytes) => bytes),
    readBase64: async (path) => readFile(path, (bytes) => Buffer.from(bytes).toString("base64")),
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    deleteFile: async (path) => void files.delete(path),
    // A directory exists only as the prefix of a file's path, so none is ever empty.
    deleteDirectory: async () => undefined,
    async listDirectory(path) {
      const prefix = path === "" ? "" : `${path}/`;
      const entries = [...files]
        .filter(([filePath]) => filePath.startsWith(prefix))
        .map(([filePath, bytes]) => {
          const [name, ...descendants] = filePath.slice(prefix.length).split("/");
          return descendants.length > 0
            ? { kind: "directory", name }
            : { kind: "file", name, sizeBytes: bytes.length };
        });
      return uniqBy(entries, (entry) => entry.name);
    },
  };
}
