import { createChartStores } from "@/chart/chartStores";
import { createOfflineStores } from "@/offline/offlineStores";
import { createSiteStores } from "@/sites/siteStores";
import { createBaseStores, type BaseStores } from "./baseStores";
import type { Services } from "./services";

/** What the chart and site stores are built on. */
export type DataStores = BaseStores & Awaited<ReturnType<typeof createOfflineStores>>;

/** Loads the app's state. It waits for small stored records, and never for the network. */
export async function createStores(services: Services, signal: AbortSignal) {
  const baseStores = await createBaseStores(services, signal);
  const dataStores = { ...baseStores, ...(await createOfflineStores(baseStores)) };
  const [chartStores, siteStores] = await Promise.all([
    createChartStores(dataStores),
    createSiteStores(dataStores),
  ]);
  return { ...dataStores, ...chartStores, ...siteStores };
}

export type Stores = Awaited<ReturnType<typeof createStores>>;
