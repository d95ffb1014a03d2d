import type { ValueRange } from "@core/colorRamps";

const OUTLIER_FRACTION = 0.02;

/** Returns the range of `values` without the outliers at either end, or null if all are NaN. */
export function getValueSpread(values: Float32Array): ValueRange | null {
  const sortedValues = values.filter((value) => !Number.isNaN(value)).sort();
  if (sortedValues.length === 0) return null;

  const outlierCount = Math.floor(sortedValues.length * OUTLIER_FRACTION);
  return {
    minimum: sortedValues[outlierCount],
    maximum: sortedValues[sortedValues.length - 1 - outlierCount],
  };
}
