import { clampToRange } from "@core/numbers";

/** Row-major planes of equal size. A cell without data is NaN in the first plane. */
export interface CellGrid {
  columnCount: number;
  rowCount: number;
  planes: Float32Array[];
}

export interface SampledField extends CellGrid {
  /** The share of each sample's kernel weight that fell on cells with data, from 0 to 1. */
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
  if (distance < 1) return 2 / 3 - distance ** 2 + distance ** 3 / 2;
  return distance < 2 ? (2 - distance) ** 3 / 6 : 0;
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
  for (let row = 0; row < rowCount; row += 1) {
    const rowStart = row * rowLength;
    for (let sample = 0; sample < sampleCount; sample += 1) {
      let sum = 0;
      for (let tap = sample * tapCount; tap < (sample + 1) * tapCount; tap += 1) {
        sum += plane[rowStart + cellIndices[tap]] * weights[tap];
      }
      result[sample * rowCount + row] = sum;
    }
  }
  return result;
}

function createValidityMask(plane: Float32Array): Float32Array {
  const mask = new Float32Array(plane.length);
  for (let index = 0; index < mask.length; index += 1)
    mask[index] = Number.isNaN(plane[index]) ? 0 : 1;
  return mask;
}

function applyMask(plane: Float32Array, mask: Float32Array): Float32Array {
  const result = new Float32Array(plane.length);
  for (let index = 0; index < mask.length; index += 1)
    result[index] = mask[index] === 0 ? 0 : plane[index];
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
    filterRows(filterRows(plane, cells.columnCount, columnFilter), cells.rowCount, rowFilter);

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
