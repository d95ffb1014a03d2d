import { clampToRange, wrapToModulus } from "@core/numbers";
import { getSampleDegrees, type GridAxis } from "@server/sources/sourceGrid";

/** In source samples. Providers store their axes as float32, so equal grids differ slightly. */
const ALIGNMENT_TOLERANCE = 0.01;

export const OUTSIDE_SOURCE = -1;

/** For each target sample, the two source samples around it. */
export interface AxisMapping {
  /** `OUTSIDE_SOURCE` for a sample more than half a step beyond either end of the source. */
  lowerIndices: Int32Array;
  upperIndices: Int32Array;
  upperWeights: Float64Array;
  /** True when every target sample coincides with a source sample. */
  isAligned: boolean;
}

/** `positions` are fractional indices into a source axis of `sampleCount` samples. */
function mapPositions(positions: number[], sampleCount: number, isPeriodic: boolean): AxisMapping {
  const lowerIndices = new Int32Array(positions.length).fill(OUTSIDE_SOURCE);
  const upperIndices = new Int32Array(positions.length);
  const upperWeights = new Float64Array(positions.length);
  const normalizeIndex = (index: number) =>
    isPeriodic ? wrapToModulus(index, sampleCount) : clampToRange(index, 0, sampleCount - 1);

  positions.forEach((position, targetIndex) => {
    if (!isPeriodic && (position < -0.5 || position > sampleCount - 0.5)) return;

    const nearestIndex = Math.round(position);
    const isOnSample = Math.abs(position - nearestIndex) <= ALIGNMENT_TOLERANCE;
    const snappedPosition = isOnSample ? nearestIndex : position;
    lowerIndices[targetIndex] = normalizeIndex(Math.floor(snappedPosition));
    upperIndices[targetIndex] = normalizeIndex(Math.ceil(snappedPosition));
    upperWeights[targetIndex] = snappedPosition - Math.floor(snappedPosition);
  });

  const isAligned = upperWeights.every((weight) => weight === 0);
  return { lowerIndices, upperIndices, upperWeights, isAligned };
}

function listSourcePositions(target: GridAxis, source: GridAxis): number[] {
  return Array.from(
    { length: target.sampleCount },
    (_, index) => (getSampleDegrees(target, index) - source.firstDegrees) / source.stepDegrees,
  );
}

export function mapLatitudeAxis(target: GridAxis, source: GridAxis): AxisMapping {
  return mapPositions(listSourcePositions(target, source), source.sampleCount, false);
}

/** Longitudes that differ by 360° are the same, so either axis may start anywhere. */
export function mapLongitudeAxis(target: GridAxis, source: GridAxis): AxisMapping {
  const samplesPerPeriod = 360 / source.stepDegrees;
  const positions = listSourcePositions(target, source).map(
    (position) => wrapToModulus(position + 0.5, samplesPerPeriod) - 0.5,
  );
  const isPeriodic = source.sampleCount === Math.round(samplesPerPeriod);
  return mapPositions(positions, source.sampleCount, isPeriodic);
}
