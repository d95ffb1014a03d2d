import { mapValues } from "es-toolkit";
import { createRangeMatcher, type TileKeyRange } from "@/offline/tileRanges";
import type { RecordStorage } from "@/storage/recordStorage";
import type { DataDate } from "@core/dataDates";
import { LAYER_DEFINITIONS, type LayerId } from "@core/layers";
import { formatTilePath, type TileKey } from "@core/tileKey";
import type { CachedTile } from "./cachedTile";
import { createEvictionOrder } from "./evictionOrder";
import { createIndexShards } from "./indexShards";

/**
 * The list of cached tiles. It is plain data, because a valtio proxy of this size takes seconds to
 * create in Hermes. A tile is "pinned" while it belongs to a downloaded region.
 */
export function createTileIndex(storage: RecordStorage) {
  const shards = createIndexShards(storage);
  const tilesByPath = new Map<string, CachedTile>();
  const tileCountsByDate = mapValues(LAYER_DEFINITIONS, () => new Map<DataDate, number>());
  let isPinned = createRangeMatcher([]);
  let pinnedTiles = createEvictionOrder();
  let unpinnedTiles = createEvictionOrder();

  function getEvictionOrder({ key }: CachedTile) {
    return isPinned(key) ? pinnedTiles : unpinnedTiles;
  }

  function changeTileCount({ layerId, date }: TileKey, difference: number): void {
    if (date === null) return;
    const tileCounts = tileCountsByDate[layerId];
    const tileCount = (tileCounts.get(date) ?? 0) + difference;
    if (tileCount === 0) tileCounts.delete(date);
    else tileCounts.set(date, tileCount);
  }

  function removeTile(filePath: string): void {
    const tile = tilesByPath.get(filePath);
    if (!tile) return;
    tilesByPath.delete(filePath);
    getEvictionOrder(tile).removeTile(tile);
    changeTileCount(tile.key, -1);
    shards.removeTile(tile);
  }

  /** Replaces an entry with the same path. After an interrupted save, two shards can have one. */
  function registerTile(tile: CachedTile): void {
    removeTile(tile.filePath);
    tilesByPath.set(tile.filePath, tile);
    getEvictionOrder(tile).addTile(tile);
    changeTileCount(tile.key, 1);
  }

  function putTile(tile: CachedTile): void {
    registerTile(tile);
    shards.addTile(tile);
  }

  function addTile(key: TileKey, bytes: number): void {
    const nowMs = Date.now();
    putTile({
      key,
      filePath: formatTilePath(key),
      bytes,
      fetchedAtMs: nowMs,
      lastViewedAtMs: nowMs,
      shardIndex: shards.allocateShard(),
    });
  }

  function markViewed(filePath: string): void {
    const tile = tilesByPath.get(filePath);
    if (tile) putTile({ ...tile, lastViewedAtMs: Date.now() });
  }

  function setPinnedRanges(ranges: TileKeyRange[]): void {
    isPinned = createRangeMatcher(ranges);
    pinnedTiles = createEvictionOrder();
    unpinnedTiles = createEvictionOrder();
    tilesByPath.forEach((tile) => getEvictionOrder(tile).addTile(tile));
  }

  function getTotalBytes(): number {
    return pinnedTiles.getTotalBytes() + unpinnedTiles.getTotalBytes();
  }

  function evictTiles(maxBytes: number, takeTile: () => CachedTile | undefined): CachedTile[] {
    const evictedTiles: CachedTile[] = [];
    while (getTotalBytes() > maxBytes) {
      const tile = takeTile();
      if (!tile) break;
      removeTile(tile.filePath);
      evictedTiles.push(tile);
    }
    return evictedTiles;
  }

  /** The total stays above `maxBytes` when only pinned and protected tiles remain. */
  function evictUnpinnedTiles(maxBytes: number, protectedPaths: Set<string>): CachedTile[] {
    const isProtected = (tile: CachedTile) => protectedPaths.has(tile.filePath);
    return evictTiles(maxBytes, () => unpinnedTiles.takeNextTile(isProtected));
  }

  function evictAnyTiles(maxBytes: number): CachedTile[] {
    return evictTiles(maxBytes, () => unpinnedTiles.takeNextTile() ?? pinnedTiles.takeNextTile());
  }

  /** Lists the days that have a cached tile, newest first. */
  function listDates(layerId: LayerId): DataDate[] {
    return [...tileCountsByDate[layerId].keys()].sort().reverse();
  }

  return {
    loadTiles: () => shards.loadShards(registerTile),
    saveChanges: shards.saveDirtyShards,
    findTile: (filePath: string) => tilesByPath.get(filePath),
    listFilePaths: () => [...tilesByPath.keys()],
    listUnpinnedTiles: () => unpinnedTiles.listTiles(),
    getPinnedBytes: () => pinnedTiles.getTotalBytes(),
    getTotalBytes,
    listDates,
    addTile,
    removeTile,
    markViewed,
    setPinnedRanges,
    evictUnpinnedTiles,
    evictAnyTiles,
  };
}

export type TileIndex = ReturnType<typeof createTileIndex>;
