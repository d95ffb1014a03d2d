import type { LimitFunction } from "p-limit";
import type { FileStore } from "@/offline/fileStore";
import { formatTilePath, tileKeySchema, type TileKey } from "@core/tileKey";
import { createBatchYielder } from "./fileBatches";
import type { TileIndex } from "./tileIndex";

interface ReconciliationContext {
  index: TileIndex;
  files: FileStore;
  /** Excludes every other change to the files. */
  runExclusive: LimitFunction;
  getCapBytes(): number;
  signal: AbortSignal;
}

function parseTilePath(filePath: string): TileKey | null {
  const segments = filePath.split("/");
  const [layerId] = segments;
  const [z, x, y] = segments.slice(-3).map(Number);
  const date = layerId === "bathy" ? null : segments[1];
  const { data: key } = tileKeySchema.safeParse({ layerId, date, z, x, y });
  return key && formatTilePath(key) === filePath ? key : null;
}

/**
 * Makes the index agree with the disk. The index is saved in batches, so after a crash it can lack
 * the newest files and still list deleted ones. A restored Android backup has no files at all.
 */
export async function reconcileIndex(context: ReconciliationContext): Promise<void> {
  const { index, files, runExclusive, getCapBytes, signal } = context;
  const yieldAfterBatch = createBatchYielder();
  const unlistedPaths = new Set(index.listFilePaths());

  async function reconcileFile(filePath: string, sizeBytes: number): Promise<void> {
    const wasIndexed = unlistedPaths.delete(filePath);
    const tile = index.findTile(filePath);
    if (tile?.bytes === sizeBytes) return;

    // Files are written atomically, so one that the index never had is a complete tile.
    const isUnindexedTile = !tile && !wasIndexed && sizeBytes > 0;
    const key = isUnindexedTile ? parseTilePath(filePath) : null;
    if (key && index.getTotalBytes() + sizeBytes <= getCapBytes()) {
      index.addTile(key, sizeBytes);
    } else {
      index.removeTile(filePath);
      await files.deleteFile(filePath);
    }
  }

  async function deleteEmptyDirectory(path: string): Promise<boolean> {
    const isEmpty = (await files.listDirectory(path)).length === 0;
    if (isEmpty) await files.deleteDirectory(path);
    return isEmpty;
  }

  /** Returns true when the directory was empty and has been deleted. */
  async function reconcileDirectory(path: string): Promise<boolean> {
    if (signal.aborted) return false;
    const isRoot = path === "";
    const prefix = isRoot ? "" : `${path}/`;
    const entries = await runExclusive(async () => {
      const listedEntries = await files.listDirectory(path);
      for (const entry of listedEntries) {
        if (entry.kind === "file") await reconcileFile(prefix + entry.name, entry.sizeBytes);
      }
      return listedEntries;
    });
    await yieldAfterBatch(entries.length);

    let remainingCount = entries.length;
    for (const { kind, name } of entries) {
      if (kind === "directory" && (await reconcileDirectory(prefix + name))) remainingCount -= 1;
    }
    if (isRoot || remainingCount > 0) return false;
    return runExclusive(deleteEmptyDirectory, path);
  }

  await reconcileDirectory("");
  for (const filePath of unlistedPaths) {
    if (signal.aborted) return;
    if (index.findTile(filePath)?.bytes === 0) continue;
    // The tile may have been fetched again after its directory was listed.
    await runExclusive(async () => {
      if (!(await files.readBytes(filePath))) index.removeTile(filePath);
    });
    await yieldAfterBatch(1);
  }
}
