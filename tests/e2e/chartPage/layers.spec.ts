import sharp from "sharp";
import { createLoadedResponse } from "@dev/chartPageHost";
import { createFieldResponse } from "@tests/chart-page/support/grids";
import {
  COLOR_AT_30_M,
  COLOR_AT_40_M,
  createVisibilityResponse,
  expect,
  getPixelColor,
  listDrawnFeatures,
  listRequestedTiles,
  NO_MARKERS,
  OPEN_OCEAN,
  test,
  VISIBILITY,
  waitForColor,
  WATER_COLOR,
} from "./chartPageTest";

const CURRENTS = { ...VISIBILITY, layerId: "currents", maxZoom: 3 };

/** Returns a list that receives, for each tile request, the function that answers it. */
function deferTileResponses(host, visibilityM) {
  const pendingResponses = [];
  host.provideTile = (key) =>
    new Promise((resolve) =>
      pendingResponses.push(() => resolve(createVisibilityResponse(key, visibilityM))),
    );
  return pendingResponses;
}

test("draws town names from the basemap", async ({ page, host }) => {
  await host.showScene({ camera: { lat: 25.8, lon: -80.2, zoom: 6 } });

  await expect
    .poll(() => listDrawnFeatures(page, "town-labels"))
    .toContainEqual(expect.objectContaining({ name: "Miami" }));
});

test("draws a uniform field in one colour across 180°", async ({ page, host }) => {
  await host.showScene({
    camera: { lat: 35, lon: 180, zoom: 5.3 },
    layers: { overlay: VISIBILITY },
  });

  await expect
    .poll(async () => {
      const { channels } = await sharp(await page.screenshot()).stats();
      return channels.slice(0, 3).map(({ min, max }) => [min, max]);
    })
    .toEqual([
      [0x22, 0x22],
      [0x6c, 0x6c],
      [0xd6, 0xd6],
    ]);
});

test("shows plain water in a cloud gap", async ({ page, host }) => {
  host.provideTile = (key) => createFieldResponse(key, ({ lon }) => [lon < -40 ? 25 : NaN]);

  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });
  await waitForColor(page, COLOR_AT_30_M, { x: 50, y: 200 });

  expect(await getPixelColor(page, { x: 190, y: 200 })).toBe(WATER_COLOR);
});

test("labels a contour with the app's text", async ({ page, host }) => {
  host.provideTile = (key) => createFieldResponse(key, ({ lon }) => [25 + (lon + 40)]);
  const contours = { ...VISIBILITY, levels: [{ visibilityM: 30, label: "98 ft" }] };

  await host.showScene({ camera: OPEN_OCEAN, layers: { contours } });

  await expect
    .poll(() => listDrawnFeatures(page, "contour-labels"))
    .toContainEqual({ visibilityM: 30, label: "98 ft" });
});

test("requests colours and contours at the chart zoom rounded down, each tile once", async ({
  page,
  host,
}) => {
  const layers = { overlay: VISIBILITY, contours: { ...VISIBILITY, levels: [] } };

  await host.showScene({ camera: { lat: 0, lon: -135, zoom: 2.9 }, layers });
  await waitForColor(page, COLOR_AT_30_M);

  const tilePaths = listRequestedTiles(host, "vis").map(({ z, x, y }) => `${z}/${x}/${y}`);
  expect(tilePaths.sort()).toEqual(["2/0/1", "2/0/2", "2/1/1", "2/1/2"]);
});

test("keeps drawing a day until the next day's tiles arrive", async ({ page, host }) => {
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });
  await waitForColor(page, COLOR_AT_30_M);
  const pendingResponses = deferTileResponses(host, 40);

  await host.setLayers({ overlay: { ...VISIBILITY, date: "2027-01-06" } });
  await expect.poll(() => pendingResponses).not.toEqual([]);
  expect(await getPixelColor(page)).toBe(COLOR_AT_30_M);

  pendingResponses.forEach((sendResponse) => sendResponse());
  await waitForColor(page, COLOR_AT_40_M);
});

test("keeps drawing a day when the tiles of the day it replaced arrive late", async ({
  page,
  host,
}) => {
  const slowDay = { ...VISIBILITY, date: "2027-01-06" };
  // The contours keep the slow day's requests open after the overlay has left that day.
  const contours = { ...slowDay, levels: [] };
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: VISIBILITY } });
  await waitForColor(page, COLOR_AT_30_M);
  const pendingResponses = deferTileResponses(host, 40);
  await host.setLayers({ overlay: slowDay, contours });
  await page.waitForFunction(() => !chartMap.isSourceLoaded("overlay"));
  await host.setLayers({ overlay: VISIBILITY, contours });
  await host.waitUntilDrawn();

  pendingResponses.forEach((sendResponse) => sendResponse());
  await host.waitUntilDrawn();

  expect(await getPixelColor(page)).toBe(COLOR_AT_30_M);
});

test("reports the temperature range of the view", async ({ host }) => {
  host.provideTile = (key) => createFieldResponse(key, ({ lat }) => [lat]);

  await host.showScene({
    camera: OPEN_OCEAN,
    layers: { overlay: { ...VISIBILITY, layerId: "sst" } },
  });

  await expect
    .poll(() => host.listMessages("temperatureRangeChanged"))
    .toMatchObject([{ range: { minimum: 27, maximum: 29 } }]);
});

test("draws true colour from the matching half of a substituted parent", async ({ page, host }) => {
  const whiteHalf = sharp({
    create: { width: 128, height: 256, channels: 3, background: "white" },
  });
  const jpeg = await whiteHalf
    .extend({ right: 128, background: "black" })
    .jpeg({ quality: 100 })
    .toBuffer();
  host.provideTile = (key) => createLoadedResponse(key.z - 1, jpeg);
  const overlay = { ...VISIBILITY, layerId: "truecolor", maxZoom: 9 };

  // 45° W is an edge between two parents.
  await host.showScene({ camera: { ...OPEN_OCEAN, lon: -45 }, layers: { overlay } });

  await waitForColor(page, "#000000", { x: 5, y: 200 });
});

test("moves the particles of a current", async ({ page, host }) => {
  host.provideTile = (key) => createFieldResponse(key, () => [0.5, 0]);
  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: CURRENTS } });
  await host.waitUntilDrawn();

  const firstFrame = await page.screenshot();

  await expect.poll(async () => firstFrame.equals(await page.screenshot())).toBe(false);
});

test("draws a current as arrows under reduced motion", async ({ page, host }) => {
  host.provideTile = (key) => createFieldResponse(key, () => [0.5, 0]);

  await host.showScene({ camera: OPEN_OCEAN, layers: { overlay: CURRENTS, motion: "reduced" } });

  await expect
    .poll(() => listDrawnFeatures(page, "current-arrows"))
    .toContainEqual({ directionDeg: 90, speedMs: expect.closeTo(0.5) });
});

test("draws a site name with markup as typed", async ({ page, host }) => {
  const sites = [{ id: "1", name: `</script><b>"Diver's" & co`, lat: 28, lon: -40 }];
  await host.showScene({ camera: OPEN_OCEAN });

  await host.sendMessages({
    type: "setMarkers",
    markers: { ...NO_MARKERS, sites },
  });

  await expect
    .poll(() =>
      page.evaluate(() =>
        window.chartMap
          .queryRenderedFeatures()
          .flatMap(({ layer }) => layer.layout["text-field"]?.toString() ?? []),
      ),
    )
    .toEqual([`</script><b>"Diver's" & co`]);
});
