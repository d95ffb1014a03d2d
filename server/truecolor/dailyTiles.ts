import { addDays, type DataDate } from "@core/dataDates";
import { getMercatorTileRange } from "@core/mercatorGrid";
import { listTilesInRange, type TileCoordinates } from "@core/tileCoordinates";
import { mapConcurrently } from "@server/concurrency";
import { saveImageryProduct } from "@server/database/imagery";
import type { Database, StoredTile } from "@server/database/schema";
import type { ImagerySource } from "@server/sources/imagerySource";
import { WORLD_BOX } from "@server/sources/sourceGrid";
import { DayNotReleasedError } from "@server/sources/sources";
import { range } from "es-toolkit";

/** A run stores the tiles up to this zoom. The HTTP server fetches the others on demand. */
export const MAX_PREFETCHED_ZOOM = 3;

const ROOT_TILE = { z: 0, x: 0, y: 0 };
const REQUEST_CONCURRENCY = 4;

interface TrueColorRun {
  database: Database;
  source: ImagerySource;
  date: DataDate;
  now: Date;
}

/** Until this time, the provider serves black tiles for the areas that it has not imaged yet. */
function getReleaseTime(date: DataDate): Date {
  return new Date(`${addDays(date, 1)}T06:00:00Z`);
}

function listTilesBelowRoot(maxZoom: number): TileCoordinates[] {
  return range(1, maxZoom + 1).flatMap((zoom) =>
    listTilesInRange(getMercatorTileRange(WORLD_BOX, zoom)),
  );
}

/** Resolves to undefined when the product has no imagery for `date`. */
async function fetchProductTiles(
  source: ImagerySource,
  productId: string,
  date: DataDate,
): Promise<StoredTile[] | undefined> {
  const rootBody = await source.fetchTile({ productId, date, ...ROOT_TILE });
  if (!rootBody) return undefined;

  async function fetchRequiredTile({ z, x, y }: TileCoordinates): Promise<StoredTile> {
    const body = await source.fetchTile({ productId, date, z, x, y });
    if (!body) throw new Error(`${productId} lacks tile ${z}/${x}/${y} of ${date}`);
    return { z, x, y, body };
  }

  const coordinates = listTilesBelowRoot(Math.min(MAX_PREFETCHED_ZOOM, source.maxZoom));
  const tiles = await mapConcurrently(coordinates, REQUEST_CONCURRENCY, fetchRequiredTile);
  return [{ ...ROOT_TILE, body: rootBody }, ...tiles];
}

/** Also records the day's product, so that tiles fetched on demand come from the same satellite. */
export async function buildTrueColorTiles(run: TrueColorRun): Promise<StoredTile[]> {
  const { database, source, date, now } = run;
  const releaseTime = getReleaseTime(date);
  if (now < releaseTime) {
    throw new DayNotReleasedError(
      `The imagery of ${date} is incomplete until ${releaseTime.toISOString()}`,
    );
  }

  for (const productId of source.productIds) {
    const tiles = await fetchProductTiles(source, productId, date);
    if (!tiles) continue;
    await saveImageryProduct(database, date, productId);
    return tiles;
  }
  throw new DayNotReleasedError(`${source.sourceName} has no imagery for ${date}`);
}
