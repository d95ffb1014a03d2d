import { NO_DATA_CODE } from "@core/valueEncoding";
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

/** The four cells that one cell of the parent covers, relative to the first. */
const CHILD_CELL_OFFSETS = [0, 1, TILE_SIZE, TILE_SIZE + 1];

/** V8 compiles Math.round to a branch, which is mispredicted on real data. */
function getRoundedMean(sum: number, count: number): number {
  return Math.floor(sum / count + 0.5);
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
      const firstChildIndex = 2 * (row * TILE_SIZE + column);
      let validCount = 0;
      let codeSum = 0;
      let ageDaysSum = 0;
      let isDilated = true;

      for (let offsetIndex = 0; offsetIndex < CHILD_CELL_OFFSETS.length; offsetIndex++) {
        const childIndex = firstChildIndex + CHILD_CELL_OFFSETS[offsetIndex];
        const code = readCellCode(childBand, childIndex);
        if (code === NO_DATA_CODE) continue;

        const cellFlags = child.flags[childIndex];
        validCount += 1;
        codeSum += code;
        ageDaysSum += getAgeDays(cellFlags);
        isDilated &&= isDilatedCell(cellFlags);
      }
      if (validCount === 0) continue;

      // A code is linear in its value, so the mean of the codes encodes the mean of the values.
      const parentIndex = quadrantOffset + row * TILE_SIZE + column;
      writeCellCode(parentBand, parentIndex, getRoundedMean(codeSum, validCount));
      parent.flags[parentIndex] = packCellFlags(getRoundedMean(ageDaysSum, validCount), isDilated);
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
