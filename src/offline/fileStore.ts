export type DirectoryEntry =
  { kind: "directory"; name: string } | { kind: "file"; name: string; sizeBytes: number };

export interface StoredFile<Content> {
  content: Content;
  sizeBytes: number;
}

/** The tile directory. Paths are relative to it and separated by "/". */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readBytes(path: string): Promise<StoredFile<Uint8Array> | null>;
  /** Like `readBytes`. The platform encodes the file, because encoding in Hermes is slow. */
  readBase64(path: string): Promise<StoredFile<string> | null>;
  /** Creates parent directories. A failed write leaves no partial file at `path`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** The directory must exist and be empty. */
  deleteDirectory(path: string): Promise<void>;
  /** Resolves to an empty list when the directory does not exist. "" is the root. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
}
