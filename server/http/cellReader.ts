import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { ValueLayerId } from "@core/layers";
import { sampleCell, type CellSample } from "@core/pointSampler";
import type { TileCoordinates } from "@core/tileCoordinates";
import type { CellLocation } from "@core/valueGrid";
import { parseValueTile, type ValueTile } from "@core/valueTile";
import type { Database } from "@server/database/schema";
import { formatTileSetId, listTilesAcrossSets, type TileSet } from "@server/database/tiles";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

/** The 30-day histories of about nine tiles. A tile is 1,250 km wide, so nearby sites share one. */
const MAX_CACHE_BYTES = 128_000_000;
/** Bounds the inflated tiles in flight, and leaves database connections for tile requests. */
const READ_CONCURRENCY = 5;

const gunzipAsync = promisify(gunzip);

/** Resolves to one cell per tile set: null when the tile is missing or the cell has no data. */
export type CellReader = (
  layerId: ValueLayerId,
  tileSets: TileSet[],
  location: CellLocation,
) => Promise<(CellSample | null)[]>;

async function inflateTile(body: Uint8Array): Promise<ValueTile> {
  // The gzip trailer holds the payload length. A larger chunk makes zlib finish in a single call.
  const payloadLength = Buffer.from(body.subarray(-4)).readUInt32LE();
  return parseValueTile(await gunzipAsync(body, { chunkSize: payloadLength + 1 }));
}

export function createCellReader(database: Database): CellReader {
  const limitConcurrency = pLimit(READ_CONCURRENCY);
  const cache = new LRUCache<string, ValueTile>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ payload }) => payload.length,
  });

  async function loadTiles(tileSetIds: string[], { z, x, y }: TileCoordinates) {
    const getCacheKey = (tileSetId: string) => `${tileSetId}/${z}/${x}/${y}`;
    const tiles = new Map(tileSetIds.map((id) => [id, cache.get(getCacheKey(id))]));

    const uncachedIds = tileSetIds.filter((id) => !tiles.get(id));
    const rows = await listTilesAcrossSets(database, uncachedIds, { z, x, y });
    await Promise.all(
      rows.map(async ({ tileSetId, body }) => {
        if (!body) return;
        const tile = await inflateTile(body);
        tiles.set(tileSetId, tile);
        cache.set(getCacheKey(tileSetId), tile);
      }),
    );
    return tileSetIds.map((id) => tiles.get(id));
  }

  return async (layerId, tileSets, { tile: coordinates, cellIndex }) => {
    const tiles = await limitConcurrency(loadTiles, tileSets.map(formatTileSetId), coordinates);
    return tiles.map((tile) => (tile ? sampleCell(layerId, tile, cellIndex) : null));
  };
}
