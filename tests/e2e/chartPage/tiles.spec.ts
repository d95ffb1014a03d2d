import { getAncestorTile } from "@core/tileCoordinates";
import { createLoadedResponse } from "@dev/chartPageHost";
import {
  CENTER,
  COLOR_AT_30_M,
  COLOR_AT_40_M,
  createVisibilityResponse,
  expect,
  listDrawnFeatures,
  listRequestedTiles,
  OPEN_OCEAN,
  test,
  VISIBILITY,
  waitForColor,
} from "./chartPageTest";

/** The edge between the value tile columns 11 and 12 runs through the centre of this view. */
const TILE_EDGE = { ...OPEN_OCEAN, lon: -45 };
const WEST_POINT = { x: 50, y: 200 };
const EAST_POINT = { x: 250, y: 200 };

const createCorruptResponse = (key) => createLoadedResponse(key.z, Buffer.from("<html>"));
const createStalledResponse = () => new Promise(() => {});

function waitForHatching(page, point = CENTER) {
  return expect.poll(() => listDrawnFeatures(page, "hatching", point)).toHaveLength(1);
}

test("hatches only the unavailable part of the overlay", async ({ page, host }) => {
  host.provideTile = (key) =>
    key.x === 11 ? createVisibilityResponse(key, 30) : { status: "unavailable" };

  await host.showScene({ camera: TILE_EDGE, layers: { overlay: VISIBILITY } });

  await waitForHatching(page, EAST_POINT);
  await waitForColor(page, COLOR_AT_30_M, WEST_POINT);
});

test("hatches an overlay that has no date", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: { ...VISIBILITY, date: null } } });

  await waitForHatching(page);
});

test("replaces hatching when the tile revision changes", async ({ page, host }) => {
  host.provideTile = () => ({ status: "unavailable" });
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });
  await waitForHatching(page);
  host.provideTile = (key) => createVisibilityResponse(key, 30);

  await host.setLayers({ overlay: VISIBILITY, tileRevision: 1 });

  await waitForColor(page, COLOR_AT_30_M);
});

test("replaces a substituted ancestor when the tile revision changes", async ({ page, host }) => {
  host.provideTile = (key) => createVisibilityResponse(getAncestorTile(key, 2), 40);
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });
  await waitForColor(page, COLOR_AT_40_M);
  host.provideTile = (key) => createVisibilityResponse(key, 30);

  await host.setLayers({ overlay: VISIBILITY, tileRevision: 1 });

  await waitForColor(page, COLOR_AT_30_M);
});

test("draws a cached tile while its neighbour never arrives", async ({ page, host }) => {
  host.provideTile = (key) =>
    key.x === 11 ? createVisibilityResponse(key, 30) : createStalledResponse();

  await host.showScene({ camera: TILE_EDGE, layers: { overlay: VISIBILITY } });

  await waitForColor(page, COLOR_AT_30_M, WEST_POINT);
});

test("cancels the requests of tiles that leave the screen", async ({ host }) => {
  host.provideTile = createStalledResponse;
  await host.showScene({ camera: TILE_EDGE, layers: { overlay: VISIBILITY } });
  await expect.poll(() => listRequestedTiles(host, "vis")).toHaveLength(2);

  await host.showScene({ camera: { lon: -140 }, layers: { overlay: VISIBILITY } });

  await expect.poll(() => host.listMessages("cancelTileRequest").length).toBeGreaterThanOrEqual(2);
});

test("draws the replacement of a corrupt tile", async ({ page, host }) => {
  host.provideTile = (key) =>
    host.listMessages("tileRejected").length === 0
      ? createCorruptResponse(key)
      : createVisibilityResponse(key, 30);

  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });

  await waitForColor(page, COLOR_AT_30_M);
});

for (const layerId of ["vis", "truecolor"]) {
  test(`hatches a ${layerId} tile that is still corrupt on the second request`, async ({
    page,
    host,
  }) => {
    host.provideTile = createCorruptResponse;

    await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: { ...VISIBILITY, layerId } } });
    await waitForHatching(page);

    expect(listRequestedTiles(host, layerId)).toHaveLength(2);
  });
}
