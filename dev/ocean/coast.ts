import { getCellsPerDegree, LAND_MASK_ZOOM } from "@core/valueGrid";
import type { LandMask } from "@server/pipeline/landMask";
import { createRaster, FINE_NODES_PER_DEGREE, type Raster } from "./raster";

const CELLS_PER_DEGREE = getCellsPerDegree(LAND_MASK_ZOOM);
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const ROW_COUNT = 180 * CELLS_PER_DEGREE;
const NEIGHBOR_OFFSETS = [-COLUMN_COUNT, -1, 1, COLUMN_COUNT];

/**
 * Returns the cells for which a satellite never has a reading: land and the water beside it. A
 * narrow inlet is left out, because dilation would not reach it and the chart would have a gap.
 */
export function buildShoreMask(landMask: LandMask): LandMask {
  const shoreIndices: number[] = [];
  for (let index = COLUMN_COUNT; index < landMask.length - COLUMN_COUNT; index += 1) {
    const isBesideLand =
      landMask[index - COLUMN_COUNT] |
      landMask[index - 1] |
      landMask[index + 1] |
      landMask[index + COLUMN_COUNT];
    if (isBesideLand && !landMask[index]) shoreIndices.push(index);
  }

  const shoreMask = landMask.slice();
  for (const index of shoreIndices) shoreMask[index] = 1;
  const inletIndices = shoreIndices.filter((index) =>
    NEIGHBOR_OFFSETS.every((offset) => shoreMask[index + offset]),
  );
  for (const index of inletIndices) shoreMask[index] = 0;
  return shoreMask;
}

/** Returns the fraction of land among the four cells that meet at each node. */
export function buildLandFraction(landMask: LandMask): Raster {
  const raster = createRaster(FINE_NODES_PER_DEGREE);
  const cellsPerNode = CELLS_PER_DEGREE / FINE_NODES_PER_DEGREE;
  for (let row = 0; row < raster.rowCount; row += 1) {
    const northOffset = Math.max(row * cellsPerNode - 1, 0) * COLUMN_COUNT;
    const southOffset = Math.min(row * cellsPerNode, ROW_COUNT - 1) * COLUMN_COUNT;
    for (let column = 0; column < raster.columnCount; column += 1) {
      const east = (column * cellsPerNode) % COLUMN_COUNT;
      const west = (east || COLUMN_COUNT) - 1;
      const northCount = landMask[northOffset + west] + landMask[northOffset + east];
      const southCount = landMask[southOffset + west] + landMask[southOffset + east];
      raster.values[row * raster.columnCount + column] = (northCount + southCount) / 4;
    }
  }
  return raster;
}
