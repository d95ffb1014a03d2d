import {
  cacheImagery,
  findCachedImagery,
  findPublishedProductId,
  type ImageryTileKey,
} from "@server/database/imagery";
import type { Database } from "@server/database/schema";
import type { ImagerySource, ImageryTileRequest } from "@server/sources/imagerySource";
import pLimit from "p-limit";

const UPSTREAM_CONCURRENCY = 8;
const MAX_QUEUED_REQUEST_COUNT = 256;

export class ImageryUnavailableError extends Error {
  override name = "ImageryUnavailableError";
}

/** Resolves to undefined when the date is not published or the source lacks the tile. */
type OnDemandTileLoader = (key: ImageryTileKey) => Promise<Uint8Array | undefined>;

export function createOnDemandTileLoader(
  database: Database,
  source: ImagerySource,
  maxCacheBytes: number,
): OnDemandTileLoader {
  const limitConcurrency = pLimit(UPSTREAM_CONCURRENCY);

  async function fetchUpstreamTile(request: ImageryTileRequest) {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_REQUEST_COUNT) {
      throw new ImageryUnavailableError(`The request queue for ${source.sourceName} is full`);
    }
    try {
      return await limitConcurrency(() => source.fetchTile(request));
    } catch (cause) {
      throw new ImageryUnavailableError(`The request to ${source.sourceName} failed`, { cause });
    }
  }

  return async (key) => {
    const cachedBody = await findCachedImagery(database, key);
    if (cachedBody) return cachedBody;

    const productId = await findPublishedProductId(database, key.date);
    if (!productId) return undefined;

    const body = await fetchUpstreamTile({ productId, ...key });
    if (body) await cacheImagery(database, key, body, maxCacheBytes);
    return body;
  };
}
