import type { DataDate } from "@core/dataDates";
import type { TileCoordinates } from "@core/tileCoordinates";
import { sql } from "kysely";
import type { Database } from "./schema";

export interface ImageryTileKey extends TileCoordinates {
  date: DataDate;
}

export async function saveImageryProduct(
  database: Database,
  date: DataDate,
  productId: string,
): Promise<void> {
  await database
    .insertInto("imageryProducts")
    .values({ date, productId })
    .onConflict((conflict) => conflict.column("date").doUpdateSet({ productId }))
    .execute();
}

/** Resolves to undefined unless the `truecolor` run of `date` is `done`. */
export async function findPublishedProductId(
  database: Database,
  date: DataDate,
): Promise<string | undefined> {
  const product = await database
    .selectFrom("imageryProducts")
    .innerJoin("dailyRuns", "dailyRuns.date", "imageryProducts.date")
    .where("dailyRuns.date", "=", date)
    .where("layerId", "=", "truecolor")
    .where("status", "=", "done")
    .select("productId")
    .executeTakeFirst();
  return product?.productId;
}

export async function findCachedImagery(
  database: Database,
  { date, z, x, y }: ImageryTileKey,
): Promise<Uint8Array | undefined> {
  const tile = await database
    .selectFrom("cachedImageryTiles")
    .where(({ and }) => and({ date, z, x, y }))
    .select("body")
    .executeTakeFirst();
  return tile?.body;
}

/**
 * Stores a tile and evicts the oldest ones beyond `maxBytes`. The table is a ring buffer: each
 * `byteOffset` follows the end of the previous tile, so eviction needs no sum over the table.
 */
export async function cacheImagery(
  database: Database,
  { date, z, x, y }: ImageryTileKey,
  body: Uint8Array,
  maxBytes: number,
): Promise<void> {
  const endOffset = sql<string>`coalesce((
    select byte_offset + octet_length(body) from cached_imagery_tiles
    order by byte_offset desc limit 1
  ), 0)`;

  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('photic/imagery-cache'))`.execute(transaction);
    await transaction
      .insertInto("cachedImageryTiles")
      .values({ byteOffset: endOffset, date, z, x, y, body })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .deleteFrom("cachedImageryTiles")
      .where("byteOffset", "<", sql<string>`${endOffset} - ${maxBytes}`)
      .execute();
  });
}

/** The deletion cascades to the cached tiles of those days. */
export async function deleteImageryBefore(database: Database, date: DataDate): Promise<void> {
  await database.deleteFrom("imageryProducts").where("date", "<", date).execute();
}
