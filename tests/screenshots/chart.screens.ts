import { expect, test } from "@tests/e2e/support/fixtures";
import { FLORIDA_KEYS } from "@tests/e2e/support/previewApp";
import { createSite } from "@tests/support/sites";

const SITES = [
  createSite(1, { name: "Molasses Reef", lat: 25.01, lon: -80.37 }),
  createSite(2, {
    name: "Vandenberg wreck, stern mooring by the big satellite dishes!",
    lat: 24.45,
    lon: -81.73,
  }),
];

/** Changes every layer in the response of `GET /layers`. */
function changeLayers(page, getChanges) {
  return page.route("**/layers", async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).map((layer) => ({ ...layer, ...getChanges(layer) }));
    await route.fulfill({ response, json });
  });
}

async function openLayerPicker(app) {
  await app.getButton("Layers").click();
  await expect(app.getButton("Close")).toBeInViewport();
}

test("chart: free user", async ({ app, page, saveScreenshot }) => {
  await changeLayers(page, ({ publishedDates }) => ({
    publishedDates: publishedDates.toSpliced(-3, 1),
  }));
  await app.open({ sites: SITES });
  await app.waitForChart();
  await saveScreenshot("chart-free");

  await app.getButton(/^Date:/).click();
  await saveScreenshot("chart-scrubber");

  await app.getButton(/^Date:/).click();
  await page.getByRole("switch", { name: "Contours" }).click();
  await app.waitForChart();
  await saveScreenshot("chart-contours-off");

  await openLayerPicker(app);
  await saveScreenshot("layers-free");
});

test("chart: each layer", async ({ app, page, saveScreenshot }) => {
  test.slow();
  await app.open({ isPremium: true });
  await app.waitForChart();
  await saveScreenshot("chart-visibility");

  for (const layerName of ["Temperature", "Chlorophyll", "True colour", "Currents"]) {
    await openLayerPicker(app);
    await page.getByRole("radio", { name: layerName }).click();
    await app.getButton("Close").click();
    await app.waitForChart();
    await saveScreenshot(`chart-${layerName.toLowerCase().replace(" ", "-")}`);
  }
  await openLayerPicker(app);
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 1000);
  await expect(app.getText("1,000 m")).toBeInViewport();
  await saveScreenshot("layers-premium");
});

test("chart: 3D, rotated, imperial, with the user's position", async ({
  app,
  context,
  saveScreenshot,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 24.6, longitude: -80.9 });
  await app.open({
    isPremium: true,
    units: "imperial",
    lastCenter: { lat: 24.2, lon: -80.6, zoom: 7 },
  });
  await app.waitForChart();
  await app.getButton("Show in 3D").click();
  await app.getButton("Show in 2D").waitFor();
  await app.evaluateInChart(() => void chartMap.setBearing(30));
  await app.getButton("Turn north up").waitFor();
  await app.waitForChart();
  await saveScreenshot("chart-3d");
});

test("chart: offline", async ({ app, context, saveScreenshot }) => {
  await app.open({ isPremium: true });
  await app.waitForChart();
  await context.setOffline(true);
  await app.getButton(/^Date:/).click();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await saveScreenshot("chart-offline");

  await app.moveChart({ lat: -0.6, lon: 130.6, zoom: 6 });
  await expect.poll(() => app.countChartFeatures("hatching")).toBeGreaterThan(0);
  await app.waitForChart();
  await saveScreenshot("chart-hatched");

  await app.getButton(/^Visibility at the crosshair/).click();
  await expect(app.getText("Not saved for offline use")).toBeInViewport();
  await app.waitForChart();
  await saveScreenshot("readout-not-saved");
});

test("chart: first launch", async ({ app, page, saveScreenshot }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: "prompt" });
    navigator.geolocation.getCurrentPosition = (_, reject) => (window.denyLocation = reject);
  });
  await app.open({ lastCenter: null });
  await app.waitForChart();
  await saveScreenshot("chart-first-launch");

  await page.evaluate(() => window.denyLocation());
  await expect(app.getText("Location is off")).toBeVisible();
  await saveScreenshot("chart-location-denied");
});

test("chart: offline on first launch", async ({ app, page, saveScreenshot }) => {
  await app.blockApiRequests();
  await app.open({ lastCenter: { ...FLORIDA_KEYS, zoom: 1 } });
  await expect(async () =>
    expect(await app.countChartFeatures("hatching")).toBeGreaterThan(0),
  ).toPass();
  await saveScreenshot("chart-offline-first-launch");
});

test("chart: server with no data yet", async ({ app, page, saveScreenshot }) => {
  await changeLayers(page, () => ({ latestDate: null, publishedDates: [] }));
  await app.open({ isPremium: true });
  await app.getButton(/^Depth at the crosshair: ≈/).waitFor();
  await expect.poll(() => app.evaluateInChart(() => chartMap.loaded())).toBe(true);
  await saveScreenshot("chart-no-data-yet");

  await openLayerPicker(app);
  await saveScreenshot("layers-no-data-yet");
});

test("chart: loading", async ({ app, page, saveScreenshot }) => {
  await page.route("**/chart-page*.html*", () => undefined);
  await page.route("**/layers", () => undefined);
  await app.open();
  await expect(app.getText("Loading chart")).toBeVisible();
  await saveScreenshot("chart-loading");
});

test("chart: page failed", async ({ app, page, saveScreenshot }) => {
  await page.route("**/chart-page*.html*", (route) => route.abort());
  await app.open();
  await expect(app.getButton("Try again")).toBeVisible();
  await saveScreenshot("chart-page-failed");
});
