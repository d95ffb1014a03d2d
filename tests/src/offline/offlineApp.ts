import { sumBy } from "es-toolkit";
import { createOfflineStores } from "@/offline/offlineStores";
import { createBaseStores } from "@/services/baseStores";
import { locateCell } from "@core/valueGrid";
import { createCell, createLayers, LATEST_DATE } from "@tests/src/support/fakeServer";
import { createTestServices, TEST_TIME } from "@tests/src/support/testServices";
import { compressTile, createUniformTile } from "@tests/support/valueTiles";

export const MB = 1_000_000;
export const NEXT_DATE = "2027-01-09";
export const ALLIGATOR_REEF = { lat: 24.85, lon: -80.62 };
export const KEYS_VIEW = { bounds: [-81, 24.5, -80.3, 25.2], zoom: 8 };
export const SINAI_VIEW = { bounds: [34.2, 27.5, 34.8, 28], zoom: 8 };

/** Longer than every batch interval and retry delay, and shorter than a request timeout. */
const SETTLE_DURATION_MS = 9000;

/** Ends the app that is running. */
let appController = new AbortController();

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME) }));
afterEach(() => appController.abort());

export function runPendingWork(durationMs = SETTLE_DURATION_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns the key of the tile at `position`, by default of the latest visibility at zoom 4. */
export function createKey({
  layerId = "vis",
  date = LATEST_DATE,
  z = 4,
  position = ALLIGATOR_REEF,
  ...coordinates
} = {}) {
  const tile = { ...locateCell(position, z).tile, ...coordinates };
  return { layerId, date: layerId === "bathy" ? null : date, ...tile };
}

export const REEF_KEY = createKey();
export const REEF_PATH = "vis/2027-01-08/4/8/5";

export function createVisibilityTile(secchiM, flags = {}) {
  return compressTile(createUniformTile("vis", createCell([secchiM], flags)));
}

/** A body of any size with the header and trailer of a one-band tile. It does not decode. */
export function createPaddedTile(sizeBytes) {
  const tileBytes = createVisibilityTile(10);
  const paddedBytes = new Uint8Array(sizeBytes);
  paddedBytes.set(tileBytes.subarray(0, 10));
  paddedBytes.set(tileBytes.subarray(-8), sizeBytes - 8);
  return paddedBytes;
}

/** Answers the requests whose URL contains `urlPart` with `response`. Returns the undo function. */
export function overrideResponse(server, urlPart, response) {
  const { getResponse } = server;
  server.getResponse = async (config) =>
    config.url.includes(urlPart)
      ? { headers: {}, data: new ArrayBuffer(0), ...(await response) }
      : getResponse(config);
  return () => Object.assign(server, { getResponse });
}

export function listTileRequests(server) {
  return server.requests.flatMap(({ url }) => url.match(/^\/tiles\/(.*)/)?.[1] ?? []);
}

/** Starts the base and offline stores, without screens, in place of any that are running. */
export async function startOfflineApp(services = createTestServices()) {
  appController.abort();
  appController = new AbortController();
  const baseStores = await createBaseStores(services, appController.signal);
  const stores = { ...baseStores, ...(await createOfflineStores(baseStores)) };
  await runPendingWork(0);

  return {
    ...stores,
    server: services.server,
    files: services.tileFiles.files,
    getDiskBytes: () => sumBy([...services.tileFiles.files.values()], (bytes) => bytes.length),
    loadTile: (key) => stores.tileLoader.loadChartTile(key, new AbortController().signal),
    async setConnected(isConnected) {
      services.network.setConnected(isConnected);
      await runPendingWork(0);
    },
    async publishDate(date) {
      services.server.layers = createLayers(date);
      await stores.connectivity.probeServer();
    },
    /** Returns the region's live state. */
    queueDownload(view) {
      stores.regions.addRegion(stores.regions.planRegion(view), "Test region");
      return stores.regions.state.regions.at(-1);
    },
    async download(view) {
      const region = this.queueDownload(view);
      await runPendingWork();
      return region;
    },
    /** Ends the app without warning, as the system may, and starts it again. */
    restart: () => startOfflineApp(services),
  };
}
