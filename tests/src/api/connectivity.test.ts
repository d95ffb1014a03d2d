import { runPendingWork } from "@tests/src/support/appLifetime";
import { createLayers, overrideResponse } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";

let app;
beforeEach(async () => {
  app = await startOfflineApp();
  app.server.requests = [];
});

it("reaches the server after a successful probe", () => {
  expect(app.connectivity.isServerReachable()).toBe(true);
});

it("is offline without a probe when the device has no network", async () => {
  await app.setConnected(false);

  expect(app.connectivity.state.isOffline).toBe(true);
  expect(app.server.requests).toEqual([]);
});

describe.each([
  ["an error status", { status: 503 }],
  ["a captive portal's page", { status: 200, data: "<html>Sign in</html>" }],
  ["an empty body", { status: 200, data: "" }],
  ["truncated JSON", { status: 200, data: '[{"id":"vis"' }],
])("after a probe that returns %s", (_description, response) => {
  beforeEach(async () => {
    overrideResponse(app.server, "/layers", response);
    await app.connectivity.probeServer();
  });

  it("is offline", () => {
    expect(app.connectivity.state.isOffline).toBe(true);
  });

  it("keeps the layer list", () => {
    expect(app.catalog.state.layers).toHaveLength(6);
  });
});

it("treats the server as unreachable 2 seconds into an unanswered probe", async () => {
  app.server.connection = "unresponsive";

  app.connectivity.probeServer();
  await runPendingWork(2000);

  expect(app.connectivity.isServerReachable()).toBe(false);
});

it("is offline after a probe times out", async () => {
  app.server.connection = "unresponsive";

  app.connectivity.probeServer();
  await runPendingWork(15_000);

  expect(app.connectivity.state.isOffline).toBe(true);
});

it("finds a recovered server within 10 seconds", async () => {
  await app.setConnected(false);

  app.server.connection = "online";
  await runPendingWork(10_000);

  expect(app.connectivity.state.isOffline).toBe(false);
});

it("abandons a stalled probe when the device changes network", async () => {
  await app.setConnected(false);
  app.server.connection = "unresponsive";
  await runPendingWork(10_000);

  await app.setConnected(true);

  expect(app.connectivity.state.isOffline).toBe(false);
});

it("shares one request between concurrent probes", async () => {
  await Promise.all([app.connectivity.probeServer(), app.connectivity.probeServer()]);

  expect(app.server.requests).toHaveLength(1);
});

it("picks up a new day within 5 minutes", async () => {
  app.server.layers = createLayers("2027-01-09");

  await runPendingWork(5 * 60_000);

  expect(app.catalog.findLayer("vis").latestDate).toBe("2027-01-09");
});
