import { deleteTileSet, findTile, insertTiles, listTileCoordinates } from "@server/database/tiles";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { expect, it } from "vitest";

const { database } = await setUpTestDatabase();

const VIS_DAY = { layerId: "vis", date: "2027-01-07" } as const;
const TILE = { z: 4, x: 8, y: 5 };

it.each([
  ["a dated layer", VIS_DAY],
  ["bathymetry", { layerId: "bathy", date: null } as const],
  ["a climatology month", { climatologyMonth: 12 }],
])("returns the stored body of %s", async (_, tileSet) => {
  await insertTiles(database, tileSet, [{ ...TILE, body: Uint8Array.of(0, 128, 255) }]);

  const tile = await findTile(database, tileSet, TILE);

  expect(tile?.body).toEqual(Buffer.of(0, 128, 255));
});

it("keeps the first body when a tile is inserted twice", async () => {
  await insertTiles(database, VIS_DAY, [{ ...TILE, body: Uint8Array.of(1) }]);
  await insertTiles(database, VIS_DAY, [{ ...TILE, body: Uint8Array.of(2) }]);

  const tile = await findTile(database, VIS_DAY, TILE);

  expect(tile?.body).toEqual(Buffer.of(1));
});

it("inserts more tiles than fit in one statement", async () => {
  const tiles = Array.from({ length: 150 }, (_, x) => ({ z: 7, x, y: 0, body: null }));

  await insertTiles(database, VIS_DAY, tiles);

  expect(await listTileCoordinates(database, VIS_DAY, 7)).toHaveLength(150);
});

it("deletes only the tiles of the given tile set", async () => {
  const nextDay = { ...VIS_DAY, date: "2027-01-08" };
  await insertTiles(database, VIS_DAY, [{ ...TILE, body: null }]);
  await insertTiles(database, nextDay, [{ ...TILE, body: null }]);

  await deleteTileSet(database, VIS_DAY);

  expect(await listTileCoordinates(database, VIS_DAY, 4)).toEqual([]);
  expect(await listTileCoordinates(database, nextDay, 4)).toEqual([{ z: 4, x: 8, y: 5 }]);
});
