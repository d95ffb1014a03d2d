import { formatTilePath, type TileKey } from "@core/tileKey";
import type { StoredTile } from "@server/database/schema";
import { findTile } from "@server/database/tiles";
import { MAX_PREFETCHED_ZOOM } from "@server/truecolor/dailyTiles";
import { createOnDemandTileLoader } from "@server/truecolor/onDemandTiles";
import { LRUCache } from "lru-cache";
import type { ServerDependencies } from "./dependencies";

const MAX_CACHE_BYTES = 128_000_000;
const ENTRY_OVERHEAD_BYTES = 500;

type TileContent = Pick<StoredTile, "body">;

/** Resolves to undefined when the tile is not published. */
type TileReader = (key: TileKey) => Promise<TileContent | undefined>;

/**
 * Published tiles never change, so they are cached without expiry. A missing tile and an error are
 * not cached. Concurrent reads of one key share one query or upstream request.
 */
export function createTileReader({ database, sources, config }: ServerDependencies): TileReader {
  const loadOnDemandTile = createOnDemandTileLoader(
    database,
    sources.truecolor,
    config.imageryCacheBytes,
  );

  async function loadTile(key: TileKey): Promise<TileContent | undefined> {
    const { layerId, date, ...coordinates } = key;
    if (layerId === "truecolor" && date !== null && coordinates.z > MAX_PREFETCHED_ZOOM) {
      const body = await loadOnDemandTile({ date, ...coordinates });
      return body && { body };
    }
    return findTile(database, { layerId, date }, coordinates);
  }

  const cache = new LRUCache<string, TileContent, TileKey>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body }) => ENTRY_OVERHEAD_BYTES + (body?.length ?? 0),
    // Otherwise a read rejects when its pending entry is evicted.
    ignoreFetchAbort: true,
    fetchMethod: (_path, _staleTile, { context: key }) => loadTile(key),
  });
  return (key) => cache.fetch(formatTilePath(key), { context: key });
}
