import { fromByteArray } from "base64-js";
import type { DirectoryEntry, FileStore } from "@/offline/fileStore";

async function replaceNotFound<Result>(operation: Promise<Result>, fallback: Result) {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotFoundError") return fallback;
    throw error;
  }
}

/** Stores files in the browser's origin private file system. */
export function createBrowserFileStore(rootName: string): FileStore {
  async function openDirectory(names: string[], create = false) {
    let directory = await navigator.storage.getDirectory();
    for (const name of [rootName, ...names]) {
      directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
  }

  async function openParentDirectory(path: string, create = false) {
    const names = path.split("/");
    return {
      directory: await openDirectory(names.slice(0, -1), create),
      fileName: names[names.length - 1],
    };
  }

  async function readBytes(path: string) {
    const { directory, fileName } = await openParentDirectory(path);
    const file = await (await directory.getFileHandle(fileName)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }

  async function readFile<Content>(path: string, encode: (bytes: Uint8Array) => Content) {
    const bytes = await replaceNotFound<Uint8Array | null>(readBytes(path), null);
    return bytes && { content: encode(bytes), sizeBytes: bytes.length };
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    const { directory, fileName } = await openParentDirectory(path, true);
    const stream = await (
      await directory.getFileHandle(fileName, { create: true })
    ).createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  }

  async function deleteEntry(path: string) {
    const { directory, fileName } = await openParentDirectory(path);
    await directory.removeEntry(fileName);
  }

  async function listDirectory(path: string) {
    const directory = await openDirectory(path.split("/").filter(Boolean));
    const entries: DirectoryEntry[] = [];
    for await (const [name, handle] of directory.entries()) {
      entries.push(
        handle.kind === "file"
          ? { kind: "file", name, sizeBytes: (await handle.getFile()).size }
          : { kind: "directory", name },
      );
    }
    return entries;
  }

  return {
    readBytes: (path) => readFile(path, (bytes) => bytes),
    readBase64: (path) => readFile(path, fromByteArray),
    writeBytes,
    deleteFile: (path) => replaceNotFound(deleteEntry(path), undefined),
    deleteDirectory: deleteEntry,
    listDirectory: (path) => replaceNotFound(listDirectory(path), []),
  };
}
