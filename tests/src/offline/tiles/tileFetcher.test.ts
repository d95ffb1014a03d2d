import { range } from "es-toolkit";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { listTileRequests, overrideResponse } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { createKey, REEF_KEY, REEF_PATH, SINAI_VIEW } from "@tests/src/support/tileFixtures";

let app;
beforeEach(async () => {
  app = await startOfflineApp();
});

describe("with every connection in use", () => {
  let releaseConnections;
  beforeEach(async () => {
    const response = new Promise(
      (resolve) => (releaseConnections = () => resolve({ status: 204 })),
    );
    overrideResponse(app.server, "/chl/", response);
    for (const x of range(8))
      app.tileFetcher.fetchTile(createKey({ layerId: "chl", x }), "download");
    await runPendingWork(0);
  });

  async function finishRequests() {
    await runPendingWork(1000);
    releaseConnections();
    await runPendingWork();
    return listTileRequests(app.server);
  }

  it("sends an on-screen request before the queued downloads", async () => {
    app.loadTile(REEF_KEY);

    expect((await finishRequests()).indexOf(REEF_PATH)).toBe(5);
  });

  it("moves a queued download forward when its tile comes on screen", async () => {
    app.tileFetcher.fetchTile(REEF_KEY, "download");
    app.loadTile(REEF_KEY);

    expect((await finishRequests()).indexOf(REEF_PATH)).toBe(5);
  });

  it("does not send a cancelled request", async () => {
    const controller = new AbortController();
    app.tileLoader.loadChartTile(REEF_KEY, controller.signal);
    await runPendingWork(0);

    controller.abort();

    expect(await finishRequests()).not.toContain(REEF_PATH);
  });

  it("keeps a shared request when one of its consumers cancels", async () => {
    const controller = new AbortController();
    app.tileLoader.loadChartTile(REEF_KEY, controller.signal);
    app.loadTile(REEF_KEY);
    await runPendingWork(0);

    controller.abort();

    expect(await finishRequests()).toContain(REEF_PATH);
  });

  it("cancels the replacement of a parent when the view moves away", async () => {
    await app.tileCache.storeTile(createKey({ z: 3 }), new Uint8Array(100));
    await app.loadTile(REEF_KEY);

    app.viewCaching.setSettledView(SINAI_VIEW);

    expect(await finishRequests()).not.toContain(REEF_PATH);
  });
});
