import { throttle } from "es-toolkit";
import { proxy } from "valtio";
import type { FileStore } from "@/offline/fileStore";
import type { TileKeyRange, Viewport } from "@/offline/tileRanges";
import type { BaseStores } from "@/services/baseStores";
import type { DataDate } from "@core/dataDates";
import type { BoundingBox } from "@core/geography";
import type { LayerId } from "@core/layers";
import { BYTES_PER_MB } from "@core/numbers";
import { formatTilePath, type TileKey } from "@core/tileKey";
import { createTileFiles } from "./tileFiles";
import { createTileIndex } from "./tileIndex";
import { findBestCoveringDate, listDrawableKeys } from "./viewCoverage";

const PUBLISH_INTERVAL_MS = 250;
const SAVE_INTERVAL_MS = 2000;

export interface TileCacheDependencies extends Pick<
  BaseStores,
  "storage" | "settings" | "catalog" | "signal"
> {
  files: FileStore;
}

/** Returns at once. Its synchronous queries are incomplete until `indexLoaded` resolves. */
export function createTileCache(dependencies: TileCacheDependencies) {
  const { storage, settings, catalog, files, signal } = dependencies;
  /** `revision` changes with the set of cached tiles. */
  const state = proxy({ isLoaded: false, revision: 0, totalBytes: 0, pinnedBytes: 0 });
  const index = createTileIndex(storage);
  let onScreenPaths = new Set<string>();
  let regionBoxes: BoundingBox[] = [];

  function publishState(): void {
    state.totalBytes = index.getTotalBytes();
    state.pinnedBytes = index.getPinnedBytes();
    state.revision += 1;
  }

  const schedulePublish = throttle(publishState, PUBLISH_INTERVAL_MS, { signal });
  const scheduleSave = throttle(index.saveChanges, SAVE_INTERVAL_MS, {
    signal,
    edges: ["trailing"],
  });
  const getCapBytes = () => settings.state.cacheCapMB * BYTES_PER_MB;

  const indexLoaded = index.loadTiles().then(() => {
    state.isLoaded = true;
    publishState();
  });

  const tileFiles = createTileFiles({
    index,
    indexLoaded,
    files,
    signal,
    getCapBytes,
    getOnScreenPaths: () => onScreenPaths,
    onChange() {
      schedulePublish();
      scheduleSave();
    },
  });

  function markViewed(key: TileKey): void {
    index.markViewed(formatTilePath(key));
    scheduleSave();
  }

  function setOnScreenTiles(keys: TileKey[]): void {
    onScreenPaths = new Set(keys.map(formatTilePath));
    // The chart page keeps tiles in memory, and does not request one each time it is viewed.
    keys.forEach(markViewed);
  }

  function setRegions(boxes: BoundingBox[], pinnedRanges: TileKeyRange[]): void {
    regionBoxes = boxes;
    index.setPinnedRanges(pinnedRanges);
    publishState();
  }

  function findCachedDate(layerId: LayerId, view: Viewport): DataDate | null {
    const layer = { layerId, maxZoom: catalog.getMaxZoom(layerId) };
    return findBestCoveringDate({ index, regionBoxes }, layer, view);
  }

  return {
    ...tileFiles,
    state,
    indexLoaded,
    saveIndex: index.saveChanges,
    listDates: index.listDates,
    listUnpinnedTiles: index.listUnpinnedTiles,
    findTile: (key: TileKey) => index.findTile(formatTilePath(key)),
    listDrawableKeys: (key: TileKey) => listDrawableKeys({ index, regionBoxes }, key),
    findCachedDate,
    getCapBytes,
    markViewed,
    setOnScreenTiles,
    setRegions,
  };
}

export type TileCache = ReturnType<typeof createTileCache>;
