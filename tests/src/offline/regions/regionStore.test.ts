import { uniq } from "es-toolkit";
import { listRegionKeys } from "@/offline/regions/regionTiles";
import { DEFAULT_SETTINGS } from "@/settings/settingsStore";
import { BYTES_PER_MB } from "@core/numbers";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { NEXT_DATE } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { writeRecords } from "@tests/src/support/storedRecords";
import {
  ALLIGATOR_REEF,
  createKey,
  createPaddedTile,
  KEYS_VIEW,
  REEF_KEY,
  SINAI_VIEW,
} from "@tests/src/support/tileFixtures";

const FIJI_VIEW = { bounds: [176, -19, -178, -16], zoom: 6 };

let app;
beforeEach(async () => {
  app = await startOfflineApp();
});

function serveLargeTiles(sizeBytes) {
  const tileBytes = createPaddedTile(sizeBytes);
  app.server.getTileBytes = () => tileBytes;
}

describe("planRegion", () => {
  function listPlannedKeys(view, layerId) {
    const { area, layers } = app.regions.planRegion(view);
    return listRegionKeys(area, layers).filter((key) => key.layerId === layerId);
  }

  it("estimates the tile count times a constant per layer", () => {
    // Five tiles of visibility and eight of bathymetry.
    expect(app.regions.planRegion(KEYS_VIEW).estimatedBytes).toBe(1_170_000);
  });

  it.each([
    ["bathy", [0, 1, 2, 3]],
    ["truecolor", [0, 1, 2, 3, 4]],
    ["vis", [0, 1, 2, 3, 4]],
    ["sst", [0, 1, 2, 3, 4]],
  ])("holds %s at zooms %j for a subscriber's view at zoom 0", (layerId, expectedZooms) => {
    app.premium.state.isPremium = true;

    const keys = listPlannedKeys({ ...KEYS_VIEW, zoom: 0 }, layerId);

    expect(uniq(keys.map(({ z }) => z))).toEqual(expectedZooms);
  });

  it("includes a full-resolution visibility tile 20 km outside the view", () => {
    const keys = listPlannedKeys({ bounds: [-89.8, 24, -89, 25], zoom: 8 }, "vis");

    expect(keys.filter(({ z }) => z === 4).map(({ x }) => x)).toEqual([7, 8]);
  });

  it("estimates a box across 180° like one of the same 6° across the prime meridian", () => {
    const { estimatedBytes } = app.regions.planRegion({ bounds: [-4, -19, 2, -16], zoom: 6 });

    expect(app.regions.planRegion(FIJI_VIEW).estimatedBytes).toBe(estimatedBytes);
  });

  it("refuses a region over 200 MB", () => {
    const view = { bounds: [-180, -85, 180, 85], zoom: 4 };

    expect(app.regions.planRegion(view).refusal).toBe("tooLarge");
  });

  it("refuses a region that does not fit beside the others", async () => {
    app.settings.setCacheCapMB(208);
    serveLargeTiles(16 * BYTES_PER_MB);
    await app.downloadRegion(KEYS_VIEW);

    expect(app.regions.planRegion(SINAI_VIEW).refusal).toBe("exceedsCap");
  });

  it("refuses a region before the server has published visibility", async () => {
    await app.publishDate(null);

    expect(app.regions.planRegion(KEYS_VIEW).refusal).toBe("noData");
  });
});

describe("a downloaded region", () => {
  it("has tiles on both sides of 180°", async () => {
    await app.downloadRegion(FIJI_VIEW);

    const paths = [...app.files.keys()].filter((path) => path.startsWith("vis/2027-01-08/4/"));
    expect(paths.sort()).toEqual(["vis/2027-01-08/4/0/9", "vis/2027-01-08/4/31/9"]);
  });

  describe("after browsing past the cap on a later day", () => {
    beforeEach(async () => {
      app.settings.setCacheCapMB(200);
      await app.downloadRegion(KEYS_VIEW);
      await app.publishDate(NEXT_DATE);
      serveLargeTiles(30 * BYTES_PER_MB);
      for (const west of [1, 21, 41, 61, 81]) {
        app.viewCaching.setSettledView({ bounds: [west, 1, west + 1, 2], zoom: 4 });
        await runPendingWork();
      }
      await app.setConnected(false);
    });

    it("gives the chart its own date", () => {
      expect(app.tileCache.findCachedDate("vis", KEYS_VIEW)).toBe("2027-01-08");
    });

    it("is drawn at full resolution", async () => {
      expect(await app.loadTile(REEF_KEY)).toMatchObject({ status: "loaded", zoom: 4 });
    });

    it("answers a readout", async () => {
      const { sample } = await app.cachedPoints.readCachedPoint(ALLIGATOR_REEF);

      expect(sample).toMatchObject({ visM: 12, depthM: 32, date: "2027-01-08" });
    });
  });

  it.each([
    ["z+5", { z: 8, x: 70, y: 109 }, 6],
    ["z-2", { z: 1, x: 0, y: 0 }, 1],
  ])("draws at %s", async (_description, coordinates, expectedZoom) => {
    app.premium.state.isPremium = true;
    await app.downloadRegion({ ...KEYS_VIEW, zoom: 2 });
    await app.setConnected(false);

    const response = await app.loadTile(createKey({ layerId: "truecolor", ...coordinates }));

    expect(response).toMatchObject({ status: "loaded", zoom: expectedZoom });
  });

  it("does not substitute its low zooms for a distant tile", async () => {
    await app.downloadRegion(KEYS_VIEW);
    await app.setConnected(false);

    expect(await app.loadTile(createKey({ x: 2 }))).toEqual({ status: "unavailable" });
  });

  it("becomes partial when one of its files is lost", async () => {
    await app.downloadRegion(KEYS_VIEW);
    app.files.delete("bathy/7/70/46");

    app = await app.restart();

    expect(app.regions.state.regions[0].state).toBe("partial");
  });

  it("becomes partial when the cap is lowered below its size", async () => {
    serveLargeTiles(20 * BYTES_PER_MB);
    const region = await app.downloadRegion(KEYS_VIEW);

    app.settings.setCacheCapMB(200);
    await runPendingWork();

    expect(region).toMatchObject({ state: "partial", bytes: 200 * BYTES_PER_MB });
  });

  it("stays complete when the app starts with a cap below its size", async () => {
    serveLargeTiles(20 * BYTES_PER_MB);
    await app.downloadRegion(KEYS_VIEW);
    await writeRecords({ settings: { ...DEFAULT_SETTINGS, cacheCapMB: 200 } });

    app = await app.restart();
    await runPendingWork();

    expect(app.regions.state.regions[0].state).toBe("complete");
  });
});

describe("deleteRegion", () => {
  it("deletes the region's files", async () => {
    const region = await app.downloadRegion(KEYS_VIEW);

    await app.regions.deleteRegion(region.id);

    expect(app.files.size).toBe(0);
  });

  it("keeps the tiles that another region uses", async () => {
    const largeRegion = await app.downloadRegion({ bounds: [-83, 23, -79, 26], zoom: 6 });
    const smallRegion = await app.downloadRegion(KEYS_VIEW);

    await app.regions.deleteRegion(largeRegion.id);
    await runPendingWork();

    expect(app.files.size).toBe(13);
    expect(smallRegion.state).toBe("complete");
  });
});
