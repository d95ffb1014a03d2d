import { createApiClient } from "@/api/apiClient";
import { createConnectivity } from "@/api/connectivity";
import { createLayerCatalog } from "@/layers/layerCatalog";
import { createPremiumStore } from "@/premium/premiumStore";
import { createSettingsStore } from "@/settings/settingsStore";
import { createLoadFailureNotifier } from "@/storage/loadFailureNotice";
import { createRecordStorage } from "@/storage/recordStorage";
import { watchForeground } from "./appLifecycle";
import type { Services } from "./services";

/** Creates the stores that every feature depends on. Their timers stop when `signal` aborts. */
export async function createBaseStores(services: Services, signal: AbortSignal) {
  const { storageKeyPrefix, dialogs, billing, network } = services;
  const storage = createRecordStorage(storageKeyPrefix, createLoadFailureNotifier(dialogs));
  const api = createApiClient(services);
  const [settings, catalog, premium] = await Promise.all([
    createSettingsStore(storage),
    createLayerCatalog(storage),
    createPremiumStore({ storage, billing, signal }),
  ]);
  const connectivity = createConnectivity({ api, catalog, network, signal });
  watchForeground((isForeground) => {
    if (isForeground) void connectivity.probeServer();
  }, signal);

  return { services, signal, storage, api, settings, catalog, premium, connectivity };
}

export type BaseStores = Awaited<ReturnType<typeof createBaseStores>>;
