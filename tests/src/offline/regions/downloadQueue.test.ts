import { getRegionDate } from "@/offline/regions/offlineRegion";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { listTileRequests, NEXT_DATE, overrideResponse } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { KEYS_VIEW, SINAI_VIEW } from "@tests/src/support/tileFixtures";

const LAST_TILE_PATH = "bathy/7/70/46";

let app;
beforeEach(async () => {
  app = await startOfflineApp();
});

const listStates = () => app.regions.state.regions.map(({ state }) => state);
const countFiles = (prefix) =>
  [...app.files.keys()].filter((path) => path.startsWith(prefix)).length;

async function startStalledDownload() {
  app.server.connection = "unresponsive";
  const region = app.queueDownload(KEYS_VIEW);
  await runPendingWork(0);
  app.server.connection = "online";
  return region;
}

describe("a download", () => {
  it("completes with the size of its files", async () => {
    const region = await app.downloadRegion(KEYS_VIEW);

    expect(app.files.size).toBe(13);
    expect(region).toMatchObject({ state: "complete", bytes: app.getDiskBytes() });
  });

  it("waits for the one before it", async () => {
    await startStalledDownload();

    await app.downloadRegion(SINAI_VIEW);

    expect(listStates()).toEqual(["downloading", "queued"]);
  });

  it("reports the share of its tiles that have arrived", async () => {
    overrideResponse(app.server, LAST_TILE_PATH, new Promise(() => undefined));

    await app.downloadRegion(KEYS_VIEW);

    expect(app.regions.progress.fraction).toBeCloseTo(12 / 13);
  });

  it("starts the next one when it is cancelled", async () => {
    const region = await startStalledDownload();
    app.queueDownload(SINAI_VIEW);

    app.regions.cancelRegion(region.id);
    await runPendingWork();

    expect(listStates()).toEqual(["complete"]);
  });

  it("retries a failed tile 3 times", async () => {
    overrideResponse(app.server, LAST_TILE_PATH, { status: 500 });

    await app.downloadRegion(KEYS_VIEW);

    expect(listTileRequests(app.server).filter((path) => path === LAST_TILE_PATH)).toHaveLength(4);
  });

  it("becomes partial when a tile fails", async () => {
    overrideResponse(app.server, LAST_TILE_PATH, { status: 500 });

    const region = await app.downloadRegion(KEYS_VIEW);

    expect(region.state).toBe("partial");
  });

  it("requests only the missing tiles when it is retried", async () => {
    const restoreServer = overrideResponse(app.server, LAST_TILE_PATH, { status: 500 });
    const region = await app.downloadRegion(KEYS_VIEW);
    restoreServer();
    app.server.requests = [];

    app.regions.retryRegion(region.id);
    await runPendingWork();

    expect(listTileRequests(app.server)).toEqual([LAST_TILE_PATH]);
    expect(region.state).toBe("complete");
  });

  it("is retried on the latest day when the server no longer has its own", async () => {
    const restoreServer = overrideResponse(app.server, LAST_TILE_PATH, { status: 500 });
    const region = await app.downloadRegion(KEYS_VIEW);
    restoreServer();
    await app.publishDate("2027-03-01");

    app.regions.retryRegion(region.id);
    await runPendingWork();

    expect(getRegionDate(region.layers)).toBe("2027-03-01");
  });

  it("fails when the disk is full", async () => {
    app.services.tileFiles.writeBytes = () => Promise.reject(new Error("ENOSPC"));

    expect(await app.downloadRegion(KEYS_VIEW)).toMatchObject({
      state: "failed",
      isStorageFull: true,
    });
  });

  it("takes the day that was published while it waited for a connection", async () => {
    await app.setConnected(false);
    const region = app.queueDownload(KEYS_VIEW);

    await app.publishDate(NEXT_DATE);
    await app.setConnected(true);

    expect([region.state, getRegionDate(region.layers)]).toEqual(["complete", "2027-01-09"]);
  });

  it("continues when a lost connection returns", async () => {
    await startStalledDownload();
    await app.setConnected(false);

    await app.setConnected(true);

    expect(listStates()).toEqual(["complete"]);
  });

  it.each([
    ["resumes", "online", "complete"],
    ["waits for a connection", "unreachable", "queued"],
  ])("%s after the app was ended", async (_description, connection, expectedState) => {
    await startStalledDownload();
    app.server.connection = connection;

    app = await app.restart();
    await runPendingWork();

    expect(listStates()).toEqual([expectedState]);
  });
});

describe("an update", () => {
  async function updateToNextDate(region) {
    await app.publishDate(NEXT_DATE);
    app.regions.updateRegion(region.id);
    await runPendingWork();
  }

  it("replaces the earlier day's tiles", async () => {
    await updateToNextDate(await app.downloadRegion(KEYS_VIEW));

    expect([countFiles("vis/2027-01-08"), countFiles("vis/2027-01-09")]).toEqual([0, 5]);
  });

  it("takes the day that was published while it waited for a connection", async () => {
    const region = await app.downloadRegion(KEYS_VIEW);
    await app.publishDate(NEXT_DATE);
    await app.setConnected(false);
    app.regions.updateRegion(region.id);

    await app.publishDate("2027-01-12");
    await app.setConnected(true);

    expect(getRegionDate(region.layers)).toBe("2027-01-12");
  });

  it("is refused when newly entitled layers take the region over 200 MB", async () => {
    // The download of this region, which is 123 MB for a free user, then ends at its first tile.
    app.services.tileFiles.writeBytes = () => Promise.reject(new Error("ENOSPC"));
    const region = await app.downloadRegion({ bounds: [-180, -85, 180, 85], zoom: 1 });

    app.premium.state.isPremium = true;

    expect(app.regions.updateRegion(region.id)).toBe("tooLarge");
  });

  it("does not request the bathymetry again", async () => {
    const region = await app.downloadRegion(KEYS_VIEW);
    app.server.requests = [];

    await updateToNextDate(region);

    expect(listTileRequests(app.server)).toHaveLength(5);
  });

  describe("that fails", () => {
    let region;

    beforeEach(async () => {
      region = await app.downloadRegion(KEYS_VIEW);
      overrideResponse(app.server, "vis/2027-01-09/4/", { status: 500 });
      await updateToNextDate(region);
    });

    it("leaves the earlier day complete", () => {
      expect(region.state).toBe("complete");
      expect(countFiles("vis/2027-01-08")).toBe(5);
    });

    it("leaves the earlier day on the offline chart", () => {
      expect(app.tileCache.findCachedDate("vis", KEYS_VIEW)).toBe("2027-01-08");
    });
  });

  it("leaves the earlier day complete when it is cancelled", async () => {
    const region = await app.downloadRegion(KEYS_VIEW);
    overrideResponse(app.server, "vis/2027-01-09/4/", new Promise(() => undefined));
    await updateToNextDate(region);

    app.regions.cancelRegion(region.id);

    expect([region.state, getRegionDate(region.layers)]).toEqual(["complete", "2027-01-08"]);
  });

  it("keeps the premium tiles on disk after the subscription has expired", async () => {
    app.premium.state.isPremium = true;
    const region = await app.downloadRegion(KEYS_VIEW);
    app.premium.state.isPremium = false;

    await updateToNextDate(region);

    expect(countFiles("sst/2027-01-08")).toBe(5);
  });
});
