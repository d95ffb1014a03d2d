import { sumBy } from "es-toolkit";
import { createOfflineStores } from "@/offline/offlineStores";
import { createBaseStores } from "@/services/baseStores";
import { createAppSignal, runPendingWork } from "./appLifetime";
import { createLayers } from "./fakeServer";
import { createTestServices } from "./testServices";

/** Starts the base and offline stores, without screens, in place of any that are running. */
export async function startOfflineApp(services = createTestServices()) {
  const baseStores = await createBaseStores(services, createAppSignal());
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
    async downloadRegion(view) {
      const region = this.queueDownload(view);
      await runPendingWork();
      return region;
    },
    /** Ends the app without warning, as the system may, and starts it again. */
    restart: () => startOfflineApp(services),
  };
}
