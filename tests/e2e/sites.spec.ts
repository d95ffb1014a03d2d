import { expect, fetchApiJson, test } from "@tests/e2e/support/fixtures";
import { importPlotterFile } from "@tests/e2e/support/siteActions";
import { swipeElement } from "@tests/e2e/support/touchInput";
import { createSite, DIVE_SITES, MARKUP_NAME } from "@tests/support/sites";

const RED_SEA = createSite(10, { name: "Red Sea", lat: 25, lon: 36 });
const RAJA_AMPAT = createSite(11, { name: "Raja Ampat", lat: -0.5, lon: 130.1 });
const [ALLIGATOR_REEF] = DIVE_SITES;

function openWithSites(app, url, sites) {
  return app.open({ url, isPremium: true, sites });
}

test("acceptance 3: a site saved from the chart replaces the empty list", async ({ app, page }) => {
  await app.open({ lastCenter: null });
  await app.getButton("Sites").click();
  await expect(app.getText("Long-press the chart to save your first dive site.")).toBeVisible();
  await page.goBack();
  await app.waitForChart();

  await app.longPressChart({ lat: 25, lon: -55 });
  await app.getButton("Save as site").click();
  await page.getByLabel("Name").fill(MARKUP_NAME);
  await app.getButton("Save").click();
  await app.getButton("Sites").click();

  await expect(app.getText(MARKUP_NAME)).toBeVisible();
  await expect(app.getText("1 of 200 sites")).toBeVisible();
});

test("acceptance 4: a blank name disables Save with Name required", async ({ app, page }) => {
  await openWithSites(app, "/sites", [ALLIGATOR_REEF]);
  await app.getButton(/^Alligator Reef, /).click();
  await app.getButton("Edit").click();

  await page.getByRole("textbox", { name: "Name" }).clear();

  await expect(app.getText("Name required")).toBeVisible();
  await expect(app.getButton("Save")).toBeDisabled();
});

test("acceptance 11: Compare shows three lines and their averages", async ({ app, page }) => {
  await openWithSites(app, "/sites", [RED_SEA, RAJA_AMPAT, ALLIGATOR_REEF]);

  await app.getButton("Compare sites").click();

  await expect(page.getByTestId("graph-line")).toHaveCount(3);
  const table = page.getByRole("table", { name: "Averages" });
  await expect(table.getByRole("row", { name: /Vis, m \d/ })).toHaveCount(3);
});

test("compares Raja Ampat with the Red Sea for June", async ({ app, page }) => {
  await openWithSites(app, "/compare", [RAJA_AMPAT, RED_SEA]);

  await page.getByRole("radio", { name: "Seasons" }).click();
  await page.getByRole("radio", { name: "June" }).click();

  for (const { name, lat, lon } of [RAJA_AMPAT, RED_SEA]) {
    const months = await fetchApiJson(`/sites/climatology?lat=${lat}&lon=${lon}`);
    const expectedLabel = new RegExp(`Vis, m ${months[5].visM.toFixed(1)};`);
    await expect(page.getByRole("row", { name })).toHaveAccessibleName(expectedLabel);
  }
});

test("imports a plotter's GPX file into the list", async ({ app }) => {
  await openWithSites(app, "/sites", []);

  await importPlotterFile(app);
  await app.getButton("Done").click();

  await expect(app.getButton(/^(007|Cañón & <Wall>), /)).toHaveCount(2);
});

test("deletes a swiped site after confirmation", async ({ app, page }) => {
  await openWithSites(app, "/sites", [ALLIGATOR_REEF]);

  await swipeElement(app.getButton(/^Alligator Reef, /), { deltaX: -120 });
  await app.getButton("Delete Alligator Reef").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(app.getText("No sites yet")).toBeVisible();
});

test("closes a swiped row when another is swiped", async ({ app }) => {
  await openWithSites(app, "/sites", [ALLIGATOR_REEF, RED_SEA]);
  // This order does not change as the conditions load.
  await app.getText("Name").click();
  await swipeElement(app.getButton(/^Alligator Reef, /), { deltaX: -120 });
  await app.getButton("Delete Alligator Reef").waitFor();

  await swipeElement(app.getButton(/^Red Sea, /), { deltaX: -120 });

  await expect(app.getButton("Delete Alligator Reef")).toBeHidden();
});

test("scrolls the page with a vertical drag that starts on the trend", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWithSites(app, `/sites/${ALLIGATOR_REEF.id}`, [ALLIGATOR_REEF]);

  await swipeElement(page.getByRole("slider", { name: "30-day trend" }), { deltaY: -300 });

  await expect(app.getText("Seasons")).toBeInViewport();
});
