import { orderBy, sumBy } from "es-toolkit";
import { isTileInBox, listViewKeys, type TileSet, type Viewport } from "@/offline/tileRanges";
import type { DataDate } from "@core/dataDates";
import { getLongitudeSpan, type BoundingBox } from "@core/geography";
import { getAncestorTile } from "@core/tileCoordinates";
import { formatTilePath, getTileBounds, type TileKey } from "@core/tileKey";
import type { TileIndex } from "./tileIndex";

interface CacheContent {
  index: TileIndex;
  regionBoxes: BoundingBox[];
}

/**
 * Lists the cached tiles from which `key` may be drawn, finest first: the tile itself and its
 * parent, and every other ancestor for bathymetry or inside a downloaded region.
 */
export function listDrawableKeys({ index, regionBoxes }: CacheContent, key: TileKey): TileKey[] {
  const allowsAnyAncestor =
    key.layerId === "bathy" || regionBoxes.some((box) => isTileInBox(key, box));
  const minZoom = allowsAnyAncestor ? 0 : Math.max(key.z - 1, 0);
  const drawableKeys: TileKey[] = [];
  for (let zoom = key.z; zoom >= minZoom; zoom -= 1) {
    const candidateKey = getAncestorTile(key, zoom);
    if (index.findTile(formatTilePath(candidateKey))) drawableKeys.push(candidateKey);
  }
  return drawableKeys;
}

function getOverlapLength(start: number, end: number, otherStart: number, otherEnd: number) {
  return Math.max(Math.min(end, otherEnd) - Math.max(start, otherStart), 0);
}

/** Returns the area of the tile inside `box`, in square degrees. */
function getVisibleArea(key: TileKey, box: BoundingBox): number {
  const [tileWest, tileSouth, tileEast, tileNorth] = getTileBounds(key);
  const [west, south, , north] = box;
  const unwrappedEast = west + getLongitudeSpan(box);
  const width =
    getOverlapLength(west, unwrappedEast, tileWest, tileEast) +
    getOverlapLength(west, unwrappedEast, tileWest + 360, tileEast + 360);
  return width * getOverlapLength(south, north, tileSouth, tileNorth);
}

function measureCoverage(content: CacheContent, tileSet: TileSet, view: Viewport) {
  const drawnTiles = listViewKeys(tileSet, view).flatMap((key) => {
    const drawnKey = listDrawableKeys(content, key).at(0);
    return drawnKey ? [{ area: getVisibleArea(key, view.bounds), zoom: drawnKey.z }] : [];
  });
  return {
    date: tileSet.date,
    area: sumBy(drawnTiles, ({ area }) => area),
    weightedZoom: sumBy(drawnTiles, ({ area, zoom }) => area * zoom),
  };
}

/**
 * Returns the date whose cached tiles cover most of `view`. Ties go to the finer zoom, then to the
 * newer date. The result is null only when the layer has no cached tile anywhere.
 */
export function findBestCoveringDate(
  content: CacheContent,
  layer: Omit<TileSet, "date">,
  view: Viewport,
): DataDate | null {
  const coverages = content.index
    .listDates(layer.layerId)
    .map((date) => measureCoverage(content, { ...layer, date }, view));
  return orderBy(coverages, ["area", "weightedZoom", "date"], ["desc"]).at(0)?.date ?? null;
}
