import { expect, fetchApiJson, test } from "@tests/e2e/support/fixtures";
import { createRegion } from "@tests/support/regions";
import { DIVE_SITES } from "@tests/support/sites";

const LONG_NAME = "Outer wall of the north channel, beyond the second mooring 2";

const createView = (bounds) => ({ bounds, zoom: 6 });

async function createRegions() {
  const layers = await fetchApiJson("/layers");
  const olderLayers = layers.map((layer) => ({
    ...layer,
    latestDate: layer.publishedDates.at(-3) ?? null,
  }));
  const unpublishedLayers = [{ ...layers[0], latestDate: "2099-01-01" }];
  return [
    createRegion("Florida Keys", createView([-83, 23.5, -79.5, 26.7]), layers),
    createRegion("Sinai", createView([32, 26.5, 36, 30]), layers),
    createRegion("Cozumel", createView([-88.5, 19, -85.5, 22]), olderLayers),
    createRegion(LONG_NAME, createView([176.5, -19.5, -179, -15.5]), olderLayers),
    createRegion("Azores", createView([-29, 37.5, -27, 39.5]), unpublishedLayers),
    createRegion("Raja Ampat", createView([129, -2.5, 132, 0.5]), layers),
    createRegion("Sydney", createView([150, -35, 152.5, -33]), layers),
  ];
}

async function openOfflineRegions(app) {
  await app.getButton("Download this view").click();
  await app.getButton("See all offline regions").click();
}

/** Waits until `count` visible thumbnails show their water. */
function waitForThumbnails(page, count) {
  return page
    .locator('img[src^="data:image/bmp"]')
    .filter({ visible: true })
    .nth(count - 1)
    .waitFor();
}

/** A trial click waits until the button has stopped moving. It would scroll to one out of view. */
async function waitForSheet(app) {
  const closeButton = app.getButton("Close").last();
  await expect(closeButton).toBeInViewport({ ratio: 1 });
  await closeButton.click({ trial: true });
}

test("download sheet", async ({ app, page, saveScreenshot }) => {
  await app.open({ isPremium: true, sites: DIVE_SITES });
  await app.waitForChart();

  await app.getButton("Download this view").click();
  await waitForThumbnails(page, 1);
  await waitForSheet(app);
  await saveScreenshot("offline-estimate");

  await app.getButton("Download").click();
  await app.getText("This area now works without a signal.").waitFor();
  await waitForThumbnails(page, 1);
  await waitForSheet(app);
  await saveScreenshot("offline-downloaded");
});

test("offline regions", async ({ app, page, saveScreenshot }) => {
  // Sinai lacks one tile, and Raja Ampat stalls on its last ones.
  await page.route("**/tiles/bathy/4/19/5", (route) => route.abort());
  await page.route("**/tiles/bathy/{3/13,4/27}/*", () => undefined);
  const records = { regions: { regions: await createRegions() } };
  await app.open({ sites: DIVE_SITES, records, lastCenter: { lat: 33.3, lon: -118.4, zoom: 6 } });
  await openOfflineRegions(app);
  await page.getByRole("progressbar", { name: "Downloading Raja Ampat" }).waitFor();
  await waitForThumbnails(page, 5);
  await saveScreenshot("offline-regions");

  await page
    .getByText(/^Viewed today/)
    .last()
    .evaluate((element) => element.scrollIntoView());
  await saveScreenshot("offline-regions-end");

  await app.getButton("Change storage limit").click();
  await waitForSheet(app);
  await saveScreenshot("offline-storage-limit");
  await app.getButton("Close").click();

  await app.getText(LONG_NAME).click();
  await waitForSheet(app);
  await saveScreenshot("offline-region-menu");

  await app.getButton("Rename").click();
  await expect(app.getButton("Save")).toBeInViewport({ ratio: 1 });
  await page.getByLabel("Name", { exact: true }).clear();
  await waitForSheet(app);
  await saveScreenshot("offline-rename");
  await app.getButton("Close").click();

  await app.getText("Cozumel").click();
  await app.getButton("Delete").click();
  await page.getByRole("alertdialog").waitFor();
  await saveScreenshot("offline-delete");
});

/** Starts without a server, from a stored layer list whose visibility has `maxZoom`. */
async function openWithoutServer(app, maxZoom, createStoredRegions = (_layers) => []) {
  const [visibility, ...otherLayers] = await fetchApiJson("/layers");
  const layers = [{ ...visibility, maxZoom }, ...otherLayers];
  await app.blockApiRequests();
  const records = { layers: { layers }, regions: { regions: createStoredRegions(layers) } };
  await app.open({ cacheCapMB: 200, records });
}

test("empty and too large", async ({ app, page, saveScreenshot }) => {
  await openWithoutServer(app, 11);
  await openOfflineRegions(app);
  const downloadButton = page.getByRole("button", { name: /^Download this view · about/ });
  await downloadButton.waitFor();
  await saveScreenshot("offline-empty");

  await downloadButton.click();
  await waitForSheet(app);
  await saveScreenshot("offline-too-large");
});

test("no room", async ({ app, page, saveScreenshot }) => {
  await openWithoutServer(app, 6, (layers) => [
    createRegion("Indian Ocean", createView([35, -45, 120, 25]), layers),
    createRegion("South Pacific", createView([140, -50, -100, 10]), layers),
  ]);
  await openOfflineRegions(app);
  await page.getByRole("button", { name: /^Download this view · about/ }).click();
  await app.getText("Not enough room").waitFor();
  await waitForSheet(app);
  await saveScreenshot("offline-no-room");
});
