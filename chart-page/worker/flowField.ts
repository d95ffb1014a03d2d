import type { GridPoint } from "./contours";
import type { CellGrid } from "./resampling";

type Velocity = [eastwardMs: number, northwardMs: number];

/** Slower water has no meaningful direction at the encoding's step of 0.01 m/s. */
const MIN_SPEED_MS = 0.02;
const STREAMLINE_STEP_COUNT = 8;
const STEP_SAMPLES_AT_UNIT_SPEED = 2;

/**
 * Interpolates the components, because directions do not average across north. Returns null in
 * still water, without data and outside the grid.
 */
export function interpolateVelocity(
  { columnCount, rowCount, planes }: CellGrid,
  [column, row]: GridPoint,
): Velocity | null {
  if (column < 0 || row < 0 || column > columnCount - 1 || row > rowCount - 1) return null;

  const interpolatePlane = (plane: Float32Array) => {
    const interpolateRow = (rowIndex: number) =>
      plane[rowIndex * columnCount + Math.floor(column)] * (1 - (column % 1)) +
      plane[rowIndex * columnCount + Math.ceil(column)] * (column % 1);
    return (
      interpolateRow(Math.floor(row)) * (1 - (row % 1)) + interpolateRow(Math.ceil(row)) * (row % 1)
    );
  };
  const velocity: Velocity = [interpolatePlane(planes[0]), interpolatePlane(planes[1])];
  return Math.hypot(...velocity) >= MIN_SPEED_MS ? velocity : null;
}

/** The length grows with the square root of the speed, so that slow water stays visible. */
export function traceStreamline(cells: CellGrid, start: GridPoint): GridPoint[] {
  const points = [start];
  for (let step = 0; step < STREAMLINE_STEP_COUNT; step += 1) {
    const velocity = interpolateVelocity(cells, points[step]);
    if (!velocity) break;

    const [column, row] = points[step];
    const scale = STEP_SAMPLES_AT_UNIT_SPEED / Math.sqrt(Math.hypot(...velocity));
    points.push([column + velocity[0] * scale, row - velocity[1] * scale]);
  }
  return points;
}
