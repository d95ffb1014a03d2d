import type { RequestedTile, TileResponse } from "@core/chartMessages";
import { SharedRequests } from "@core/sharedRequests";
import { formatTileCoordinates } from "@core/tileCoordinates";
import { formatTilePath } from "@core/tileKey";
import { delay } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { ResolvedTile } from "./tileTypes";

export type StoredLayerId = RequestedTile["layerId"];

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

/** How long the tiles that have arrived wait for the others before they are drawn without them. */
const PARTIAL_RESULT_TIMEOUT_MS = 1500;

function getCacheKey(key: RequestedTile): string {
  return key.layerId === "basemap" ? `basemap/${formatTileCoordinates(key)}` : formatTilePath(key);
}

/** An unavailable or substituted tile may have a better response later. */
function isProvisional({ key, response }: ResolvedTile<RequestedTile>): boolean {
  return (
    response.status === "unavailable" || (response.status === "loaded" && response.zoom < key.z)
  );
}

/** Keeps the app's responses, so that a tile crosses the bridge once. */
export class TileStore {
  private readonly cachedTiles = new LRUCache<string, ResolvedTile<RequestedTile>>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ response }) =>
      ENTRY_OVERHEAD_BYTES + (response.status === "loaded" ? response.base64.length : 0),
  });
  private readonly sharedRequests = new SharedRequests<TileResponse>();
  /** Outlives cache entries, because MapLibre may still hold what was drawn from them. */
  private readonly provisionalLayerIds = new Set<StoredLayerId>();
  private retryCount = 0;

  /** `onLayerOutdated` is called when what was drawn from a layer's tiles must be drawn again. */
  constructor(
    private readonly requestTile: (
      key: RequestedTile,
      signal: AbortSignal,
    ) => Promise<TileResponse>,
    private readonly onLayerOutdated: (layerId: StoredLayerId) => void,
  ) {}

  /** Omits tiles that are much slower than the first, and outdates their layer when they arrive. */
  async loadTiles<Key extends RequestedTile>(
    keys: Key[],
    signal: AbortSignal,
  ): Promise<ResolvedTile<Key>[]> {
    const tiles: ResolvedTile<Key>[] = [];
    let hasReturned = false;
    const loads = keys.map(async (key) => {
      const response = await this.loadTile(key, signal);
      if (hasReturned) this.onLayerOutdated(key.layerId);
      else tiles.push({ key, response });
    });
    await Promise.race([
      Promise.all(loads),
      Promise.race(loads).then(() => delay(PARTIAL_RESULT_TIMEOUT_MS)),
    ]);
    signal.throwIfAborted();
    hasReturned = true;
    return tiles;
  }

  async loadTile(key: RequestedTile, signal: AbortSignal): Promise<TileResponse> {
    signal.throwIfAborted();
    const cacheKey = getCacheKey(key);
    return (
      this.cachedTiles.get(cacheKey)?.response ??
      this.sharedRequests.joinRequest(cacheKey, signal, (sharedSignal) =>
        this.fetchTile(key, sharedSignal),
      )
    );
  }

  retryProvisionalTiles(): void {
    this.retryCount += 1;
    for (const [cacheKey, tile] of [...this.cachedTiles.entries()]) {
      if (isProvisional(tile)) this.cachedTiles.delete(cacheKey);
    }
    for (const layerId of this.provisionalLayerIds) this.onLayerOutdated(layerId);
    this.provisionalLayerIds.clear();
  }

  private async fetchTile(key: RequestedTile, signal: AbortSignal): Promise<TileResponse> {
    const initialRetryCount = this.retryCount;
    const tile = { key, response: await this.requestTile(key, signal) };
    if (isProvisional(tile)) {
      // A retry that began while this request was in flight has to cover it too.
      if (this.retryCount !== initialRetryCount) return this.fetchTile(key, signal);
      this.provisionalLayerIds.add(key.layerId);
    }
    this.cachedTiles.set(getCacheKey(key), tile);
    return tile.response;
  }
}
