import type { GridAxes, SourceGrid } from "@server/sources/sourceGrid";
import { mapLatitudeAxis, mapLongitudeAxis, OUTSIDE_SOURCE, type AxisMapping } from "./axisMapping";

function getRow(band: Float32Array, rowIndex: number, columnCount: number): Float32Array {
  return band.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount);
}

function copyRow(target: Float32Array, source: Float32Array, { lowerIndices }: AxisMapping): void {
  for (let column = 0; column < target.length; column++) {
    if (Number.isNaN(target[column]) && lowerIndices[column] !== OUTSIDE_SOURCE) {
      target[column] = source[lowerIndices[column]];
    }
  }
}

function getValidWeight(value: number, weight: number): number {
  return Number.isNaN(value) ? 0 : weight;
}

function getWeightedValue(value: number, weight: number): number {
  return Number.isNaN(value) ? 0 : value * weight;
}

function interpolateRow(
  target: Float32Array,
  lowerRow: Float32Array,
  upperRow: Float32Array,
  upperRowWeight: number,
  { lowerIndices, upperIndices, upperWeights }: AxisMapping,
): void {
  for (let column = 0; column < target.length; column++) {
    if (!Number.isNaN(target[column]) || lowerIndices[column] === OUTSIDE_SOURCE) continue;

    const lowerLeft = lowerRow[lowerIndices[column]];
    const lowerRight = lowerRow[upperIndices[column]];
    const upperLeft = upperRow[lowerIndices[column]];
    const upperRight = upperRow[upperIndices[column]];

    const rightWeight = upperWeights[column];
    const lowerLeftWeight = (1 - upperRowWeight) * (1 - rightWeight);
    const lowerRightWeight = (1 - upperRowWeight) * rightWeight;
    const upperLeftWeight = upperRowWeight * (1 - rightWeight);
    const upperRightWeight = upperRowWeight * rightWeight;

    const validWeight =
      getValidWeight(lowerLeft, lowerLeftWeight) +
      getValidWeight(lowerRight, lowerRightWeight) +
      getValidWeight(upperLeft, upperLeftWeight) +
      getValidWeight(upperRight, upperRightWeight);
    if (validWeight === 0) continue;

    const weightedSum =
      getWeightedValue(lowerLeft, lowerLeftWeight) +
      getWeightedValue(lowerRight, lowerRightWeight) +
      getWeightedValue(upperLeft, upperLeftWeight) +
      getWeightedValue(upperRight, upperRightWeight);
    target[column] = weightedSum / validWeight;
  }
}

function mergeGrid(target: SourceGrid, source: SourceGrid, isTargetEmpty: boolean): void {
  const rows = mapLatitudeAxis(target.latitude, source.latitude);
  const columns = mapLongitudeAxis(target.longitude, source.longitude);
  const [firstColumn] = columns.lowerIndices;
  const isContiguous = columns.lowerIndices.every(
    (column, offset) => column !== OUTSIDE_SOURCE && column === firstColumn + offset,
  );

  target.bands.forEach((targetBand, bandIndex) => {
    const getSourceRow = (rowIndex: number) =>
      getRow(source.bands[bandIndex], rowIndex, source.longitude.sampleCount);

    for (let row = 0; row < target.latitude.sampleCount; row++) {
      if (rows.lowerIndices[row] === OUTSIDE_SOURCE) continue;

      const targetRow = getRow(targetBand, row, target.longitude.sampleCount);
      const lowerRow = getSourceRow(rows.lowerIndices[row]);
      if (!rows.isAligned || !columns.isAligned) {
        const upperRow = getSourceRow(rows.upperIndices[row]);
        interpolateRow(targetRow, lowerRow, upperRow, rows.upperWeights[row], columns);
      } else if (isTargetEmpty && isContiguous) {
        targetRow.set(lowerRow.subarray(firstColumn, firstColumn + targetRow.length));
      } else {
        copyRow(targetRow, lowerRow, columns);
      }
    }
  });
}

/**
 * Returns a grid on `axes` in which each cell has the first valid value of `sources`. A source is
 * copied when its samples coincide with the cells, and otherwise interpolated bilinearly over its
 * valid samples.
 */
export function mergeGrids(sources: SourceGrid[], axes: GridAxes): SourceGrid {
  const cellCount = axes.latitude.sampleCount * axes.longitude.sampleCount;
  const bands = sources[0].bands.map(() => new Float32Array(cellCount).fill(NaN));
  const target = { ...axes, bands };
  sources.forEach((source, sourceIndex) => mergeGrid(target, source, sourceIndex === 0));
  return target;
}
