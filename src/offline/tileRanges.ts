import { groupBy, mapValues } from "es-toolkit";
import type { DataDate } from "@core/dataDates";
import type { BoundingBox } from "@core/geography";
import type { LayerId } from "@core/layers";
import { wrapToModulus } from "@core/numbers";
import { listTilesInRange, type TileCoordinates, type TileRange } from "@core/tileCoordinates";
import { getLayerTileRange, getTileZoom, type TileKey } from "@core/tileKey";

export interface Viewport {
  bounds: BoundingBox;
  /** The chart's zoom. */
  zoom: number;
}

/** One layer on one day. `date` is null for `bathy`. */
export interface TileSet {
  layerId: LayerId;
  date: DataDate | null;
  maxZoom: number;
}

export type TileKeyRange = TileRange & Pick<TileKey, "layerId" | "date">;

export function getKeyRange(tileSet: TileSet, box: BoundingBox, tileZoom: number): TileKeyRange {
  const { layerId, date } = tileSet;
  return { layerId, date, ...getLayerTileRange(layerId, box, tileZoom) };
}

export function listRangeKeys(range: TileKeyRange): TileKey[] {
  const { layerId, date } = range;
  return listTilesInRange(range).map(({ z, x, y }) => ({ layerId, date, z, x, y }));
}

/** Lists the tiles from which the chart draws `tileSet` in `view`. */
export function listViewKeys(tileSet: TileSet, view: Viewport): TileKey[] {
  const tileZoom = getTileZoom({ id: tileSet.layerId, maxZoom: tileSet.maxZoom }, view.zoom);
  return listRangeKeys(getKeyRange(tileSet, view.bounds, tileZoom));
}

/** `tile` must have the zoom of `range`. */
function isTileInRange({ x, y }: TileCoordinates, range: TileRange): boolean {
  return (
    y >= range.firstY &&
    y < range.firstY + range.rowCount &&
    wrapToModulus(x - range.firstX, range.gridColumnCount) < range.columnCount
  );
}

export function isTileInBox(key: TileKey, box: BoundingBox): boolean {
  return isTileInRange(key, getLayerTileRange(key.layerId, box, key.z));
}

/** Returns a test for whether a tile is in any of `ranges`. It runs once per cached tile at start. */
export function createRangeMatcher(ranges: TileKeyRange[]): (key: TileKey) => boolean {
  const rangesByLayerAndZoom: Partial<Record<LayerId, Partial<Record<number, TileKeyRange[]>>>> =
    mapValues(
      groupBy(ranges, (range) => range.layerId),
      (layerRanges) => groupBy(layerRanges, (range) => range.z),
    );
  return (key) =>
    (rangesByLayerAndZoom[key.layerId]?.[key.z] ?? []).some(
      (range) => range.date === key.date && isTileInRange(key, range),
    );
}
