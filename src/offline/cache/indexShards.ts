import pLimit from "p-limit";
import { logger } from "@/services/logger";
import type { RecordStorage } from "@/storage/recordStorage";
import type { CachedTile } from "./cachedTile";
import { decodeShard, encodeShard, getShardRecord, SHARD_COUNT_RECORD } from "./shardRecord";

/** A fixed capacity keeps the cost of saving a change independent of the size of the index. */
const MAX_TILES_PER_SHARD = 500;

/** Keeps the index in AsyncStorage as numbered records, and saves only those that changed. */
export function createIndexShards(storage: RecordStorage) {
  const shards: Set<CachedTile>[] = [];
  const openShardIndexes = new Set<number>();
  const dirtyShardIndexes = new Set<number>();
  const enqueueSave = pLimit(1);
  let savedShardCount = 0;

  /** Reads one record at a time, so that the app renders between them. */
  async function loadShards(onTile: (tile: CachedTile) => void): Promise<void> {
    savedShardCount = (await storage.loadRecord(SHARD_COUNT_RECORD)) ?? 0;
    for (let shardIndex = 0; shardIndex < savedShardCount; shardIndex += 1) {
      const storedShard = await storage.loadRecord(getShardRecord(shardIndex));
      const tiles = decodeShard(storedShard ?? [], shardIndex);
      shards.push(new Set(tiles));
      if (tiles.length < MAX_TILES_PER_SHARD) openShardIndexes.add(shardIndex);
      tiles.forEach(onTile);
    }
  }

  /** Returns the index of a shard that has capacity for one more tile. */
  function allocateShard(): number {
    if (openShardIndexes.size === 0) {
      openShardIndexes.add(shards.length);
      shards.push(new Set());
    }
    const [shardIndex] = openShardIndexes;
    return shardIndex;
  }

  function addTile(tile: CachedTile): void {
    const shard = shards[tile.shardIndex].add(tile);
    if (shard.size >= MAX_TILES_PER_SHARD) openShardIndexes.delete(tile.shardIndex);
    dirtyShardIndexes.add(tile.shardIndex);
  }

  function removeTile(tile: CachedTile): void {
    shards[tile.shardIndex].delete(tile);
    openShardIndexes.add(tile.shardIndex);
    dirtyShardIndexes.add(tile.shardIndex);
  }

  async function saveShard(shardIndex: number): Promise<void> {
    if (shardIndex >= savedShardCount) {
      await storage.saveRecord(SHARD_COUNT_RECORD, shardIndex + 1);
      savedShardCount = shardIndex + 1;
    }
    await storage.saveRecord(getShardRecord(shardIndex), encodeShard([...shards[shardIndex]]));
  }

  /** A shard that fails to save stays dirty for the next call. */
  function saveDirtyShards(): Promise<void> {
    return enqueueSave(async () => {
      for (const shardIndex of [...dirtyShardIndexes]) {
        dirtyShardIndexes.delete(shardIndex);
        await saveShard(shardIndex).catch((error: unknown) => {
          dirtyShardIndexes.add(shardIndex);
          logger.error(`tile index shard ${shardIndex} failed to save`, error);
        });
      }
    });
  }

  return { loadShards, allocateShard, addTile, removeTile, saveDirtyShards };
}
