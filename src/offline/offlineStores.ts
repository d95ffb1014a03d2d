import { subscribeKey } from "valtio/utils";
import { watchForeground } from "@/services/appLifecycle";
import type { BaseStores } from "@/services/baseStores";
import { loadStoredState } from "@/storage/storedState";
import { BYTES_PER_MB } from "@core/numbers";
import { REGIONS_RECORD } from "./regions/offlineRegion";
import { createRegionStore } from "./regions/regionStore";
import { createTileStores } from "./tiles/tileStores";

export async function createOfflineStores(baseStores: BaseStores) {
  const { services, storage, settings, signal } = baseStores;
  // The regions load first, so that their tiles are pinned before any eviction.
  const regionList = await loadStoredState(storage, REGIONS_RECORD, { regions: [] });
  const tileStores = createTileStores({ ...baseStores, files: services.tileFiles });
  const regions = createRegionStore({ ...baseStores, ...tileStores, state: regionList });
  const { tileCache, tileLoader } = tileStores;

  async function applyCacheCap(): Promise<void> {
    await tileCache.enforceCap();
    regions.measureIdleRegions();
  }

  /** An unreadable settings record resets the cap, and that must not evict the user's downloads. */
  function raiseCapAboveRegions(): void {
    const { pinnedBytes, totalBytes } = tileCache.state;
    if (pinnedBytes <= tileCache.getCapBytes()) return;
    settings.setCacheCapMB(Math.ceil(totalBytes / BYTES_PER_MB));
  }

  async function verifyCache(): Promise<void> {
    await tileCache.indexLoaded;
    raiseCapAboveRegions();
    await tileCache.reconcileWithDisk();
    if (signal.aborted) return;
    await applyCacheCap();
    tileLoader.incrementRevision();
  }

  void verifyCache();
  subscribeKey(settings.state, "cacheCapMB", applyCacheCap);
  watchForeground((isForeground) => {
    // The system may end a background app without notice.
    if (!isForeground) void tileCache.saveIndex();
  }, signal);

  return { ...tileStores, regions };
}
