/** In cells. The window around a cell is 7 × 7. */
export const DILATION_RADIUS = 3;
const WINDOW_SIZE = 2 * DILATION_RADIUS + 1;

/** The sum and the count of the observed cells in each column of the rows under the window. */
interface ColumnTotals {
  sums: Float64Array;
  counts: Int32Array;
}

function addRowToTotals(
  { sums, counts }: ColumnTotals,
  paddedValues: Float32Array,
  row: number,
  sign: 1 | -1,
): void {
  const rowOffset = row * sums.length;
  for (let column = 0; column < sums.length; column++) {
    const value = paddedValues[rowOffset + column];
    if (Number.isNaN(value)) continue;
    sums[column] += sign * value;
    counts[column] += sign;
  }
}

/**
 * Returns, for each empty water cell of a square of `size` × `size` cells, the mean of the observed
 * cells in its window. Every other cell is NaN. `paddedValues` holds the square with a margin of
 * `DILATION_RADIUS` cells.
 */
export function dilateValues(
  paddedValues: Float32Array,
  size: number,
  isLand: (column: number, row: number) => boolean,
): Float32Array {
  const paddedSize = size + 2 * DILATION_RADIUS;
  const dilatedValues = new Float32Array(size * size).fill(NaN);
  const totals = { sums: new Float64Array(paddedSize), counts: new Int32Array(paddedSize) };
  const { sums, counts } = totals;

  // The totals slide with the window, so a cell costs a few additions instead of 49.
  for (let row = 0; row < WINDOW_SIZE - 1; row++) addRowToTotals(totals, paddedValues, row, 1);

  for (let row = 0; row < size; row++) {
    addRowToTotals(totals, paddedValues, row + WINDOW_SIZE - 1, 1);

    let sum = 0;
    let count = 0;
    for (let column = 0; column < WINDOW_SIZE - 1; column++) {
      sum += sums[column];
      count += counts[column];
    }

    const paddedRowOffset = (row + DILATION_RADIUS) * paddedSize + DILATION_RADIUS;
    for (let column = 0; column < size; column++) {
      sum += sums[column + WINDOW_SIZE - 1];
      count += counts[column + WINDOW_SIZE - 1];
      const isFillable = count > 0 && Number.isNaN(paddedValues[paddedRowOffset + column]);
      if (isFillable && !isLand(column, row)) dilatedValues[row * size + column] = sum / count;
      sum -= sums[column];
      count -= counts[column];
    }

    addRowToTotals(totals, paddedValues, row, -1);
  }
  return dilatedValues;
}
