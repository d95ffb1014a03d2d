import { addDays, type DataDate } from "@core/dataDates";
import { WORLD_BOX } from "@core/geography";
import { getMercatorTileRange } from "@core/mercatorGrid";
import { listTilesInRange } from "@core/tileCoordinates";
import { mapConcurrently } from "@server/concurrency";
import { saveImageryProduct } from "@server/database/imagery";
import type { Database, StoredTile } from "@server/database/schema";
import { requiresAllSources } from "@server/pipeline/daySources";
import type { ImagerySource } from "@server/sources/imagerySource";
import { DayNotReleasedError } from "@server/sources/sources";

/** A run stores the tiles up to this zoom. The HTTP server fetches the others on demand. */
export const MAX_PREFETCHED_ZOOM = 3;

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

/** Resolves to undefined when the product lacks any tile of `date`. */
async function fetchProductTiles(
  source: ImagerySource,
  productId: string,
  date: DataDate,
): Promise<StoredTile[] | undefined> {
  const tiles: StoredTile[] = [];
  for (let zoom = 0; zoom <= Math.min(MAX_PREFETCHED_ZOOM, source.maxZoom); zoom++) {
    const coordinates = listTilesInRange(getMercatorTileRange(WORLD_BOX, zoom));
    const bodies = await mapConcurrently(coordinates, REQUEST_CONCURRENCY, (tile) =>
      source.fetchTile({ productId, date, ...tile }),
    );
    if (!bodies.every((body) => body !== undefined)) return undefined;
    tiles.push(...coordinates.map((tile, index) => ({ ...tile, body: bodies[index] })));
  }
  return tiles;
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

  const errors: unknown[] = [];
  for (const productId of source.productIds) {
    const tiles = await fetchProductTiles(source, productId, date).catch((error: unknown) => {
      if (requiresAllSources(date, now)) throw error;
      errors.push(error);
    });
    if (!tiles) continue;
    await saveImageryProduct(database, date, productId);
    return tiles;
  }
  if (errors.length > 0) throw new AggregateError(errors);
  throw new DayNotReleasedError(`${source.sourceName} has no imagery for ${date}`);
}
