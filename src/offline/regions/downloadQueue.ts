import { proxy, subscribe } from "valtio";
import type { TileCache } from "@/offline/cache/tileCache";
import type { TileSet } from "@/offline/tileRanges";
import type { TileFetcher } from "@/offline/tiles/tileFetcher";
import type { TileLoader } from "@/offline/tiles/tileLoader";
import type { BaseStores } from "@/services/baseStores";
import type { OfflineRegion, RegionList } from "./offlineRegion";
import { deleteUnpinnedTiles, getStoredState, measureRegion, pinRegions } from "./regionStorage";
import { listRegionKeys } from "./regionTiles";
import { downloadMissingTiles, type RegionProgress } from "./tileDownload";

export interface DownloadQueueDependencies extends Pick<
  BaseStores,
  "catalog" | "connectivity" | "signal"
> {
  state: RegionList;
  tileCache: TileCache;
  tileFetcher: TileFetcher;
  tileLoader: TileLoader;
}

/** Downloads the regions whose state is `queued`, one at a time, while the app is online. */
export function createDownloadQueue(dependencies: DownloadQueueDependencies) {
  const { state, catalog, connectivity, tileCache, tileFetcher, tileLoader } = dependencies;
  /** The progress of the region whose state is `downloading`. */
  const progress = proxy<RegionProgress>({ fraction: 0, savedBytes: 0, expectedBytes: 0 });
  let activeDownload: { region: OfflineRegion; controller: AbortController } | null = null;
  /** The region whose download lost the connection. It is queued again when that returns. */
  let interruptedRegion: OfflineRegion | null = null;

  /** A region that was queued offline has the dates of an older layer list. */
  function applyLatestDates(region: OfflineRegion): void {
    const applyLatestDate = (layer: TileSet) => ({
      ...layer,
      date: catalog.findLayer(layer.layerId)?.latestDate ?? layer.date,
    });
    if (region.isNew) region.layers = region.layers.map(applyLatestDate);
    region.pendingLayers &&= region.pendingLayers.map(applyLatestDate);
    pinRegions(tileCache, state.regions);
  }

  function commitUpdate(region: OfflineRegion): void {
    const { layers, pendingLayers } = region;
    if (!pendingLayers || getStoredState(tileCache, region, pendingLayers) !== "complete") return;

    region.layers = pendingLayers;
    region.pendingLayers = null;
    pinRegions(tileCache, state.regions);
    // The update omits premium layers after the subscription expires. Their tiles stay on disk.
    const replacedLayers = layers.filter(({ layerId }) =>
      pendingLayers.some((pendingLayer) => pendingLayer.layerId === layerId),
    );
    void deleteUnpinnedTiles(tileCache, region, replacedLayers);
  }

  async function downloadRegion(region: OfflineRegion, signal: AbortSignal): Promise<void> {
    region.state = "downloading";
    applyLatestDates(region);
    const { isStorageFull } = await downloadMissingTiles({
      tileCache,
      tileFetcher,
      keys: listRegionKeys(region, region.pendingLayers ?? region.layers),
      signal,
      onProgress: (latestProgress) => Object.assign(progress, latestProgress),
    });
    // A stored `complete` state must not be ahead of the stored index.
    if (!signal.aborted) await tileCache.saveIndex();
    if (signal.aborted) return;

    region.isNew = false;
    region.isStorageFull = isStorageFull;
    commitUpdate(region);
    measureRegion(tileCache, region);
    if (connectivity.state.isOffline) interruptedRegion = region;
    tileLoader.incrementRevision();
  }

  async function processQueue(): Promise<void> {
    await tileCache.indexLoaded;
    const region = state.regions.find((candidate) => candidate.state === "queued");
    if (!region || activeDownload) return;
    if (!connectivity.isServerReachable() || dependencies.signal.aborted) return;

    activeDownload = { region, controller: new AbortController() };
    await downloadRegion(region, activeDownload.controller.signal);
    activeDownload = null;
    await processQueue();
  }

  function enqueueRegion(region: OfflineRegion): void {
    region.state = "queued";
    void processQueue();
  }

  /** The caller sets the region's next state. */
  function abortDownload(region: OfflineRegion): void {
    if (activeDownload?.region === region) activeDownload.controller.abort();
    if (interruptedRegion === region) interruptedRegion = null;
  }

  subscribe(connectivity.state, () => {
    if (!connectivity.isServerReachable()) return;
    if (interruptedRegion) interruptedRegion.state = "queued";
    interruptedRegion = null;
    void processQueue();
  });
  dependencies.signal.addEventListener("abort", () => activeDownload?.controller.abort());

  return { progress, enqueueRegion, abortDownload };
}
