// Which tiles a region holds, and how large they are expected to be.
import { range, sumBy } from "es-toolkit";
import { METRES_PER_KILOMETRE } from "@/i18n/units";
import {
  getKeyRange,
  listRangeKeys,
  type TileKeyRange,
  type TileSet,
  type Viewport,
} from "@/offline/tileRanges";
import { expandBoundingBox } from "@core/geography";
import type { LayerId } from "@core/layers";
import { SEARCH_RADIUS_M } from "@core/nearbySearch";
import { countTilesInRange } from "@core/tileCoordinates";
import { getTileZoom, type TileKey } from "@core/tileKey";
import type { OfflineRegion } from "./offlineRegion";

const EXTRA_ZOOM_COUNT = 3;

/** These layers are always held at `maxZoom`, so that the readout is exact. */
const FULL_RESOLUTION_LAYER_IDS: LayerId[] = ["vis", "sst"];

/** The nearby search works offline from the edge of a region. */
const FULL_RESOLUTION_MARGIN_KM = SEARCH_RADIUS_M / METRES_PER_KILOMETRE;

/** The size of a tile of open, cloudless water, so that an estimate errs on the high side. */
export const ESTIMATED_TILE_BYTES: Record<LayerId, number> = {
  vis: 90_000,
  sst: 70_000,
  chl: 65_000,
  currents: 80_000,
  truecolor: 30_000,
  bathy: 90_000,
};

export type RegionArea = Pick<OfflineRegion, "bbox" | "zooms">;

export function getRegionArea({ bounds, zoom }: Viewport): RegionArea {
  const firstZoom = Math.max(Math.round(zoom), 0);
  return { bbox: [...bounds], zooms: range(firstZoom, firstZoom + EXTRA_ZOOM_COUNT + 1) };
}

/** Starts at zoom 0: the few tiles above the region's zooms keep it drawn when zooming out. */
function listLayerRanges({ bbox, zooms }: RegionArea, tileSet: TileSet): TileKeyRange[] {
  const { layerId, maxZoom } = tileSet;
  if (FULL_RESOLUTION_LAYER_IDS.includes(layerId)) {
    return [
      ...range(maxZoom).map((zoom) => getKeyRange(tileSet, bbox, zoom)),
      getKeyRange(tileSet, expandBoundingBox(bbox, FULL_RESOLUTION_MARGIN_KM), maxZoom),
    ];
  }
  const lastZoom = getTileZoom({ id: layerId, maxZoom }, Math.max(...zooms));
  return range(lastZoom + 1).map((zoom) => getKeyRange(tileSet, bbox, zoom));
}

export function listRegionRanges(area: RegionArea, layers: readonly TileSet[]): TileKeyRange[] {
  return layers.flatMap((tileSet) => listLayerRanges(area, tileSet));
}

export function listRegionKeys(area: RegionArea, layers: readonly TileSet[]): TileKey[] {
  return listRegionRanges(area, layers).flatMap(listRangeKeys);
}

/** Counts the tiles without listing them, so its cost does not depend on the size of `area`. */
export function estimateRegionBytes(area: RegionArea, layers: readonly TileSet[]): number {
  return sumBy(
    listRegionRanges(area, layers),
    (keyRange) => countTilesInRange(keyRange) * ESTIMATED_TILE_BYTES[keyRange.layerId],
  );
}
