import { randomUUID } from "expo-crypto";
import { proxy } from "valtio";
import { subscribeKey } from "valtio/utils";
import type { TileSet, Viewport } from "@/offline/tileRanges";
import { listEntitledTileSets } from "@/offline/tileSets";
import type { BaseStores } from "@/services/baseStores";
import { BYTES_PER_MB } from "@core/numbers";
import { createDownloadQueue, type DownloadQueueDependencies } from "./downloadQueue";
import { getRegionDate, isRegionBusy, type OfflineRegion } from "./offlineRegion";
import {
  deleteUnpinnedTiles,
  estimateRequiredBytes,
  listPinnedLayers,
  measureRegion,
  pinRegions,
} from "./regionStorage";
import { estimateRegionBytes, getRegionArea, type RegionArea } from "./regionTiles";

export const MAX_REGION_BYTES = 200 * BYTES_PER_MB;

export type DownloadRefusal = "noData" | "tooLarge" | "exceedsCap";

export interface RegionPlan {
  area: RegionArea;
  layers: TileSet[];
  estimatedBytes: number;
  refusal: DownloadRefusal | null;
}

type RegionStoreDependencies = DownloadQueueDependencies & Pick<BaseStores, "premium">;

export function createRegionStore(dependencies: RegionStoreDependencies) {
  const { state, catalog, premium, tileCache } = dependencies;
  const { progress, enqueueRegion, abortDownload } = createDownloadQueue(dependencies);

  const findRegion = (regionId: string) => state.regions.find(({ id }) => id === regionId);
  const listLatestLayers = () =>
    listEntitledTileSets(catalog.state.layers, premium.state.isPremium);

  function fitsWithinCap(area: RegionArea, layers: readonly TileSet[]): boolean {
    const requiredBytes = estimateRequiredBytes(tileCache, state.regions, { area, layers });
    return requiredBytes <= tileCache.getCapBytes();
  }

  function findRefusal(area: RegionArea, layers: TileSet[]): DownloadRefusal | null {
    if (getRegionDate(layers) === null) return "noData";
    if (estimateRegionBytes(area, layers) > MAX_REGION_BYTES) return "tooLarge";
    return fitsWithinCap(area, layers) ? null : "exceedsCap";
  }

  function planRegion(view: Viewport): RegionPlan {
    const area = getRegionArea(view);
    const layers = listLatestLayers();
    const estimatedBytes = estimateRegionBytes(area, layers);
    return { area, layers, estimatedBytes, refusal: findRefusal(area, layers) };
  }

  /** Queues a new region and returns its id. */
  function addRegion({ area, layers, refusal }: RegionPlan, name: string): string {
    if (refusal) throw new Error(`plan.refusal must be null, received ${refusal}`);

    const region = proxy<OfflineRegion>({
      id: randomUUID(),
      name,
      ...area,
      layers,
      pendingLayers: null,
      bytes: 0,
      state: "queued",
      isNew: true,
      isStorageFull: false,
    });
    state.regions.push(region);
    pinRegions(tileCache, state.regions);
    enqueueRegion(region);
    return region.id;
  }

  /** Queues the latest day of each entitled layer, or returns why it cannot. */
  function updateRegion(regionId: string): DownloadRefusal | null {
    const region = findRegion(regionId);
    if (!region || isRegionBusy(region)) return null;
    const latestLayers = listLatestLayers();
    const refusal = findRefusal(region, latestLayers);
    if (refusal) return refusal;

    region.pendingLayers = latestLayers;
    pinRegions(tileCache, state.regions);
    enqueueRegion(region);
    return null;
  }

  function isExpired({ layerId, date }: TileSet): boolean {
    const oldestDate = catalog.findLayer(layerId)?.publishedDates.at(0);
    return date !== null && oldestDate !== undefined && date < oldestDate;
  }

  /** Queues the missing tiles, or returns why it cannot. */
  function retryRegion(regionId: string): DownloadRefusal | null {
    const region = findRegion(regionId);
    if (!region || isRegionBusy(region)) return null;
    if (region.pendingLayers || region.layers.some(isExpired)) return updateRegion(regionId);
    if (!fitsWithinCap(region, region.layers)) return "exceedsCap";

    enqueueRegion(region);
    return null;
  }

  function removeRegion(region: OfflineRegion): void {
    abortDownload(region);
    state.regions.splice(state.regions.indexOf(region), 1);
    pinRegions(tileCache, state.regions);
  }

  /** Undoes the request that queued the region. Tiles that have arrived stay in the cache. */
  function cancelRegion(regionId: string): void {
    const region = findRegion(regionId);
    if (!region || !isRegionBusy(region)) return;
    if (region.isNew) return removeRegion(region);

    abortDownload(region);
    region.pendingLayers = null;
    pinRegions(tileCache, state.regions);
    measureRegion(tileCache, region);
  }

  function renameRegion(regionId: string, name: string): void {
    const region = findRegion(regionId);
    if (region) region.name = name;
  }

  async function deleteRegion(regionId: string): Promise<void> {
    await tileCache.indexLoaded;
    const region = findRegion(regionId);
    if (!region) return;
    removeRegion(region);
    await deleteUnpinnedTiles(tileCache, region, listPinnedLayers(region));
  }

  function measureIdleRegions(): void {
    for (const region of state.regions) {
      if (!isRegionBusy(region)) measureRegion(tileCache, region);
    }
  }

  let lastPinnedBytes = 0;
  subscribeKey(tileCache.state, "pinnedBytes", (pinnedBytes) => {
    // Measuring visits every pinned tile, which is too slow to repeat as a download advances.
    const isDownloadProgress = pinnedBytes > lastPinnedBytes && state.regions.some(isRegionBusy);
    lastPinnedBytes = pinnedBytes;
    if (tileCache.state.isLoaded && !isDownloadProgress) measureIdleRegions();
  });

  pinRegions(tileCache, state.regions);
  // A region is stored as busy when the app was ended during its download.
  state.regions.filter(isRegionBusy).forEach(enqueueRegion);

  return {
    state,
    progress,
    planRegion,
    addRegion,
    updateRegion,
    retryRegion,
    cancelRegion,
    renameRegion,
    deleteRegion,
    measureIdleRegions,
  };
}
