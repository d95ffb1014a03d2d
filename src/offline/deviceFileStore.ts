import { Directory, File, Paths } from "expo-file-system";
import type { DirectoryEntry, FileStore } from "./fileStore";

const TEMPORARY_SUFFIX = ".tmp";

function describeEntry(entry: Directory | File): DirectoryEntry {
  return entry instanceof File
    ? { kind: "file", name: entry.name, sizeBytes: entry.size }
    : { kind: "directory", name: entry.name };
}

/** Stores files under the document directory, because the system may purge the cache directory. */
export function createDeviceFileStore(directoryName: string): FileStore {
  const getFile = (path: string) => new File(Paths.document, directoryName, path);
  const getDirectory = (path: string) => new Directory(Paths.document, directoryName, path);

  async function deleteFile(path: string): Promise<void> {
    const file = getFile(path);
    if (file.exists) file.delete();
  }

  return {
    deleteFile,
    async readBytes(path) {
      const file = getFile(path);
      return file.exists ? { sizeBytes: file.size, content: await file.bytes() } : null;
    },
    async readBase64(path) {
      const file = getFile(path);
      return file.exists ? { sizeBytes: file.size, content: await file.base64() } : null;
    },
    async writeBytes(path, bytes) {
      // File.write is not atomic on either platform.
      const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
      temporaryFile.parentDirectory.create({ intermediates: true, idempotent: true });
      try {
        temporaryFile.write(bytes);
        await temporaryFile.move(getFile(path), { overwrite: true });
      } catch (error) {
        await deleteFile(path + TEMPORARY_SUFFIX);
        throw error;
      }
    },
    async deleteDirectory(path) {
      getDirectory(path).delete();
    },
    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map(describeEntry) : [];
    },
  };
}
