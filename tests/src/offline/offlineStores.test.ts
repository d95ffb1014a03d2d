import AsyncStorage from "@react-native-async-storage/async-storage";
import { delay, sumBy } from "es-toolkit";
import * as fc from "fast-check";
import { listPinnedLayers } from "@/offline/regions/regionStorage";
import { listRegionKeys } from "@/offline/regions/regionTiles";
import { addDays } from "@core/dataDates";
import { normalizeBoundingBox } from "@core/geography";
import { BYTES_PER_MB } from "@core/numbers";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { createTestServices } from "@tests/src/support/testServices";
import { createPaddedTile } from "@tests/src/support/tileFixtures";

// A few dozen tiles of these sizes fill the cache. Null is a 204.
const TILE_BODIES = [
  null,
  ...[1, 3, 8, 15].map((sizeMB) => createPaddedTile(sizeMB * BYTES_PER_MB)),
];

/** Views around 180°, close enough to share tiles. */
const viewArbitrary = fc
  .tuple(fc.integer({ min: 165, max: 190 }), fc.integer({ min: -20, max: 0 }), fc.nat(8))
  .map(([west, south, zoom]) => ({
    bounds: normalizeBoundingBox(west, south, west + 3, south + 3),
    zoom,
  }));

const ACTIONS = {
  view: (app, { view }) => app.viewCaching.setSettledView(view),
  download(app, { view }) {
    if (!app.regions.planRegion(view).refusal) app.queueDownload(view);
  },
  delete: (app, { regionId }) => app.regions.deleteRegion(regionId),
  retry: (app, { regionId }) => app.regions.retryRegion(regionId),
  cancel: (app, { regionId }) => app.regions.cancelRegion(regionId),
  async update(app, { regionId }) {
    await app.publishDate(addDays(app.server.layers[0].latestDate, 1));
    app.regions.updateRegion(regionId);
  },
  changeCap: (app, { capMB }) => app.settings.setCacheCapMB(capMB),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom("view", "download", ...Object.keys(ACTIONS)),
  view: viewArbitrary,
  regionIndex: fc.nat(2),
  capMB: fc.integer({ min: 200, max: 500 }),
  /** A tile takes 10 ms, so the shorter durations end a step in the middle of its downloads. */
  durationMs: fc.constantFrom(25, 55, 5000),
  endsWithRestart: fc.constantFrom(false, false, false, true),
});

function createSlowServices() {
  const services = createTestServices();
  services.server.getTileBytes = async (path) => {
    await delay(10);
    return TILE_BODIES[sumBy([...path], (letter) => letter.charCodeAt(0)) % TILE_BODIES.length];
  };
  return services;
}

function expectTotalWithinCap(app) {
  expect(app.getDiskBytes()).toBeLessThanOrEqual(app.settings.state.cacheCapMB * BYTES_PER_MB);
}

function expectIndexToMatchDisk({ regions, tileCache, files, getDiskBytes }) {
  const pinnedTiles = regions.state.regions
    .flatMap((region) => listRegionKeys(region, listPinnedLayers(region)))
    .flatMap((key) => tileCache.findTile(key) ?? []);
  const indexedSizes = [...pinnedTiles, ...tileCache.listUnpinnedTiles()]
    .filter(({ bytes }) => bytes > 0)
    .map(({ filePath, bytes }) => [filePath, bytes]);
  const diskSizes = [...files].map(([path, bytes]) => [path, bytes.length]);

  expect(Object.fromEntries(indexedSizes)).toEqual(Object.fromEntries(diskSizes));
  expect(tileCache.state.totalBytes).toBe(getDiskBytes());
}

function expectCompleteRegionsToHaveAllTiles({ regions, tileCache }) {
  const missingKeys = regions.state.regions
    .filter(({ state }) => state === "complete")
    .flatMap((region) => listRegionKeys(region, region.layers))
    .filter((key) => !tileCache.findTile(key));

  expect(missingKeys).toEqual([]);
}

it("holds the storage invariants over random views, downloads, deletions, cap changes and restarts", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: "max" });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await AsyncStorage.clear();
    let app = await startOfflineApp(createSlowServices());
    app.settings.setCacheCapMB(300);

    for (const step of steps) {
      const regionId = app.regions.state.regions[step.regionIndex]?.id;
      ACTIONS[step.action](app, { ...step, regionId });
      await runPendingWork(step.durationMs);
      if (step.endsWithRestart) app = await app.restart();
      if (step.durationMs < 5000 && !step.endsWithRestart) continue;

      await runPendingWork();
      expectTotalWithinCap(app);
      expectIndexToMatchDisk(app);
      expectCompleteRegionsToHaveAllTiles(app);
    }
  });

  await fc.assert(property, { numRuns: 20 });
});
