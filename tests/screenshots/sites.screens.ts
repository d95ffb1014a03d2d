import { range } from "es-toolkit";
import { expect, test } from "@tests/e2e/support/fixtures";
import { importPlotterFile } from "@tests/e2e/support/siteActions";
import { swipeElement } from "@tests/e2e/support/touchInput";
import { createSite, DIVE_SITES } from "@tests/support/sites";

const KEYBOARD_HEIGHT_FRACTION = 0.4;

const [ALLIGATOR_REEF] = DIVE_SITES;
const LONG_NAME_SITE = createSite(6, {
  name: "The Wreck of the Eagle, north-east mooring off Islamorada FL",
  lat: 24.869,
  lon: -80.57,
});
const INLAND_SITE = createSite(7, { name: "Stoney Cove", lat: 52.5417, lon: -1.2722 });
const ALL_SITES = [...DIVE_SITES, LONG_NAME_SITE, INLAND_SITE];

function openWithSites(app, { sites = ALL_SITES, ...options }) {
  return app.open({ url: "/sites", isPremium: true, sites, ...options });
}

async function waitForReadings(app) {
  await app.getButton("Compare sites").waitFor();
  await expect(app.getText("Loading…")).toHaveCount(0);
}

async function openSite(app, site) {
  await app.getButton(new RegExp(`^${site.name}, `)).click();
  await app.getButton("Centre on chart").waitFor();
  await expect(app.page.getByRole("progressbar")).toHaveCount(0);
}

test("empty list, form and import", async ({ app, page, saveScreenshot }) => {
  const fillField = (name, text) => page.getByRole("textbox", { name }).fill(text);
  await openWithSites(app, { sites: [] });
  await app.getText("No sites yet").waitFor();
  await saveScreenshot("sites-empty");

  await importPlotterFile(app);
  await expect(app.getText("2 sites added")).toBeInViewport();
  await saveScreenshot("sites-import-result");
  await app.getButton("Done").click();

  await app.getButton("Add site").click();
  await app.getButton("Save").waitFor();
  await saveScreenshot("site-form-new");

  const invalidEntries = [
    ["007", "24 61 N", "80.5 N"],
    ["", "24.50.40", "181"],
    ["A".repeat(61), "reef", "-80.5 W"],
    ["Reef", "24 50 75", ""],
  ];
  for (const [index, [name, latitude, longitude]] of invalidEntries.entries()) {
    await fillField("Latitude", latitude);
    await fillField("Longitude", longitude);
    await fillField("Name", name);
    await saveScreenshot(`site-form-errors-${index + 1}`);
  }

  await fillField("Latitude", `24°50'24"N 80°33'07"W`);
  await saveScreenshot("site-form-pasted");

  // A browser has no on-screen keyboard, so this shows the room that one leaves.
  const { width, height } = page.viewportSize();
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
  await saveScreenshot("site-form-above-keyboard");
});

test("list and detail of a subscriber", async ({ app, page, context, saveScreenshot }) => {
  await openWithSites(app, { sites: [...DIVE_SITES, INLAND_SITE] });
  await waitForReadings(app);
  await saveScreenshot("sites-list");

  await swipeElement(app.getButton(/ m, /).first(), { deltaX: -120 });
  await app.getButton(/^Delete /).waitFor();
  await saveScreenshot("sites-swiped");
  await app.getButton(/^Delete /).click();
  await saveScreenshot("sites-delete-confirmation");
  await app.getButton("Cancel").click();

  await app.getButton("Import and export").click();
  await expect(app.getButton(/^Export as GPX/)).toBeInViewport();
  await saveScreenshot("sites-menu");
  await app.getButton("Close").click();

  await openSite(app, INLAND_SITE);
  await saveScreenshot("site-detail-no-history");
  await page.goBack();

  await openSite(app, ALLIGATOR_REEF);
  await saveScreenshot("site-detail");
  await swipeElement(page.getByRole("slider", { name: "30-day trend" }), { deltaX: 40 });
  await saveScreenshot("site-detail-selected-day");

  await app.getButton("Edit").click();
  await app.getButton("Save").waitFor();
  await saveScreenshot("site-form-edit");
  await page.goBack();

  await context.setOffline(true);
  await app.getText(/^Offline\. This history/).waitFor();
  await saveScreenshot("site-detail-offline");
  await page.goBack();
  await app.getText(/^Offline\. These/).scrollIntoViewIfNeeded();
  await saveScreenshot("sites-offline");
});

test("200 sites of a free user in imperial units", async ({ app, page, saveScreenshot }) => {
  const moorings = range(8, 200).map((index) =>
    createSite(index, { name: `Mooring ${index}`, lat: 24.3, lon: -80 - index / 100 }),
  );
  await openWithSites(app, {
    sites: [...ALL_SITES, ...moorings],
    isPremium: false,
    units: "imperial",
  });
  await page.getByRole("radio", { name: "Nearest" }).click();
  await waitForReadings(app);
  await saveScreenshot("sites-200-nearest");

  await openSite(app, LONG_NAME_SITE);
  await saveScreenshot("site-detail-free");
  await page.goBack();

  await page.getByRole("searchbox").fill("atlantis");
  await saveScreenshot("sites-no-match");
  await app.getButton("Add site").click();
  await app.getText("Your list is full").waitFor();
  await saveScreenshot("site-form-list-full");
});

test("detail without a stored history", async ({ app, page, context, saveScreenshot }) => {
  await page.route(/\/sites\/(history|climatology)/, () => undefined);
  await openWithSites(app, { sites: [ALLIGATOR_REEF] });
  await app.getButton("Compare sites").click();
  await app.getText("Two sites make a comparison").waitFor();
  await saveScreenshot("compare-too-few-sites");
  await page.goBack();

  await app.getButton(/^Alligator Reef, /).click();
  await page.getByRole("progressbar", { name: "Loading seasons" }).waitFor();
  await saveScreenshot("site-detail-loading");

  await context.setOffline(true);
  await app.getText("No history on this phone").waitFor();
  await saveScreenshot("site-detail-saved-at-sea");
});

test("unknown site", async ({ app, saveScreenshot }) => {
  await openWithSites(app, { url: "/sites/unknown" });
  await app.getText("Site not found").waitFor();
  await saveScreenshot("site-detail-unknown");
});

test("compare", async ({ app, page, saveScreenshot }) => {
  async function toggleSites(names) {
    for (const name of names) await page.getByRole("checkbox", { name }).click();
  }
  async function confirmChoice(lineCount) {
    await app.getButton(/^Compare \d sites$/).click();
    await expect(page.getByTestId("graph-line")).toHaveCount(lineCount);
  }

  await openWithSites(app, { url: "/compare" });
  await toggleSites(["Shark Reef", "Cape Kri", "Alligator Reef"]);
  await saveScreenshot("compare-choosing");
  await confirmChoice(3);
  await saveScreenshot("compare-three-lines");
  await page.getByRole("slider").tap();
  await app.getButton("Show averages").waitFor();
  await saveScreenshot("compare-selected-day");

  await page.getByRole("radio", { name: "Seasons" }).click();
  await page.getByRole("radio", { name: "June" }).click();
  await saveScreenshot("compare-seasons");
  await page.getByRole("radio", { name: "30 days" }).click();

  await app.getButton("Choose sites").click();
  await toggleSites([LONG_NAME_SITE.name]);
  await confirmChoice(4);
  await saveScreenshot("compare-shared-cell");

  await app.getButton("Choose sites").click();
  await toggleSites(["Cape Kri", "Alligator Reef", INLAND_SITE.name]);
  await confirmChoice(2);
  await page.getByRole("row").last().scrollIntoViewIfNeeded();
  await saveScreenshot("compare-site-without-data");
});
