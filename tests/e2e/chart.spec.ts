import { range } from "es-toolkit";
import { formatWeekdayDate } from "@/i18n/dates";
import { addDays } from "@core/dataDates";
import { expect, fetchApiJson, fetchVisibilityLayer, test } from "@tests/e2e/support/fixtures";
import { findCellPosition, MAX_CELL_OFFSET } from "@tests/e2e/support/sampleCells";

const TROPICAL_ATLANTIC = [-45, 0, -22.5, 22.5];
const NORTH_ATLANTIC = [-67.5, 0, -22.5, 67.5];

const readOverlay = (app) => app.evaluateInChart(() => window.receivedOverlay);

// The map's style does not name the overlay's date, so the chart page records what it receives.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    if (window === window.top) return;
    window.addEventListener("message", ({ data }) => {
      const message = JSON.parse(data);
      if (message.type === "setLayer") window.receivedOverlay = message.layers.overlay;
    });
  }),
);

async function openReadout(app, position, options = {}) {
  await app.open({ lastCenter: { ...position, zoom: 8 }, ...options });
  await app.waitForChart();
  await app.longPressChart(position);
}

test("acceptance 1: a long-press on the open ocean after a fresh install shows a dated visibility in metres", async ({
  app,
  page,
}) => {
  // One pixel of the world view spans four cells.
  const offsets = range(-MAX_CELL_OFFSET, MAX_CELL_OFFSET + 1);
  const position = await findCellPosition(TROPICAL_ATLANTIC, (readCell) =>
    offsets.every((row) => offsets.every((column) => readCell("vis", column, row))),
  );
  await app.open({ lastCenter: null });
  await app.waitForChart();

  await app.longPressChart(position);

  await expect(page.getByLabel(/^Visibility: (≈ )?\d+\.\d m$/)).toBeVisible();
  await expect(app.getText(/ · (today|yesterday|\d days ago)$/)).toBeVisible();
});

test("acceptance 2: a Secchi depth of 10 m reads 39 ft in imperial units", async ({
  app,
  page,
}) => {
  const position = await findCellPosition(NORTH_ATLANTIC, (readCell) => {
    const cell = readCell("vis");
    return cell?.values[0] === 10 && !cell.isDilated;
  });

  await openReadout(app, position, { units: "imperial" });

  await expect(page.getByLabel(/^Visibility:/)).toContainText("39 ft");
});

test("acceptance 10: a coastal cell filled by dilation reads with ≈", async ({ app, page }) => {
  const position = await findCellPosition(
    NORTH_ATLANTIC,
    (readCell) => readCell("vis")?.isDilated && readCell("bathy") && !readCell("bathy", -1),
  );

  await openReadout(app, position);

  await expect(page.getByLabel(/^Visibility:/)).toContainText(/≈ \d+\.\d m/);
  await expect(app.getText("Filled in")).toBeVisible();
});

test("acceptance 12: after today's temperature run failed, the layer shows yesterday without an error", async ({
  app,
  page,
}) => {
  const { lastRun } = (await fetchApiJson("/health")).layers.find(({ id }) => id === "sst");
  expect(lastRun.status).toBe("failed");
  const yesterday = addDays(lastRun.date, -1);
  await app.open({ isPremium: true });

  await app.getButton("Layers").click();
  await page.getByRole("radio", { name: "Temperature" }).click();
  await app.getButton("Close").click();

  await expect(app.getButton(`Date: ${formatWeekdayDate(yesterday)}`)).toBeVisible();
  await app.waitForChart();
  expect(await readOverlay(app)).toMatchObject({ layerId: "sst", date: yesterday });
  expect(await app.countChartFeatures("hatching")).toBe(0);
});

test("a long-press shows the value that /point gives", async ({ app, page }) => {
  const position = await findCellPosition(
    TROPICAL_ATLANTIC,
    (readCell) => readCell("vis")?.values[0] < 30,
  );
  const { visM } = await fetchApiJson(`/point?lat=${position.lat}&lon=${position.lon}`);

  await openReadout(app, position, {
    lastCenter: { lat: position.lat - 0.3, lon: position.lon + 0.3, zoom: 8 },
  });

  await expect(page.getByLabel(/^Visibility:/)).toContainText(`${visM.toFixed(1)} m`);
});

test("a tap on the chart above an open sheet closes the sheet", async ({ app, page }) => {
  await app.open();
  await app.waitForChart();
  await app.getButton("Layers").click();
  await app.getButton("Close").waitFor();

  await page.touchscreen.tap(195, 100);

  await expect(app.getButton("Close")).toBeHidden();
});

test("a shared link opens a readout with the range of diver reports", async ({ app }) => {
  const { lat, lon } = await findCellPosition(
    NORTH_ATLANTIC,
    (readCell) => readCell("vis")?.values[0] === 20.5,
  );

  await app.open({ url: `/?lat=${lat}&lon=${lon}` });

  await expect(app.getText("Half of diver reports fall in 12–25 m")).toBeVisible();
});

test("a tap on the clearest water nearby moves the readout there", async ({ app, page }) => {
  const position = await findCellPosition(NORTH_ATLANTIC, (readCell) => {
    const [cell, neighbor] = [readCell("vis"), readCell("vis", 1)];
    const isNeighborClearer =
      neighbor?.isDilated === false && neighbor.values[0] > cell?.values[0] + 2;
    return isNeighborClearer && cell.values[0] < 25 && readCell("bathy")?.values[0] > 4000;
  });
  await openReadout(app, position);
  const title = await app.getText(/^Clearest nearby: [\d.]+ m$/).textContent();

  await app.getButton(/^Clearest nearby/).click();

  await expect(page.getByLabel(/^Visibility:/)).toContainText(
    title.replace("Clearest nearby: ", ""),
  );
});

test("a day that was scrubbed to returns after the WebGL context is lost", async ({
  app,
  page,
}) => {
  const { latestDate } = await fetchVisibilityLayer();
  const expectedOverlay = { layerId: "vis", date: addDays(latestDate, -2) };
  await app.open();
  await app.waitForChart();
  await app.getButton(/^Date:/).click();
  const { x, y, width } = await app
    .getButton(formatWeekdayDate(addDays(latestDate, -3)))
    .boundingBox();
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10 + 2.3 * width, y + 10, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => readOverlay(app)).toMatchObject(expectedOverlay);

  const pageRemoval = page.waitForEvent("framedetached");
  await app.evaluateInChart(() =>
    chartMap.getCanvas().getContext("webgl2").getExtension("WEBGL_lose_context").loseContext(),
  );
  await pageRemoval;

  await app.waitForChart();
  expect(await readOverlay(app)).toMatchObject(expectedOverlay);
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Fiji"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("the date chip shows 2025-03-02 as 2 March", async ({ app, page }) => {
      const json = (await fetchApiJson("/layers")).map((layer) => ({
        ...layer,
        latestDate: "2025-03-02",
      }));
      await page.route("**/layers", (route) => route.fulfill({ json }));

      await app.open();

      await expect(app.getButton("Date: Sun 2 Mar")).toBeVisible();
    });
  });
}
