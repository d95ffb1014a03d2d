import { getLongitudeSpan, type BoundingBox } from "@core/geography";
import {
  projectLatitude,
  projectLongitude,
  unprojectLatitude,
  unprojectLongitude,
} from "@core/mercatorGrid";
import type { TileCoordinates, TileRange } from "@core/tileCoordinates";

/** The side of a raster tile on screen at a whole zoom. One is as wide as a value tile. */
export const RASTER_TILE_SIZE_PX = 256;

/** A raster tile is one zoom level deeper than the chart, whose zoom counts 512 px tiles. */
export const RASTER_ZOOM_OFFSET = 1;

/** Evenly spaced points in Web Mercator world coordinates. `x` exceeds 1 east of 180°. */
export interface SampleGrid {
  firstX: number;
  firstY: number;
  spacing: number;
  columnCount: number;
  rowCount: number;
}

/** Longitude, then latitude, as in GeoJSON. */
export type Coordinates = [lon: number, lat: number];

/** Divides each Web Mercator tile of `range` into square pixels and samples their centres. */
export function createRangeGrid(
  range: Omit<TileRange, "gridColumnCount">,
  samplesPerTile: number,
): SampleGrid {
  const tileSpan = 1 / 2 ** range.z;
  const spacing = tileSpan / samplesPerTile;
  return {
    firstX: range.firstX * tileSpan + spacing / 2,
    firstY: range.firstY * tileSpan + spacing / 2,
    spacing,
    columnCount: range.columnCount * samplesPerTile,
    rowCount: range.rowCount * samplesPerTile,
  };
}

export function createPixelGrid({ z, x, y }: TileCoordinates, sizePx: number): SampleGrid {
  return createRangeGrid({ z, firstX: x, firstY: y, columnCount: 1, rowCount: 1 }, sizePx);
}

export function addGridBorder(grid: SampleGrid, sampleCount: number): SampleGrid {
  return {
    firstX: grid.firstX - sampleCount * grid.spacing,
    firstY: grid.firstY - sampleCount * grid.spacing,
    spacing: grid.spacing,
    columnCount: grid.columnCount + 2 * sampleCount,
    rowCount: grid.rowCount + 2 * sampleCount,
  };
}

/** The longer side of `box` gets `maxSampleCount` samples. */
export function createBoxGrid(box: BoundingBox, maxSampleCount: number): SampleGrid {
  const [west, south, , north] = box;
  const width = getLongitudeSpan(box) / 360;
  const height = projectLatitude(south) - projectLatitude(north);
  const spacing = Math.max(width, height) / maxSampleCount;
  return {
    firstX: projectLongitude(west) + spacing / 2,
    firstY: projectLatitude(north) + spacing / 2,
    spacing,
    columnCount: Math.max(Math.floor(width / spacing), 1),
    rowCount: Math.max(Math.floor(height / spacing), 1),
  };
}

/** `column` and `row` may be fractional. The longitude is not wrapped. */
export function getSampleCoordinates(grid: SampleGrid, column: number, row: number): Coordinates {
  return [
    unprojectLongitude(grid.firstX + column * grid.spacing),
    unprojectLatitude(grid.firstY + row * grid.spacing),
  ];
}
