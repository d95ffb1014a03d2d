import { range, sumBy } from "es-toolkit";
import sharp from "sharp";
import { formatShortDate } from "@/i18n/dates";
import { DEFAULT_SELECTION } from "@/layers/layerSelection";
import { encodeShard } from "@/offline/cache/shardRecord";
import { BYTES_PER_MB } from "@core/numbers";
import { formatTilePath } from "@core/tileKey";
import { expect, fetchApiJson, fetchVisibilityLayer, test } from "@tests/e2e/support/fixtures";
import { FLORIDA_KEYS } from "@tests/e2e/support/previewApp";
import { createTileFiles, listTileFiles } from "@tests/e2e/support/tileDirectory";

const FLORIDA_STRAITS = { lat: 24.2, lon: -80.4 };
const INDIAN_OCEAN = { lat: -20, lon: 80, zoom: 6 };

/** Leaves room for land and cloud. */
const MIN_OVERLAY_SHARE = 0.2;

async function getOfflineBadge(app) {
  const { latestDate } = await fetchVisibilityLayer();
  return app.getText(`Offline – showing cached data from ${formatShortDate(latestDate)}`);
}

/** Returns the share of saturated pixels. Land, hatching and water without data are nearly grey. */
async function measureOverlayShare(app) {
  const screenshot = await app.page.screenshot({
    clip: { x: 80, y: 430, width: 230, height: 120 },
  });
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const saturatedOffsets = range(0, pixels.length, 3).filter((offset) => {
    const channels = pixels.subarray(offset, offset + 3);
    return Math.max(...channels) - Math.min(...channels) > 60;
  });
  return saturatedOffsets.length / (pixels.length / 3);
}

/** Bathymetry shading is off, so that only the visibility overlay colours the water. */
async function openChart(app, { records = {}, ...options } = {}) {
  const layerSelection = { ...DEFAULT_SELECTION, isBathymetryShaded: false };
  await app.open({ ...options, records: { layerSelection, ...records } });
  await app.waitForChart();
}

async function expectOverlayAndReadout(app) {
  await expect.poll(() => app.countChartFeatures("contour-lines")).toBeGreaterThan(0);
  await expect.poll(() => measureOverlayShare(app)).toBeGreaterThan(MIN_OVERLAY_SHARE);
  await expect.poll(() => app.countChartFeatures("hatching")).toBe(0);
  await expect(await getOfflineBadge(app)).toBeVisible();

  const { visM } = await fetchApiJson(`/point?${new URLSearchParams(FLORIDA_STRAITS)}`);
  await app.longPressChart(FLORIDA_STRAITS);
  await expect(app.page.getByLabel(/^Visibility:/)).toContainText(`${visM.toFixed(1)} m`);
}

async function restartWithoutNetwork(app) {
  await app.blockApiRequests();
  await app.page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await app.page.reload();
}

test("acceptance 7: a viewed area draws and reads in airplane mode", async ({ app, context }) => {
  await openChart(app);

  await context.setOffline(true);
  await app.moveChart({ ...FLORIDA_STRAITS, lat: 24.6, zoom: 7 });

  await app.waitForChart();
  await expectOverlayAndReadout(app);
});

test("acceptance 8: an unviewed area is hatched in airplane mode", async ({ app, context }) => {
  await openChart(app);

  await context.setOffline(true);
  await app.moveChart(INDIAN_OCEAN);

  await expect.poll(() => app.countChartFeatures("hatching")).toBeGreaterThan(0);
  await expect.poll(() => measureOverlayShare(app)).toBe(0);
});

test("acceptance 9: a full cache stays within 200 MB and drops its oldest tiles", async ({
  app,
  page,
}) => {
  // Ten tiles of 20 MB fill the cache. Each was viewed a day later than the one before.
  const oldTiles = range(10).map((x) => {
    const key = { layerId: "vis", date: "2025-01-01", z: 3, x, y: 0 };
    const timeMs = Date.UTC(2025, 0, 2 + x);
    return {
      key,
      filePath: formatTilePath(key),
      bytes: 20 * BYTES_PER_MB,
      fetchedAtMs: timeMs,
      lastViewedAtMs: timeMs,
    };
  });
  await createTileFiles(page, oldTiles);
  const records = { "tileIndex.shardCount": 1, "tileIndex.0": encodeShard(oldTiles.toReversed()) };

  await openChart(app, { cacheCapMB: 200, records });

  await expect.poll(() => measureOverlayShare(app)).toBeGreaterThan(MIN_OVERLAY_SHARE);
  const files = await listTileFiles(page);
  const paths = files.map(({ filePath }) => filePath);
  const { latestDate } = await fetchVisibilityLayer();
  expect(sumBy(files, ({ bytes }) => bytes)).toBeLessThanOrEqual(200 * BYTES_PER_MB);
  expect(oldTiles.filter(({ filePath }) => !paths.includes(filePath))).toEqual([oldTiles[0]]);
  expect(paths).toContain(`vis/${latestDate}/3/4/2`);
});

test("hatching gives way to the overlay when the network returns", async ({ app, context }) => {
  await openChart(app, { lastCenter: INDIAN_OCEAN });
  await context.setOffline(true);
  await app.moveChart(FLORIDA_KEYS);
  await expect.poll(() => app.countChartFeatures("hatching")).toBeGreaterThan(0);

  await context.setOffline(false);

  await expect.poll(() => app.countChartFeatures("hatching")).toBe(0);
  await expect.poll(() => measureOverlayShare(app)).toBeGreaterThan(MIN_OVERLAY_SHARE);
});

test("a downloaded region draws and reads at a deeper zoom after a cold start with no network", async ({
  app,
}) => {
  await openChart(app, { lastCenter: { ...FLORIDA_KEYS, zoom: 1.4 } });
  await app.getButton("Download this view").click();
  await app.getButton("Download").click();
  await app.getText("This area now works without a signal.").waitFor();

  await restartWithoutNetwork(app);
  await app.waitForChart();
  await app.moveChart(FLORIDA_KEYS);

  await app.waitForChart();
  await expectOverlayAndReadout(app);
});
