import { uniqBy } from "es-toolkit";

/** `files` maps each path to its bytes. */
export function createMemoryFileStore(files = new Map()) {
  return {
    files,
    readBytes: async (path) => files.get(path) ?? null,
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    deleteFile: async (path) => void files.delete(path),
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
