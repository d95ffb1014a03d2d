import type { ValueRange } from "@core/colorRamps";

/** A narrower ramp would turn measurement noise into strong colours. */
const MIN_SPAN_C = 2;
const MAX_OVERFLOW_FRACTION = 0.1;
const MIN_USED_FRACTION = 0.6;

function getSpan({ minimum, maximum }: ValueRange): number {
  return maximum - minimum;
}

function roundOutward(spread: ValueRange): ValueRange {
  const range = { minimum: Math.floor(spread.minimum), maximum: Math.ceil(spread.maximum) };
  if (getSpan(range) >= MIN_SPAN_C) return range;

  const middle = Math.round((spread.minimum + spread.maximum) / 2);
  return { minimum: middle - MIN_SPAN_C / 2, maximum: middle + MIN_SPAN_C / 2 };
}

/**
 * Returns a range of whole degrees around `spread`. It returns `currentRange` while that still suits
 * the view, so a small pan or the next day does not recolour the chart.
 */
export function fitTemperatureRange(
  spread: ValueRange,
  currentRange: ValueRange | null,
): ValueRange {
  const fittedRange = roundOutward(spread);
  if (!currentRange) return fittedRange;

  const overflow = Math.max(
    currentRange.minimum - spread.minimum,
    spread.maximum - currentRange.maximum,
  );
  const isSuitable =
    overflow <= MAX_OVERFLOW_FRACTION * getSpan(currentRange) &&
    getSpan(fittedRange) >= MIN_USED_FRACTION * getSpan(currentRange);
  return isSuitable ? currentRange : fittedRange;
}
