import type { CachedTile } from "./cachedTile";

type TilePredicate = (tile: CachedTile) => boolean;

/**
 * Sorts its tiles only when the previous sorted list is used up, so loading the index needs no sort
 * and one sort serves many evictions. A tile that is viewed after a sort is newer than that list.
 */
function createEvictionQueue() {
  const tiles = new Set<CachedTile>();
  let newestFirstTiles: CachedTile[] = [];

  function popSortedTile(isProtected: TilePredicate): CachedTile | undefined {
    let tile = newestFirstTiles.pop();
    while (tile && (!tiles.has(tile) || isProtected(tile))) tile = newestFirstTiles.pop();
    return tile;
  }

  function takeOldestTile(isProtected: TilePredicate): CachedTile | undefined {
    const tile = popSortedTile(isProtected);
    if (tile) return tile;

    // Reversing a stable sort evicts tiles with equal times in their insertion order.
    newestFirstTiles = [...tiles]
      .sort((left, right) => left.lastViewedAtMs - right.lastViewedAtMs)
      .reverse();
    return popSortedTile(isProtected);
  }

  return { tiles, takeOldestTile };
}

/** A group of tiles in eviction order: the oldest `lastViewedAtMs` first, and bathymetry last. */
export function createEvictionOrder() {
  const datedQueue = createEvictionQueue();
  const bathymetryQueue = createEvictionQueue();
  const getQueue = ({ key }: CachedTile) =>
    key.layerId === "bathy" ? bathymetryQueue : datedQueue;
  let totalBytes = 0;

  function addTile(tile: CachedTile): void {
    getQueue(tile).tiles.add(tile);
    totalBytes += tile.bytes;
  }

  function removeTile(tile: CachedTile): void {
    if (getQueue(tile).tiles.delete(tile)) totalBytes -= tile.bytes;
  }

  /** The caller must remove the returned tile. */
  function takeNextTile(isProtected: TilePredicate = () => false): CachedTile | undefined {
    return datedQueue.takeOldestTile(isProtected) ?? bathymetryQueue.takeOldestTile(isProtected);
  }

  return {
    addTile,
    removeTile,
    takeNextTile,
    getTotalBytes: () => totalBytes,
    listTiles: () => [...datedQueue.tiles, ...bathymetryQueue.tiles],
  };
}
