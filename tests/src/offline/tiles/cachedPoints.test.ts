import { runPendingWork } from "@tests/src/support/appLifetime";
import { listTileRequests, NEXT_DATE } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { createTestServices } from "@tests/src/support/testServices";
import {
  ALLIGATOR_REEF,
  createKey,
  createPaddedTile,
  createVisibilityTile,
  KEYS_VIEW,
} from "@tests/src/support/tileFixtures";

let app;
beforeEach(async () => {
  app = await startOfflineApp(createTestServices({ isPremium: true }));
});

const readPoint = (options) => app.cachedPoints.readCachedPoint(ALLIGATOR_REEF, options);

async function settleView(pickedDate = undefined) {
  app.viewCaching.setSettledView(KEYS_VIEW, pickedDate);
  await runPendingWork();
}

function storeVisibility(secchiM, keyOptions = {}, flags = {}) {
  return app.tileCache.storeTile(createKey(keyOptions), createVisibilityTile(secchiM, flags));
}

describe("after a settled view", () => {
  it("reads every layer offline", async () => {
    await settleView();
    await app.setConnected(false);

    expect(await readPoint()).toMatchObject({
      sample: { visM: 12, sstC: 28.4, chlMgM3: 0.21, currentSpeedMs: 0.4, depthM: 32 },
      coarseLayerIds: [],
      uncachedLayerIds: [],
    });
  });

  it("reads without waiting on a link that never answers", async () => {
    await settleView();
    app.server.connection = "unresponsive";
    app = await app.restart();

    expect((await readPoint()).sample.visM).toBe(12);
  });

  it("hides premium values after expiry", async () => {
    await settleView();

    app.premium.state.isPremium = false;

    expect((await readPoint()).sample).toMatchObject({ visM: 12, sstC: null });
  });

  it("keeps premium tiles on disk after expiry", async () => {
    await settleView();

    app.premium.state.isPremium = false;
    await runPendingWork();

    expect(app.files.has("sst/2027-01-08/4/8/5")).toBe(true);
  });

  it("has requested only the free layers of the picked day for a free user", async () => {
    app.premium.state.isPremium = false;

    await settleView("2027-01-06");

    expect(listTileRequests(app.server)).toEqual(["vis/2027-01-06/4/8/5", "bathy/7/70/46"]);
  });

  it("caches the view when the network returns", async () => {
    await app.setConnected(false);
    await settleView();

    await app.setConnected(true);

    expect((await readPoint()).uncachedLayerIds).toEqual([]);
  });
});

it("reports a layer without a cached tile as uncached", async () => {
  expect((await readPoint({ layerIds: ["vis"] })).uncachedLayerIds).toEqual(["vis"]);
});

it("reports a cached empty tile as no data", async () => {
  await app.tileCache.storeTile(createKey(), new Uint8Array(0));

  expect(await readPoint({ layerIds: ["vis"] })).toMatchObject({
    sample: { visM: null },
    uncachedLayerIds: [],
  });
});

it("marks a value from below maxZoom as coarse", async () => {
  await storeVisibility(10, { z: 2 });

  expect(await readPoint()).toMatchObject({ sample: { visM: 12 }, coarseLayerIds: ["vis"] });
});

it.each([
  ["the finer tile offline", false, "2027-01-08"],
  ["the newer tile online", true, "2027-01-09"],
])("prefers %s", async (_description, isConnected, expectedDate) => {
  await storeVisibility(10);
  await storeVisibility(20, { z: 2, date: NEXT_DATE });

  await app.setConnected(isConnected);

  expect((await readPoint()).sample.date).toBe(expectedDate);
});

it("reads the finest tile of the day that a zoomed-out chart draws offline", async () => {
  await storeVisibility(10);
  await storeVisibility(20, { z: 2, date: NEXT_DATE });
  await storeVisibility(30, { z: 3, date: NEXT_DATE });

  await app.setConnected(false);

  expect((await readPoint({ chartZoom: 2 })).sample.visM).toBe(36);
});

it("ignores the days after a picked date", async () => {
  await storeVisibility(10, { date: "2027-01-05" });
  await storeVisibility(20);

  expect((await readPoint({ pickedDate: "2027-01-06" })).sample.visM).toBe(12);
});

it("drops a value that is more than 5 days older than the picked date", async () => {
  await storeVisibility(10, { date: "2027-01-05" }, { ageDays: 3 });

  expect((await readPoint({ pickedDate: "2027-01-08" })).sample.visM).toBeNull();
});

describe("with a cached tile that does not decode", () => {
  beforeEach(() => app.tileCache.storeTile(createKey(), createPaddedTile(500)));

  it("falls back to the parent tile", async () => {
    await storeVisibility(20, { z: 3 });

    expect((await readPoint()).sample.visM).toBe(24);
  });

  it("fetches the value tile again", async () => {
    await app.valueTiles.readValueTile(createKey());

    expect((await readPoint()).sample.visM).toBe(12);
  });
});
