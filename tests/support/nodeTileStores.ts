// Runs the app's tile stores in plain Node.
import { setImmediate } from "node:timers/promises";
import { proxy } from "valtio";
import { createApiClient } from "@/api/apiClient";
import { createConnectivity } from "@/api/connectivity";
import { createLayerCatalog } from "@/layers/layerCatalog";
import { createTileStores } from "@/offline/tiles/tileStores";
import { createMemoryFileStore } from "@tests/src/support/memoryFileStore";

/** Like AsyncStorage, it holds JSON text and answers a read in a later task. */
export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    async loadRecord({ name, schema }) {
      await setImmediate();
      return rows.has(name) ? schema.parse(JSON.parse(rows.get(name))) : null;
    },
    saveRecord: async ({ name }, value) => void rows.set(name, JSON.stringify(value)),
  };
}

/** Starts offline, as a subscriber. `setConnected(true)` probes `serverUrl`. */
export async function startTileStores({
  serverUrl = "",
  storage = createMemoryStorage(),
  files = createMemoryFileStore(),
  cacheCapMB = 5000,
} = {}) {
  const controller = new AbortController();
  const { signal } = controller;
  let reportConnection;
  const network = {
    watchConnection(onChange) {
      reportConnection = onChange;
      onChange(false);
      return () => undefined;
    },
  };
  const api = createApiClient({ serverUrl });
  const catalog = await createLayerCatalog(storage);
  const connectivity = createConnectivity({ api, catalog, network, signal });
  const settings = { state: proxy({ cacheCapMB }) };
  const premium = { state: proxy({ isPremium: true }) };

  return {
    ...createTileStores({ api, catalog, connectivity, settings, premium, storage, files, signal }),
    api,
    catalog,
    async setConnected(isConnected) {
      if (isConnected) await connectivity.probeServer();
      else reportConnection(false);
    },
    stop: () => controller.abort(),
  };
}
