import pLimit from "p-limit";
import type { FileStore, StoredFile } from "@/offline/fileStore";
import { logger } from "@/services/logger";
import { formatTilePath, type TileKey } from "@core/tileKey";
import type { CachedTile } from "./cachedTile";
import { createBatchYielder } from "./fileBatches";
import { reconcileIndex } from "./reconciliation";
import type { TileIndex } from "./tileIndex";

interface TileFilesDependencies {
  index: TileIndex;
  indexLoaded: Promise<void>;
  files: FileStore;
  getCapBytes(): number;
  getOnScreenPaths(): Set<string>;
  onChange(): void;
  signal: AbortSignal;
}

/** Null when the tile is not cached. */
type CachedContent<Content> = { status: "loaded"; content: Content } | { status: "empty" } | null;

/**
 * Reads, writes and deletes tile files, and keeps the index in step. No function rejects. File
 * system errors are logged without their message, whose path would reveal a position.
 */
export function createTileFiles(dependencies: TileFilesDependencies) {
  const { index, indexLoaded, files, getCapBytes, getOnScreenPaths, onChange } = dependencies;
  const runExclusive = pLimit(1);

  /** The next reconciliation finds a file that could not be deleted. */
  async function deleteUnindexedFile({ filePath }: CachedTile): Promise<void> {
    if (index.findTile(filePath)) return;
    await files.deleteFile(filePath).catch(() => logger.warn("tile file deletion failed"));
  }

  async function deleteUnindexedFiles(tiles: CachedTile[]): Promise<void> {
    const yieldAfterBatch = createBatchYielder();
    for (const tile of tiles) {
      if (dependencies.signal.aborted) return;
      await runExclusive(deleteUnindexedFile, tile);
      await yieldAfterBatch(1);
    }
  }

  async function deleteTiles(tiles: CachedTile[]): Promise<void> {
    tiles.forEach((tile) => index.removeTile(tile.filePath));
    onChange();
    await deleteUnindexedFiles(tiles);
  }

  async function readTile<Content>(
    key: TileKey,
    readFile: (path: string) => Promise<StoredFile<Content> | null>,
  ): Promise<CachedContent<Content>> {
    await indexLoaded;
    const tile = index.findTile(formatTilePath(key));
    if (!tile) return null;
    if (tile.bytes === 0) return { status: "empty" };

    try {
      const file = await readFile(tile.filePath);
      if (file?.sizeBytes === tile.bytes) return { status: "loaded", content: file.content };
      await deleteTiles([tile]);
    } catch {
      // The error may be transient, and at sea the tile could not be fetched again, so it is kept.
      logger.warn("tile file read failed");
    }
    return null;
  }

  async function writeTile(key: TileKey, bytes: Uint8Array): Promise<void> {
    const filePath = formatTilePath(key);
    if (index.findTile(filePath)) return;

    const maxOtherBytes = getCapBytes() - bytes.length;
    for (const tile of index.evictUnpinnedTiles(maxOtherBytes, getOnScreenPaths())) {
      await deleteUnindexedFile(tile);
    }
    if (index.getTotalBytes() > maxOtherBytes) return;

    if (bytes.length > 0) await files.writeBytes(filePath, bytes);
    index.addTile(key, bytes.length);
  }

  /** The tile stays uncached when the disk is full or nothing can be evicted for it. */
  async function storeTile(key: TileKey, bytes: Uint8Array): Promise<void> {
    await indexLoaded;
    await runExclusive(writeTile, key, bytes).catch(() => logger.warn("tile file write failed"));
    onChange();
  }

  /** Evicts down to the cap: tiles off screen, then those on screen, and then pinned tiles. */
  async function enforceCap(): Promise<void> {
    await indexLoaded;
    const evictedTiles = await runExclusive(() => [
      ...index.evictUnpinnedTiles(getCapBytes(), getOnScreenPaths()),
      ...index.evictAnyTiles(getCapBytes()),
    ]);
    onChange();
    void deleteUnindexedFiles(evictedTiles);
  }

  async function reconcileWithDisk(): Promise<void> {
    await indexLoaded;
    await reconcileIndex({ ...dependencies, runExclusive }).catch(() =>
      logger.warn("tile index reconciliation failed"),
    );
    onChange();
  }

  return {
    readTileBytes: (key: TileKey) => readTile(key, (path) => files.readBytes(path)),
    readTileBase64: (key: TileKey) => readTile(key, (path) => files.readBase64(path)),
    storeTile,
    deleteTiles,
    enforceCap,
    reconcileWithDisk,
  };
}
