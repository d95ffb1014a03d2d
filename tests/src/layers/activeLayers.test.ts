import { setAppState } from "@tests/src/support/appState";
import { createLayers } from "@tests/src/support/fakeServer";
import { startChart } from "@tests/src/support/startChart";
import { createTestServices, PREMIUM_ENTITLEMENT } from "@tests/src/support/testServices";

const flushUpdates = () => jest.advanceTimersByTimeAsync(1000);

async function publishDay({ services }, date) {
  services.server.layers = createLayers(date);
  setAppState("active");
  await flushUpdates();
}

async function startWithPremiumForOneMinute() {
  const services = createTestServices();
  services.billing.getEntitlement.mockResolvedValue({
    ...PREMIUM_ENTITLEMENT,
    expiresAt: "2027-01-09T12:01:00.000Z",
  });
  return startChart(services);
}

it("keeps the overlay and its opacity after a restart", async () => {
  const { layerSelection, services } = await startChart(createTestServices({ isPremium: true }));
  layerSelection.selectOverlay("chl");
  layerSelection.setOpacityPercent("chl", 40);
  await flushUpdates();

  const restarted = await startChart(services);

  expect(restarted.layerSelection.state).toMatchObject({
    overlayId: "chl",
    opacityPercents: { chl: 40 },
  });
});

describe("a new day", () => {
  it("is shown when the app returns to the foreground", async () => {
    const stores = await startChart();

    await publishDay(stores, "2027-01-09");

    expect(stores.activeLayers.state.overlayDate).toBe("2027-01-09");
  });

  it("does not replace a picked day", async () => {
    const stores = await startChart();
    stores.activeLayers.pickDate("2027-01-07");

    await publishDay(stores, "2027-01-09");

    expect(stores.activeLayers.state.overlayDate).toBe("2027-01-07");
  });

  it("is shown after the user has scrubbed back to the latest day", async () => {
    const stores = await startChart();
    stores.activeLayers.pickDate("2027-01-08");

    await publishDay(stores, "2027-01-09");

    expect(stores.activeLayers.state.overlayDate).toBe("2027-01-09");
  });

  it("does not hide a free user's week-old cached day while offline", async () => {
    const stores = await startChart();
    await stores.settleView();
    stores.services.server.getTileBytes = () => Uint8Array.of(0);
    await publishDay(stores, "2027-01-15");

    stores.services.network.setConnected(false);
    await flushUpdates();

    expect(stores.activeLayers.state.overlayDate).toBe("2027-01-08");
  });
});

it("shows the cached day at once after a start on a link that never answers", async () => {
  const stores = await startChart();
  await stores.settleView();
  stores.services.server.getTileBytes = () => Uint8Array.of(0);
  await publishDay(stores, "2027-01-09");
  stores.services.server.connection = "unresponsive";
  const restarted = await startChart(stores.services);

  await restarted.settleView();
  await flushUpdates();

  expect(restarted.activeLayers.state.overlayDate).toBe("2027-01-08");
});

describe("expiry", () => {
  it("returns the chart to visibility, also offline", async () => {
    const { layerSelection, activeLayers, services } = await startWithPremiumForOneMinute();
    layerSelection.selectOverlay("sst");
    services.network.setConnected(false);
    await flushUpdates();
    expect(activeLayers.state.overlayId).toBe("sst");

    await jest.advanceTimersByTimeAsync(60_000);

    expect(activeLayers.state.overlayId).toBe("vis");
  });

  it("returns the chart from a premium day to the latest", async () => {
    const { activeLayers } = await startWithPremiumForOneMinute();
    activeLayers.pickDate("2026-12-25");
    await flushUpdates();
    expect(activeLayers.state.overlayDate).toBe("2026-12-25");

    await jest.advanceTimersByTimeAsync(60_000);

    expect(activeLayers.state.overlayDate).toBe("2027-01-08");
  });
});
