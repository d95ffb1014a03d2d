// Compares regions with the content and the cap of the tile cache.
import { isEqual, sumBy, uniqWith } from "es-toolkit";
import type { TileCache } from "@/offline/cache/tileCache";
import type { TileSet } from "@/offline/tileRanges";
import { formatTilePath } from "@core/tileKey";
import { isRegionBusy, type OfflineRegion } from "./offlineRegion";
import {
  ESTIMATED_TILE_BYTES,
  listRegionKeys,
  listRegionRanges,
  type RegionArea,
} from "./regionTiles";

/** A region holds its earlier tiles as well as the new ones until an update is complete. */
export function listPinnedLayers({ layers, pendingLayers }: OfflineRegion): TileSet[] {
  return uniqWith([...layers, ...(pendingLayers ?? [])], isEqual);
}

export function pinRegions(tileCache: TileCache, regions: readonly OfflineRegion[]): void {
  tileCache.setRegions(
    regions.map(({ bbox }) => [...bbox]),
    regions.flatMap((region) => listRegionRanges(region, listPinnedLayers(region))),
  );
}

/** Deletes the tiles of `layers` in `area`, except those that a region pins. */
export function deleteUnpinnedTiles(
  tileCache: TileCache,
  area: RegionArea,
  layers: readonly TileSet[],
): Promise<void> {
  const paths = new Set(listRegionKeys(area, layers).map(formatTilePath));
  return tileCache.deleteTiles(
    tileCache.listUnpinnedTiles().filter(({ filePath }) => paths.has(filePath)),
  );
}

export function getStoredState(tileCache: TileCache, area: RegionArea, layers: readonly TileSet[]) {
  const keys = listRegionKeys(area, layers);
  if (keys.every(tileCache.findTile)) return "complete";
  return keys.some(tileCache.findTile) ? "partial" : "failed";
}

/** Sets the region's size and state from the tiles that are cached. */
export function measureRegion(tileCache: TileCache, region: OfflineRegion): void {
  const pinnedKeys = listRegionKeys(region, listPinnedLayers(region));
  region.bytes = sumBy(pinnedKeys, (key) => tileCache.findTile(key)?.bytes ?? 0);
  region.state = getStoredState(tileCache, region, region.layers);
}

/**
 * Returns the expected size of all regions once the queue and a download of `layers` in `area` have
 * finished. A tile that several of them hold counts once.
 */
export function estimateRequiredBytes(
  tileCache: TileCache,
  regions: readonly OfflineRegion[],
  download: { area: RegionArea; layers: readonly TileSet[] },
): number {
  const countedPaths = new Set<string>();

  function countBytes(area: RegionArea, layers: readonly TileSet[], willDownload: boolean): number {
    return sumBy(listRegionKeys(area, layers), (key) => {
      const path = formatTilePath(key);
      if (countedPaths.has(path)) return 0;

      const expectedBytes = willDownload ? ESTIMATED_TILE_BYTES[key.layerId] : 0;
      const bytes = tileCache.findTile(key)?.bytes ?? expectedBytes;
      // A tile that an idle region lacks still counts for a later region that will download it.
      if (bytes > 0) countedPaths.add(path);
      return bytes;
    });
  }

  return (
    countBytes(download.area, download.layers, true) +
    sumBy(regions, (region) => countBytes(region, listPinnedLayers(region), isRegionBusy(region)))
  );
}
