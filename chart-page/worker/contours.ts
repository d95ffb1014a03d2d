import { chunk } from "es-toolkit";
import maplibreContour from "maplibre-contour";
import simplify from "simplify-js";
import type { CellGrid } from "./resampling";

/** A fractional position in a sample grid. */
export type GridPoint = [column: number, row: number];

/** `generateIsolines` traces every multiple of its interval. With this one, only 0 is in range. */
const SINGLE_LEVEL_INTERVAL = 1e6;

/** `generateIsolines` rounds its coordinates to whole units. */
const UNITS_PER_SAMPLE = 256;

/** Under half a pixel on screen. */
const SIMPLIFICATION_TOLERANCE_SAMPLES = 0.1;

/** Lines end at samples without data, so a cloud gap gets no outline. */
export function traceContourLines(
  { columnCount, rowCount, planes }: CellGrid,
  level: number,
): GridPoint[][] {
  const heights = new maplibreContour.HeightTile(
    columnCount,
    rowCount,
    (column, row) => planes[0][row * columnCount + column] - level,
  );
  const extent = (columnCount - 1) * UNITS_PER_SAMPLE;
  return Object.values(maplibreContour.generateIsolines(SINGLE_LEVEL_INTERVAL, heights, extent, 0))
    .flat()
    .map((line) => chunk(line, 2).map(([x, y]) => [x / UNITS_PER_SAMPLE, y / UNITS_PER_SAMPLE]));
}

/** MapLibre copies every vertex on the main thread, so only those that shape the line are kept. */
export function simplifyLine(line: GridPoint[]): GridPoint[] {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, SIMPLIFICATION_TOLERANCE_SAMPLES, true).map(({ x, y }) => [x, y]);
}

/**
 * Divides the grid into squares of `squareSize` samples and returns the vertex nearest to the centre
 * of each. A label therefore stays where it is when the grid moves by whole squares.
 */
export function selectLabelPoints(lines: GridPoint[][], squareSize: number): GridPoint[] {
  const getCenterDistance = ([column, row]: GridPoint) =>
    Math.hypot((column % squareSize) - squareSize / 2, (row % squareSize) - squareSize / 2);

  const pointsBySquare = new Map<string, GridPoint>();
  for (const point of lines.flat()) {
    const squareKey = point.map((offset) => Math.floor(offset / squareSize)).join();
    const nearestPoint = pointsBySquare.get(squareKey);
    if (!nearestPoint || getCenterDistance(point) < getCenterDistance(nearestPoint)) {
      pointsBySquare.set(squareKey, point);
    }
  }
  return [...pointsBySquare.values()];
}
