import type { TileCoordinates } from "@core/tileCoordinates";
import type { TileKey } from "@core/tileKey";
import type { ByteRange } from "@server/seekableGzip";
import { chunk } from "es-toolkit";
import { sql } from "kysely";
import type { Database, StoredTile } from "./schema";

/** About 5 MB of value tiles per statement. */
const INSERT_BATCH_SIZE = 64;

/** One tile pyramid: a layer's day, the bathymetry (`date` null), or a climatology month (1-12). */
export type TileSet = Pick<TileKey, "layerId" | "date"> | { climatologyMonth: number };

export interface TileAddress {
  tileSet: TileSet;
  tile: TileCoordinates;
}

function formatTileSetId(tileSet: TileSet): string {
  if ("climatologyMonth" in tileSet) return `climatology/${tileSet.climatologyMonth}`;
  return tileSet.date === null ? tileSet.layerId : `${tileSet.layerId}/${tileSet.date}`;
}

function selectTilesAtZoom(database: Database, tileSet: TileSet, zoom: number) {
  return database
    .selectFrom("tiles")
    .where("tileSetId", "=", formatTileSetId(tileSet))
    .where("z", "=", zoom);
}

/**
 * A tile is served as soon as its row is committed, so pass a transaction to publish atomically.
 * A tile that is already stored keeps its body, because clients cache it as immutable.
 */
export async function insertTiles(
  database: Database,
  tileSet: TileSet,
  tiles: readonly StoredTile[],
): Promise<void> {
  const tileSetId = formatTileSetId(tileSet);
  for (const batch of chunk(tiles, INSERT_BATCH_SIZE)) {
    await database
      .insertInto("tiles")
      .values(batch.map(({ z, x, y, body }) => ({ tileSetId, z, x, y, body })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Resolves to undefined when the tile is not stored. */
export function findTile(
  database: Database,
  tileSet: TileSet,
  { z, x, y }: TileCoordinates,
): Promise<StoredTile | undefined> {
  return selectTilesAtZoom(database, tileSet, z)
    .where("x", "=", x)
    .where("y", "=", y)
    .select(["z", "x", "y", "body"])
    .executeTakeFirst();
}

/**
 * Reads a part of each tile's body in one query. The result is in the order of `requests`, with null
 * for a tile that is missing or has no data.
 */
export async function readTileRanges(
  database: Database,
  requests: (TileAddress & ByteRange)[],
): Promise<(Buffer | null)[]> {
  const { rows } = await sql<{ bytes: Buffer | null }>`
    select (
      select substring(body from request.byte_offset + 1 for request.byte_length) from tiles
      where (tile_set_id, z, x, y) = (request.tile_set_id, request.z, request.x, request.y)
    ) as bytes
    from unnest(
      ${requests.map(({ tileSet }) => formatTileSetId(tileSet))}::text[],
      ${requests.map(({ tile }) => tile.z)}::smallint[],
      ${requests.map(({ tile }) => tile.x)}::smallint[],
      ${requests.map(({ tile }) => tile.y)}::smallint[],
      ${requests.map(({ offset }) => offset)}::integer[],
      ${requests.map(({ length }) => length)}::integer[]
    ) with ordinality as request (tile_set_id, z, x, y, byte_offset, byte_length, request_number)
    order by request_number
  `.execute(database);
  return rows.map(({ bytes }) => bytes);
}

export function listTiles(
  database: Database,
  tileSet: TileSet,
  zoom: number,
): Promise<StoredTile[]> {
  return selectTilesAtZoom(database, tileSet, zoom).select(["z", "x", "y", "body"]).execute();
}

export function listTileCoordinates(
  database: Database,
  tileSet: TileSet,
  zoom: number,
): Promise<TileCoordinates[]> {
  return selectTilesAtZoom(database, tileSet, zoom).select(["z", "x", "y"]).execute();
}

export async function deleteTileSet(database: Database, tileSet: TileSet): Promise<void> {
  await database.deleteFrom("tiles").where("tileSetId", "=", formatTileSetId(tileSet)).execute();
}
