import AsyncStorage from "@react-native-async-storage/async-storage";
import { range } from "es-toolkit";
import { createTileIndex } from "@/offline/cache/tileIndex";
import { createRecordStorage } from "@/storage/recordStorage";
import { BYTES_PER_MB } from "@core/numbers";
import { runPendingWork } from "@tests/src/support/appLifetime";
import { setAppState } from "@tests/src/support/appState";
import { LATEST_DATE, NEXT_DATE } from "@tests/src/support/fakeServer";
import { startOfflineApp } from "@tests/src/support/startOfflineApp";
import { STORAGE_KEY_PREFIX } from "@tests/src/support/storedRecords";
import { createKey, KEYS_VIEW, SINAI_VIEW } from "@tests/src/support/tileFixtures";

const LARGE_TILE = new Uint8Array(50 * BYTES_PER_MB);
const SMALL_TILE = new Uint8Array(100);

let app;
beforeEach(async () => {
  app = await startOfflineApp();
  app.settings.setCacheCapMB(200);
});

/** Stores the tiles one second apart. */
async function storeTiles(keys, bytes) {
  for (const key of keys) {
    await app.tileCache.storeTile(key, bytes);
    await runPendingWork(1000);
  }
}

const createRowKeys = (columns) => columns.map((x) => createKey({ x }));
const listStoredColumns = () => [...app.files.keys()].map((path) => Number(path.split("/").at(-2)));

describe("eviction", () => {
  it("evicts the oldest tile when the cap would be exceeded", async () => {
    await storeTiles(createRowKeys([1, 2, 3, 4, 5]), LARGE_TILE);

    expect(listStoredColumns()).toEqual([2, 3, 4, 5]);
    expect(app.tileCache.state.totalBytes).toBe(200 * BYTES_PER_MB);
  });

  it("keeps an old tile that was viewed again", async () => {
    await storeTiles(createRowKeys([1, 2, 3, 4, 5]), LARGE_TILE);
    app.tileCache.markViewed(createKey({ x: 2 }));

    await storeTiles(createRowKeys([6]), LARGE_TILE);

    expect(listStoredColumns()).toEqual([2, 4, 5, 6]);
  });

  it("keeps the view order across a restart", async () => {
    await storeTiles(createRowKeys([1, 2, 3, 4]), LARGE_TILE);
    app.tileCache.markViewed(createKey({ x: 1 }));
    await runPendingWork();
    app = await app.restart();

    await storeTiles(createRowKeys([5]), LARGE_TILE);

    expect(listStoredColumns()).toEqual([1, 3, 4, 5]);
  });

  it("evicts bathymetry last", async () => {
    const keys = [createKey({ layerId: "bathy", x: 1 }), ...createRowKeys([2, 3, 4, 5])];

    await storeTiles(keys, LARGE_TILE);

    expect(listStoredColumns()).toEqual([1, 3, 4, 5]);
  });

  it("skips a tile that is on screen", async () => {
    app.tileCache.setOnScreenTiles(createRowKeys([1]));

    await storeTiles(createRowKeys([1, 2, 3, 4, 5]), LARGE_TILE);

    expect(listStoredColumns()).toEqual([1, 3, 4, 5]);
  });

  it("leaves a tile uncached when nothing can be evicted", async () => {
    app.tileCache.setOnScreenTiles(createRowKeys([1, 2, 3, 4]));

    await storeTiles(createRowKeys([1, 2, 3, 4, 5]), LARGE_TILE);

    expect(listStoredColumns()).toEqual([1, 2, 3, 4]);
  });

  it("evicts down to a lowered cap", async () => {
    app.settings.setCacheCapMB(300);
    await storeTiles(createRowKeys([1, 2, 3, 4, 5, 6]), LARGE_TILE);

    app.settings.setCacheCapMB(200);
    await runPendingWork();

    expect(listStoredColumns()).toEqual([3, 4, 5, 6]);
  });
});

describe("the stored index", () => {
  const countShardWrites = () =>
    AsyncStorage.setItem.mock.calls.filter(([key]) => key === "test:tileIndex.0").length;
  beforeEach(() => AsyncStorage.setItem.mockClear());

  it("saves a burst of tiles in one write", async () => {
    for (const key of createRowKeys(range(20))) await app.tileCache.storeTile(key, SMALL_TILE);

    await runPendingWork();

    expect(countShardWrites()).toBe(1);
  });

  it("is saved at once when the app enters the background", async () => {
    await app.tileCache.storeTile(createKey(), SMALL_TILE);

    setAppState("background");
    await runPendingWork(0);

    expect(countShardWrites()).toBe(1);
  });
});

describe("a stored index of 150,000 tiles", () => {
  const storage = createRecordStorage(STORAGE_KEY_PREFIX, jest.fn());
  let rows;

  beforeAll(async () => {
    await AsyncStorage.clear();
    const index = createTileIndex(storage);
    for (const tileNumber of range(150_000)) {
      const coordinates = { z: 9, x: tileNumber % 512, y: Math.floor(tileNumber / 512) };
      index.addTile({ layerId: "truecolor", date: LATEST_DATE, ...coordinates }, 20_000);
    }
    await index.saveChanges();
    rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  });

  it("loads after a restart", async () => {
    await AsyncStorage.multiSet(rows);
    const restartedIndex = createTileIndex(storage);

    await restartedIndex.loadTiles();

    expect(restartedIndex.getTotalBytes()).toBe(3000 * BYTES_PER_MB);
  });

  it("keeps every row under 1 MB", () => {
    expect(Math.max(...rows.map(([, json]) => json.length))).toBeLessThan(BYTES_PER_MB);
  });
});

describe("reconciliation after a restart", () => {
  async function restartAndReconcile() {
    app = await app.restart();
    await runPendingWork();
  }

  it("indexes a tile that was written just before the app was ended", async () => {
    await app.tileCache.storeTile(createKey(), SMALL_TILE);

    await restartAndReconcile();

    expect(app.tileCache.findTile(createKey())).toMatchObject({ bytes: 100 });
  });

  it("rebuilds an unreadable shard from the files", async () => {
    await storeTiles(createRowKeys([1, 2, 3]), SMALL_TILE);
    await runPendingWork();
    await AsyncStorage.setItem("test:tileIndex.0", "{");

    await restartAndReconcile();

    expect(app.tileCache.state.totalBytes).toBe(300);
  });

  it("drops an entry whose file is missing", async () => {
    await storeTiles(createRowKeys([1, 2, 3]), SMALL_TILE);
    app.files.delete("vis/2027-01-08/4/1/5");

    await restartAndReconcile();

    expect(app.tileCache.state.totalBytes).toBe(200);
  });

  it("keeps the entry of an empty tile, which has no file", async () => {
    await app.tileCache.storeTile(createKey(), new Uint8Array(0));
    await runPendingWork();

    await restartAndReconcile();

    expect(await app.tileCache.readTileBytes(createKey())).toEqual({ status: "empty" });
  });

  it.each([
    ["a temporary file", "vis/2027-01-08/4/8/5.tmp", SMALL_TILE],
    ["a file without content", "vis/2027-01-08/4/8/5", new Uint8Array(0)],
  ])("deletes %s", async (_description, path, bytes) => {
    app.files.set(path, bytes);

    await restartAndReconcile();

    expect(app.files.size).toBe(0);
  });
});

describe("findCachedDate", () => {
  // Three quarters of this view lie in column 7 of zoom 4, and the rest in column 8.
  const TWO_TILE_VIEW = { bounds: [-93, 24, -89, 26], zoom: 6 };

  it("is null for a layer without cached tiles", () => {
    expect(app.tileCache.findCachedDate("vis", KEYS_VIEW)).toBeNull();
  });

  it("prefers the date that covers more of the view", async () => {
    await storeTiles([createKey({ x: 7 }), createKey({ x: 8, date: NEXT_DATE })], SMALL_TILE);

    expect(app.tileCache.findCachedDate("vis", TWO_TILE_VIEW)).toBe("2027-01-08");
  });

  it("measures the cover on both sides of 180°", async () => {
    await storeTiles([createKey({ x: 0 }), createKey({ x: 31, date: NEXT_DATE })], SMALL_TILE);

    const view = { bounds: [179, 24, -177, 26], zoom: 6 };
    expect(app.tileCache.findCachedDate("vis", view)).toBe("2027-01-08");
  });

  it("prefers the finer zoom when the cover is equal", async () => {
    await storeTiles([createKey(), createKey({ z: 3, date: NEXT_DATE })], SMALL_TILE);

    expect(app.tileCache.findCachedDate("vis", KEYS_VIEW)).toBe("2027-01-08");
  });

  it("prefers the newer date when cover and zoom are equal", async () => {
    await storeTiles([createKey({ date: NEXT_DATE }), createKey()], SMALL_TILE);

    expect(app.tileCache.findCachedDate("vis", KEYS_VIEW)).toBe("2027-01-09");
  });

  it("is the newest cached date for a view that no date covers", async () => {
    await storeTiles([createKey()], SMALL_TILE);

    expect(app.tileCache.findCachedDate("vis", SINAI_VIEW)).toBe("2027-01-08");
  });
});
