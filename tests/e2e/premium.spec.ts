import { expect, test } from "@tests/e2e/support/fixtures";
import { SUBSCRIBE_LABEL } from "@tests/e2e/support/previewApp";

function getTemperatureRow(app) {
  return app.page.getByRole("radio", { name: /^Temperature/ });
}

async function selectTemperatureLayer(app) {
  await app.getButton("Layers").click();
  await getTemperatureRow(app).click();
}

async function expectChartOverlay(app, layerId) {
  const getTileUrl = () => globalThis.chartMap?.getSource("overlay")?.tiles?.[0];
  await expect.poll(() => app.evaluateInChart(getTileUrl)).toBe(`overlay://${layerId}/{z}/{x}/{y}`);
}

test("acceptance 5: a free user's tap on the temperature layer opens the Paywall and leaves the layer inactive", async ({
  app,
}) => {
  await app.open();

  await selectTemperatureLayer(app);
  await expect(app.getButton(SUBSCRIBE_LABEL)).toBeVisible();
  await app.getButton("Close").click();

  await expect(getTemperatureRow(app)).not.toBeChecked();
  await expectChartOverlay(app, "vis");
});

test("acceptance 6: buying a plan unlocks the temperature layer without a restart", async ({
  app,
}) => {
  await app.open();
  await selectTemperatureLayer(app);

  await app.getButton(SUBSCRIBE_LABEL).click();

  await expect(getTemperatureRow(app)).toBeChecked();
  await expectChartOverlay(app, "sst");
});

test("the chart returns to visibility when premium expires offline", async ({ app, page }) => {
  const expiryDelayMs = 30 * 60_000;
  const entitlement = {
    premium: true,
    productId: "premium.monthly",
    expiresAt: new Date(Date.now() + expiryDelayMs).toISOString(),
    checkedAt: new Date().toISOString(),
  };
  await page.clock.install();
  await app.open({
    records: { entitlement, fakeBilling: { outcome: "unreachable", subscription: null } },
  });
  await app.waitForChart();
  await selectTemperatureLayer(app);
  await expectChartOverlay(app, "sst");
  await page.context().setOffline(true);

  await page.clock.fastForward(expiryDelayMs);

  await expectChartOverlay(app, "vis");
});
