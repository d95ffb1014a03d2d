import { roundToInteger } from "@core/numbers";
import { TILE_SIZE } from "@core/valueGrid";
import {
  createValueTile,
  getAgeDays,
  isDilatedCell,
  packCellFlags,
  readCellCode,
  writeCellCode,
  type ValueTile,
} from "@core/valueTile";

const QUADRANT_SIZE = TILE_SIZE / 2;

/** The index of each quadrant's first cell, in the order of `listChildTiles`. */
const QUADRANT_OFFSETS = [
  0,
  QUADRANT_SIZE,
  QUADRANT_SIZE * TILE_SIZE,
  QUADRANT_SIZE * TILE_SIZE + QUADRANT_SIZE,
];

/** Combines the flags of the 2 × 2 cells from `firstIndex`. An empty cell's flags are 0. */
function combineFlags(flags: Uint8Array, firstIndex: number, validCount: number): number {
  const northWest = flags[firstIndex];
  const northEast = flags[firstIndex + 1];
  const southWest = flags[firstIndex + TILE_SIZE];
  const southEast = flags[firstIndex + TILE_SIZE + 1];
  if (northWest === northEast && northWest === southWest && northWest === southEast) {
    return northWest;
  }

  let ageDaysSum = 0;
  let dilatedCount = 0;
  for (const cellFlags of [northWest, northEast, southWest, southEast]) {
    ageDaysSum += getAgeDays(cellFlags);
    if (isDilatedCell(cellFlags)) dilatedCount += 1;
  }
  return packCellFlags(roundToInteger(ageDaysSum / validCount), dilatedCount === validCount);
}

function downsampleBand(
  parent: ValueTile,
  child: ValueTile,
  bandIndex: number,
  quadrantOffset: number,
): void {
  const parentBand = parent.bands[bandIndex];
  const childBand = child.bands[bandIndex];

  for (let row = 0; row < QUADRANT_SIZE; row++) {
    for (let column = 0; column < QUADRANT_SIZE; column++) {
      const firstIndex = 2 * (row * TILE_SIZE + column);
      const northWest = readCellCode(childBand, firstIndex);
      const northEast = readCellCode(childBand, firstIndex + 1);
      const southWest = readCellCode(childBand, firstIndex + TILE_SIZE);
      const southEast = readCellCode(childBand, firstIndex + TILE_SIZE + 1);

      // The code for no data is 0, so an empty cell adds nothing to the sum or to the count.
      const codeSum = northWest + northEast + southWest + southEast;
      if (codeSum === 0) continue;
      const validCount =
        Math.sign(northWest) + Math.sign(northEast) + Math.sign(southWest) + Math.sign(southEast);

      // A code is linear in its value, so the mean of the codes encodes the mean of the values.
      const parentIndex = quadrantOffset + row * TILE_SIZE + column;
      writeCellCode(parentBand, parentIndex, roundToInteger(codeSum / validCount));
      parent.flags[parentIndex] = combineFlags(child.flags, firstIndex, validCount);
    }
  }
}

/**
 * A cell takes the mean value and the mean age of the valid cells under it, and is dilated only if
 * they all are. `children` is in the order of `listChildTiles`. Null is a tile without data.
 */
export function buildParentTile(children: (ValueTile | null)[]): ValueTile | null {
  const firstChild = children.find((child) => child !== null);
  if (!firstChild) return null;

  const parent = createValueTile(firstChild.bands.length);
  children.forEach((child, quadrantIndex) => {
    child?.bands.forEach((_, bandIndex) =>
      downsampleBand(parent, child, bandIndex, QUADRANT_OFFSETS[quadrantIndex]),
    );
  });
  return parent;
}
