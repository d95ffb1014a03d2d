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

function sumWindowColumns(columnSums: Float64Array, firstColumn: number): number {
  let sum = 0;
  for (let offset = 0; offset < WINDOW_SIZE; offset++) sum += columnSums[firstColumn + offset];
  return sum;
}

/**
 * Calls `fillCell` for each empty cell of a square of `size` × `size` cells that has observed cells
 * in its window, with their mean. `paddedValues` holds the square with a margin of
 * `DILATION_RADIUS` cells.
 */
export function dilateValues(
  paddedValues: Float32Array,
  size: number,
  fillCell: (column: number, row: number, mean: number) => void,
): void {
  const paddedSize = size + 2 * DILATION_RADIUS;
  const totals = { sums: new Float64Array(paddedSize), counts: new Int32Array(paddedSize) };
  const { sums, counts } = totals;

  // The totals slide with the window, so a cell costs a few additions instead of 49.
  for (let row = 0; row < WINDOW_SIZE - 1; row++) addRowToTotals(totals, paddedValues, row, 1);

  for (let row = 0; row < size; row++) {
    addRowToTotals(totals, paddedValues, row + WINDOW_SIZE - 1, 1);

    let count = 0;
    for (let column = 0; column < WINDOW_SIZE - 1; column++) count += counts[column];

    const paddedRowOffset = (row + DILATION_RADIUS) * paddedSize + DILATION_RADIUS;
    for (let column = 0; column < size; column++) {
      count += counts[column + WINDOW_SIZE - 1];
      if (count > 0 && Number.isNaN(paddedValues[paddedRowOffset + column])) {
        fillCell(column, row, sumWindowColumns(sums, column) / count);
      }
      count -= counts[column];
    }

    addRowToTotals(totals, paddedValues, row, -1);
  }
}
