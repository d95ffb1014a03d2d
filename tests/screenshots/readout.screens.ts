import { addDays } from "@core/dataDates";
import { expect, fetchApiJson, test } from "@tests/e2e/support/fixtures";

const REEF_QUERY = "?lat=24.84&lon=-80.552";

/** Each function returns the changes to the server's sample that produce a state. */
const SAMPLE_CHANGES = {
  satellite: ({ date, observations }) => ({
    visM: 38.6,
    depthM: 52,
    visQuality: "satellite",
    observations: { ...observations, vis: { date, quality: "satellite" } },
  }),
  "clearest-nearby": () => ({ visM: 12.4, depthM: 38, visQuality: "satellite" }),
  "dilated-near-shore": ({ date, observations }) => ({
    visM: 18.2,
    depthM: null,
    currentSpeedMs: null,
    visQuality: "dilated",
    observations: { ...observations, sst: { date, quality: "dilated" } },
  }),
  "older-date": ({ date }) => ({ date: addDays(date, -3), visM: 24.6, depthM: 38 }),
  "shallow-water": () => ({ visM: 14.8, depthM: 6 }),
  "no-data": () => ({ visM: null, visQuality: "none", chlMgM3: null }),
};

async function openReadout(app, options) {
  await app.open({ url: `/${REEF_QUERY}`, ...options });
  await expect(async () =>
    expect(await app.countChartFeatures("selected-position")).toBe(1),
  ).toPass();
}

for (const [name, getChanges] of Object.entries(SAMPLE_CHANGES)) {
  test(`readout: ${name}`, async ({ app, page, saveScreenshot }) => {
    const sample = await fetchApiJson(`/point${REEF_QUERY}`);
    const json = { ...sample, ...getChanges(sample) };
    await page.route("**/point?*", (route) => route.fulfill({ json }));
    await openReadout(app, { isPremium: true });
    await app.waitForChart();
    await saveScreenshot(`readout-${name}`);
  });
}

for (const [name, options] of [
  ["free", {}],
  ["imperial", { isPremium: true, units: "imperial" }],
]) {
  test(`readout: ${name}`, async ({ app, saveScreenshot }) => {
    await openReadout(app, options);
    await app.waitForChart();
    await saveScreenshot(`readout-${name}`);
  });
}

test("readout: loading", async ({ app, page, saveScreenshot }) => {
  await page.route(`${process.env.E2E_API_URL}/{point*,tiles/**}`, () => undefined);
  await openReadout(app, { isPremium: true });
  await saveScreenshot("readout-loading");
});
