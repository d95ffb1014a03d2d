import { clampToRange } from "@core/numbers";

/** Row-major planes of equal size. A cell without data is NaN in the first plane. */
export interface CellGrid {
  columnCount: number;
  rowCount: number;
  planes: Float32Array[];
}

export interface SampledField extends CellGrid {
  /** The fraction of each sample's kernel weight that fell on cells with data, from 0 to 1. */
  validity: Float32Array;
}

/** Where to sample along one axis, in cells from the grid's edge: 0.5 is the first centre. */
export type SampleOffsets = number[];

/** `tapCount` cell indices and weights per sample. */
interface AxisFilter {
  sampleCount: number;
  tapCount: number;
  cellIndices: Int32Array;
  weights: Float32Array;
}

const SPLINE_TAP_COUNT = 4;

/** The cubic B-spline never overshoots, and its slope is continuous, so contours have no kinks. */
function getSplineWeight(distance: number): number {
  if (distance < 1) return 2 / 3 + distance * distance * (distance / 2 - 1);
  const remainder = Math.max(2 - distance, 0);
  return (remainder * remainder * remainder) / 6;
}

function createAxisFilter(
  offsets: SampleOffsets,
  cellCount: number,
  kernelScale: number,
): AxisFilter {
  const tapCount = SPLINE_TAP_COUNT * kernelScale;
  const cellIndices = new Int32Array(offsets.length * tapCount);
  const weights = new Float32Array(offsets.length * tapCount);
  offsets.forEach((offset, sampleIndex) => {
    const firstCellIndex = Math.round(offset) - tapCount / 2;
    for (let tap = 0; tap < tapCount; tap += 1) {
      const cellIndex = firstCellIndex + tap;
      const distance = Math.abs(cellIndex + 0.5 - offset) / kernelScale;
      cellIndices[sampleIndex * tapCount + tap] = clampToRange(cellIndex, 0, cellCount - 1);
      weights[sampleIndex * tapCount + tap] = getSplineWeight(distance) / kernelScale;
    }
  });
  return { sampleCount: offsets.length, tapCount, cellIndices, weights };
}

/** The result is transposed, so a second call filters the other axis and restores the order. */
function filterRows(plane: Float32Array, rowLength: number, filter: AxisFilter): Float32Array {
  const { sampleCount, tapCount, cellIndices, weights } = filter;
  const rowCount = plane.length / rowLength;
  const result = new Float32Array(sampleCount * rowCount);
  // This is the page's hottest loop. Taking four taps at a time keeps their weights in registers.
  for (let tap = 0; tap < weights.length; tap += SPLINE_TAP_COUNT) {
    const cell0 = cellIndices[tap];
    const cell1 = cellIndices[tap + 1];
    const cell2 = cellIndices[tap + 2];
    const cell3 = cellIndices[tap + 3];
    const weight0 = weights[tap];
    const weight1 = weights[tap + 1];
    const weight2 = weights[tap + 2];
    const weight3 = weights[tap + 3];
    const resultStart = Math.floor(tap / tapCount) * rowCount;
    for (let row = 0, rowStart = 0; row < rowCount; row += 1, rowStart += rowLength) {
      result[resultStart + row] +=
        plane[rowStart + cell0] * weight0 +
        plane[rowStart + cell1] * weight1 +
        plane[rowStart + cell2] * weight2 +
        plane[rowStart + cell3] * weight3;
    }
  }
  return result;
}

/** Most validity and age planes are uniform, and need no filtering. */
function isUniform(plane: Float32Array): boolean {
  for (let index = 1; index < plane.length; index += 1) {
    if (plane[index] !== plane[0]) return false;
  }
  return true;
}

function createValidityMask(plane: Float32Array): Float32Array {
  const mask = new Float32Array(plane.length);
  for (let index = 0; index < mask.length; index += 1) {
    mask[index] = Number.isNaN(plane[index]) ? 0 : 1;
  }
  return mask;
}

function applyMask(plane: Float32Array, mask: Float32Array): Float32Array {
  const result = new Float32Array(plane.length);
  for (let index = 0; index < mask.length; index += 1) {
    result[index] = mask[index] === 0 ? 0 : plane[index];
  }
  return result;
}

/**
 * Averages only over cells with data, so a gap does not pull its surroundings toward zero. A sample
 * with no data in reach is NaN. `kernelScale` is a whole number that widens the kernel.
 */
export function resampleGrid(
  cells: CellGrid,
  columnOffsets: SampleOffsets,
  rowOffsets: SampleOffsets,
  kernelScale = 1,
): SampledField {
  const columnFilter = createAxisFilter(columnOffsets, cells.columnCount, kernelScale);
  const rowFilter = createAxisFilter(rowOffsets, cells.rowCount, kernelScale);
  const filterPlane = (plane: Float32Array) =>
    isUniform(plane)
      ? new Float32Array(columnOffsets.length * rowOffsets.length).fill(plane[0])
      : filterRows(filterRows(plane, cells.columnCount, columnFilter), cells.rowCount, rowFilter);

  const mask = createValidityMask(cells.planes[0]);
  const validity = filterPlane(mask);
  const planes = cells.planes.map((plane) => {
    const sums = filterPlane(applyMask(plane, mask));
    for (let index = 0; index < sums.length; index += 1) sums[index] /= validity[index];
    return sums;
  });
  return { columnCount: columnOffsets.length, rowCount: rowOffsets.length, planes, validity };
}

export function blurGrid(cells: CellGrid, kernelScale: number): SampledField {
  const listCenters = (cellCount: number) =>
    Array.from({ length: cellCount }, (_, index) => index + 0.5);
  return resampleGrid(
    cells,
    listCenters(cells.columnCount),
    listCenters(cells.rowCount),
    kernelScale,
  );
}

/** Sets the samples whose validity is below `minValidity` to NaN. */
export function discardSparseSamples(field: SampledField, minValidity: number): CellGrid {
  const { columnCount, rowCount, validity } = field;
  const planes = field.planes.map((plane) =>
    plane.map((value, index) => (validity[index] < minValidity ? NaN : value)),
  );
  return { columnCount, rowCount, planes };
}
