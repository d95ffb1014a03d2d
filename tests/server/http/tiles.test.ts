import { insertTiles } from "@server/database/tiles";
import { storePublishedDay } from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { createTestServer, sendRequest } from "@tests/server/support/testServer";
import { expect, it } from "vitest";

const { database } = await setUpTestDatabase();

const TILE_URL = "/tiles/vis/2027-01-07/4/8/5";

function publishTile(body: Uint8Array | null) {
  return storePublishedDay(database, "vis", "2027-01-07", { z: 4, x: 8, y: 5, body });
}

it("returns the stored bytes", async () => {
  await publishTile(Buffer.of(1, 2, 3));

  const response = await sendRequest(database, TILE_URL);

  expect(response.rawPayload).toEqual(Buffer.of(1, 2, 3));
});

it("sends the content type of a value tile", async () => {
  await publishTile(Buffer.of(1, 2, 3));

  const response = await sendRequest(database, TILE_URL);

  expect(response.headers["content-type"]).toBe("application/vnd.photic.value-tile");
});

it("sends a value tile without a content encoding", async () => {
  await publishTile(Buffer.of(1, 2, 3));

  const response = await sendRequest(database, TILE_URL);

  expect(response.headers["content-encoding"]).toBeUndefined();
});

it.each([
  [200, "with data", Buffer.of(1)],
  [204, "without data", null],
])("returns an immutable %i for a published tile %s", async (statusCode, _, body) => {
  await publishTile(body);

  const response = await sendRequest(database, TILE_URL);

  expect(response.statusCode).toBe(statusCode);
  expect(response.headers["cache-control"]).toBe("public, max-age=31536000, immutable");
});

it.each([TILE_URL, "/tiles/bathy/7/0/0"])(
  "returns an uncacheable 404 for the missing %s",
  async (url) => {
    const response = await sendRequest(database, url);

    expect(response.statusCode).toBe(404);
    expect(response.headers["cache-control"]).toBe("no-store");
  },
);

it("serves a tile that is published after a 404", async () => {
  const { server } = await createTestServer(database);
  await server.inject(TILE_URL);
  await publishTile(Buffer.of(1));

  const response = await server.inject(TILE_URL);

  expect(response.statusCode).toBe(200);
});

it("serves bathymetry without a date", async () => {
  const tile = { z: 7, x: 255, y: 127, body: Buffer.of(9) };
  await insertTiles(database, { layerId: "bathy", date: null }, [tile]);

  const response = await sendRequest(database, "/tiles/bathy/7/255/127");

  expect(response.rawPayload).toEqual(Buffer.of(9));
});

it.each([
  ["wind/2027-01-07/0/0/0", "layer must be one of vis, sst, chl, truecolor, currents"],
  ["bathy/2027-01-07/0/0/0", "layer must be one of vis, sst, chl, truecolor, currents"],
  ["vis/2027-02-30/0/0/0", "date must be a calendar date in the form YYYY-MM-DD"],
  ["vis/2027-01-07/5/0/0", "z must be at most 4 for layer vis"],
  ["vis/2027-01-07/4/32/0", "x must be less than 32 at zoom 4"],
  ["vis/2027-01-07/4/0/16", "y must be less than 16 at zoom 4"],
  ["truecolor/2027-01-07/4/16/0", "x must be less than 16 at zoom 4"],
  ["bathy/8/0/0", "z must be at most 7 for layer bathy"],
  ["bathy/1/-1/0", "x must be a non-negative integer"],
  ["bathy/1/0/0.5", "y must be a non-negative integer"],
])("returns 400 for the key %s", async (key, message) => {
  const response = await sendRequest(database, `/tiles/${key}`);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toBe(message);
});
