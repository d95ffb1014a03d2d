import { randomUUID } from "expo-crypto";
import { subscribe } from "valtio";
import { watchForeground } from "@/services/appLifecycle";
import type { DataStores } from "@/services/stores";
import { createConditionsStore } from "./conditions/conditionsStore";
import { createSiteRefresher } from "./conditions/siteRefresher";
import { createSitePreferences } from "./sitePreferences";
import { createSiteStore } from "./siteStore";

/** The sites refresh from the app's start, so the list is current before it is opened at sea. */
export async function createSiteStores(stores: DataStores) {
  const { storage, catalog, connectivity, premium, tileCache, signal } = stores;
  const [sites, sitePreferences] = await Promise.all([
    createSiteStore(storage, randomUUID),
    createSitePreferences(storage),
  ]);
  const siteConditions = createConditionsStore(storage, sites, signal);
  const siteRefresher = createSiteRefresher({ ...stores, sites, conditions: siteConditions });
  const { refreshSites } = siteRefresher;

  for (const state of [sites.state, catalog.state, connectivity.state]) {
    subscribe(state, refreshSites);
  }
  for (const state of [tileCache.state, premium.state]) {
    subscribe(state, () => connectivity.state.isOffline && refreshSites());
  }
  watchForeground((isForeground) => isForeground && refreshSites(), signal);
  void refreshSites();

  return { sites, sitePreferences, siteConditions, siteRefresher };
}
