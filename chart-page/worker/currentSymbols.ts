import { getFlowDirectionDeg } from "@core/pointSampler";
import { range } from "es-toolkit";
import type { Feature } from "geojson";
import { createPointFeature } from "../geojson";
import type { ParticleMesh } from "../particles/particleMesh";
import { getSampleCoordinates, type SampleGrid } from "../sampleGrid";
import type { GridPoint } from "./contours";
import { interpolateVelocity, traceStreamline } from "./flowField";
import type { LandPredicate } from "./landPredicate";
import type { CellGrid } from "./resampling";

const STREAMLINE_SPACING_SAMPLES = 2;
const ARROW_SPACING_SAMPLES = 5;
const MIN_STREAMLINE_VERTEX_COUNT = 4;

function listLatticePoints({ columnCount, rowCount }: SampleGrid, spacing: number): GridPoint[] {
  return range(0, rowCount, spacing).flatMap((row) =>
    range(0, columnCount, spacing).map((column): GridPoint => [column, row]),
  );
}

/**
 * Returns three pseudo-random fractions that depend only on the point's position in the world, so
 * the particles keep their paths when the view moves.
 */
function hashPoint({ firstX, firstY, spacing }: SampleGrid, [column, row]: GridPoint): number[] {
  const worldColumn = Math.floor(firstX / spacing) + column;
  const worldRow = Math.floor(firstY / spacing) + row;
  // The sine hash that is common in shaders. Its constants are arbitrary.
  return [1, 2, 3].map(
    (seed) => Math.abs(Math.sin(worldColumn * 12.9898 + worldRow * 78.233 + seed) * 43758.5453) % 1,
  );
}

/** `phase`, from 0 to 1, staggers the particles' start times. */
function buildStripVertices(points: GridPoint[], phase: number): number[] {
  const lastIndex = points.length - 1;
  const vertices = points.flatMap((point, index) => {
    const [previousColumn, previousRow] = points[Math.max(index - 1, 0)];
    const [nextColumn, nextRow] = points[Math.min(index + 1, lastIndex)];
    const angle = Math.atan2(nextRow - previousRow, nextColumn - previousColumn);
    return [-1, 1].map((side) => [
      ...point,
      -Math.sin(angle),
      Math.cos(angle),
      side,
      index / lastIndex,
      phase,
    ]);
  });
  // A repeated vertex at each end joins the strip to its neighbours by triangles without area.
  return [vertices[0], ...vertices, vertices[vertices.length - 1]].flat();
}

export function buildParticleMesh(cells: CellGrid, grid: SampleGrid): ParticleMesh {
  const vertices = listLatticePoints(grid, STREAMLINE_SPACING_SAMPLES).flatMap(([column, row]) => {
    const [columnJitter, rowJitter, phase] = hashPoint(grid, [column, row]);
    const points = traceStreamline(cells, [
      column + columnJitter * STREAMLINE_SPACING_SAMPLES,
      row + rowJitter * STREAMLINE_SPACING_SAMPLES,
    ]);
    return points.length < MIN_STREAMLINE_VERTEX_COUNT ? [] : buildStripVertices(points, phase);
  });
  return { grid, vertices: new Float32Array(vertices) };
}

export function buildArrowFeatures(
  cells: CellGrid,
  grid: SampleGrid,
  isLand: LandPredicate,
): Feature[] {
  return listLatticePoints(grid, ARROW_SPACING_SAMPLES).flatMap((point) => {
    const velocity = interpolateVelocity(cells, point);
    const coordinates = getSampleCoordinates(grid, ...point);
    if (!velocity || isLand(coordinates)) return [];
    return createPointFeature(coordinates, {
      directionDeg: getFlowDirectionDeg(velocity),
      speedMs: Math.hypot(...velocity),
    });
  });
}
