import { test as baseTest, expect } from "@playwright/test";
import sharp from "sharp";
import { ChartPageHost } from "@dev/chartPageHost";
import { createFieldResponse } from "@tests/chart-page/support/grids";

const VIEWPORT = { width: 300, height: 400 };
export const CENTER = { x: 150, y: 200 };
export const OPEN_OCEAN = { lat: 28, lon: -40, zoom: 7 };
export const VISIBILITY = { layerId: "vis", date: "2027-01-07", maxZoom: 4 };

export const NO_MARKERS = { sites: [], selectedPosition: null, userPosition: null };

export const WATER_COLOR = "#C9D6DF";
export const COLOR_AT_30_M = "#226CD6";
export const COLOR_AT_40_M = "#1E2A85";

export function createVisibilityResponse(key, visibilityM) {
  return createFieldResponse(key, () => [visibilityM / 1.2]);
}

export { expect };

/** `host` has loaded the page, and answers every tile request with 30 m of visibility. */
export const test = baseTest.extend({
  viewport: VIEWPORT,
  deviceScaleFactor: 1,
  contextOptions: { reducedMotion: "no-preference" },
  host: async ({ page }, provideFixture) => {
    const host = new ChartPageHost(page, (key) => createVisibilityResponse(key, 30));
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await host.loadPage();
    await provideFixture(host);
    expect(errors).toEqual([]);
  },
});

export async function getPixelColor(page, point = CENTER) {
  const screenshot = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
  const pixel = await sharp(screenshot).removeAlpha().raw().toBuffer();
  return `#${pixel.toString("hex").toUpperCase()}`;
}

export function waitForColor(page, expectedColor, point = CENTER) {
  return expect.poll(() => getPixelColor(page, point)).toBe(expectedColor);
}

/** Returns the properties of the features that a layer draws at `point`, or in the whole view. */
export function listDrawnFeatures(page, layerId, point?) {
  return page.evaluate(
    ([layerId, point]) =>
      window.chartMap
        .queryRenderedFeatures(point && [point.x, point.y])
        .filter((feature) => feature.layer.id === layerId)
        .map((feature) => feature.properties),
    [layerId, point],
  );
}

export function listRequestedTiles(host, layerId) {
  return host
    .listMessages("requestTile")
    .map(({ tile }) => tile)
    .filter((tile) => tile.layerId === layerId);
}

export function getSettledView(host) {
  return host.listMessages("viewChanged").findLast(({ isSettled }) => isSettled);
}
