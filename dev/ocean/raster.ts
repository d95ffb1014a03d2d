import type { RgbColor } from "@core/colorRamps";
import { clampToRange } from "@core/numbers";

/**
 * A global field, row-major from 180° W, 90° N. Its nodes include both poles and both sides of the
 * antimeridian, so interpolation needs no special case there.
 */
export interface Raster {
  nodesPerDegree: number;
  columnCount: number;
  rowCount: number;
  values: Float32Array;
}

/** A value for any position. Longitudes outside ±180° wrap around. */
export type Field = (lat: number, lon: number) => number;
export type ColorField = (lat: number, lon: number) => RgbColor;

/** Resolves eddies and weather systems. */
export const COARSE_NODES_PER_DEGREE = 3;

/** The resolution of ETOPO5. Resolves shelves and straits. */
export const FINE_NODES_PER_DEGREE = 12;

export function createRaster(nodesPerDegree: number): Raster {
  const columnCount = 360 * nodesPerDegree + 1;
  const rowCount = 180 * nodesPerDegree + 1;
  return {
    nodesPerDegree,
    columnCount,
    rowCount,
    values: new Float32Array(columnCount * rowCount),
  };
}

export function rasterizeField(
  nodesPerDegree: number,
  getValue: (lat: number, lon: number, nodeIndex: number) => number,
): Raster {
  const raster = createRaster(nodesPerDegree);
  const { columnCount, rowCount, values } = raster;
  for (let row = 0; row < rowCount; row += 1) {
    const lat = 90 - row / nodesPerDegree;
    for (let column = 0; column < columnCount; column += 1) {
      const nodeIndex = row * columnCount + column;
      values[nodeIndex] = getValue(lat, column / nodesPerDegree - 180, nodeIndex);
    }
  }
  return raster;
}

/** Interpolates bilinearly at `x` and `y` in [0, 1], measured from the north-west corner. */
export function interpolateRaster(raster: Raster, x: number, y: number): number {
  const { columnCount, rowCount, values } = raster;
  const column = x * (columnCount - 1);
  const row = y * (rowCount - 1);
  const westColumn = Math.min(column | 0, columnCount - 2);
  const northRow = Math.min(row | 0, rowCount - 2);
  const eastWeight = column - westColumn;
  const northIndex = northRow * columnCount + westColumn;
  const southIndex = northIndex + columnCount;
  const north = values[northIndex] + (values[northIndex + 1] - values[northIndex]) * eastWeight;
  const south = values[southIndex] + (values[southIndex + 1] - values[southIndex]) * eastWeight;
  return north + (south - north) * (row - northRow);
}

export function getFractionalPart(value: number): number {
  return value - Math.floor(value);
}

export function sampleRaster(raster: Raster, lat: number, lon: number): number {
  const y = lat >= 90 ? 0 : lat <= -90 ? 1 : (90 - lat) * (1 / 180);
  return interpolateRaster(raster, getFractionalPart((lon + 180) * (1 / 360)), y);
}

/** Averages the square of `2 * radius + 1` nodes a side around each node. */
export function blurRaster(raster: Raster, radius: number): Raster {
  const { nodesPerDegree, columnCount, rowCount, values } = raster;
  const blurred = createRaster(nodesPerDegree);
  const period = columnCount - 1;
  const sideLength = 2 * radius + 1;
  // Index `radius` is the first column. The margins repeat the opposite side of the antimeridian.
  const columnSums = new Float64Array(columnCount + 2 * radius);
  for (let row = 0; row < rowCount; row += 1) {
    columnSums.fill(0);
    for (let sourceRow = row - radius; sourceRow <= row + radius; sourceRow += 1) {
      const rowOffset = clampToRange(sourceRow, 0, rowCount - 1) * columnCount;
      for (let column = 0; column < period; column += 1) {
        columnSums[radius + column] += values[rowOffset + column];
      }
    }
    columnSums.copyWithin(0, period, period + radius).copyWithin(period + radius, radius);
    for (let column = 0; column < columnCount; column += 1) {
      let sum = 0;
      for (let offset = 0; offset < sideLength; offset += 1) sum += columnSums[column + offset];
      blurred.values[row * columnCount + column] = sum / (sideLength * sideLength);
    }
  }
  return blurred;
}
