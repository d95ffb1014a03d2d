import { gzipSync } from "node:zlib";
import { getCellsPerDegree, LAND_MASK_ZOOM } from "@core/valueGrid";
import { isOnClipBoundary, loadLandPolygons, type LandPolygon, type Vertex } from "./landPolygons";

/** The polygons end near 85° S, and there is no open water south of this latitude. */
const SOUTHERN_FILL_LATITUDE = -84;

/** A polygon edge in fractional cells, with `topY <= bottomY`. */
interface Edge {
  topX: number;
  topY: number;
  bottomX: number;
  bottomY: number;
  isCoastline: boolean;
}

function createEdge(start: Vertex, end: Vertex, cellsPerDegree: number): Edge {
  const [top, bottom] = start[1] >= end[1] ? [start, end] : [end, start];
  return {
    topX: (top[0] + 180) * cellsPerDegree,
    topY: (90 - top[1]) * cellsPerDegree,
    bottomX: (bottom[0] + 180) * cellsPerDegree,
    bottomY: (90 - bottom[1]) * cellsPerDegree,
    isCoastline: !(isOnClipBoundary(start) && isOnClipBoundary(end)),
  };
}

function* iterateEdges(polygon: LandPolygon, cellsPerDegree: number): Generator<Edge> {
  for (const ring of polygon) {
    for (let index = 1; index < ring.length; index += 1) {
      yield createEdge(ring[index - 1], ring[index], cellsPerDegree);
    }
  }
}

function interpolateEdgeX({ topX, topY, bottomX, bottomY }: Edge, y: number): number {
  return topX + ((bottomX - topX) * (y - topY)) / (bottomY - topY);
}

/** Sets the cells whose centre is inside the polygon, by the even-odd rule. */
function fillInterior(rows: Uint8Array[], edges: Iterable<Edge>): void {
  const crossingsByRow = new Map<number, number[]>();
  for (const edge of edges) {
    for (let row = Math.ceil(edge.topY - 0.5); row + 0.5 < edge.bottomY; row += 1) {
      const crossings = crossingsByRow.get(row) ?? [];
      crossings.push(interpolateEdgeX(edge, row + 0.5));
      crossingsByRow.set(row, crossings);
    }
  }
  for (const [row, crossings] of crossingsByRow) {
    crossings.sort((left, right) => left - right);
    for (let index = 0; index < crossings.length; index += 2) {
      rows[row].fill(1, Math.round(crossings[index]), Math.round(crossings[index + 1]));
    }
  }
}

function clearCrossedCells(rows: Uint8Array[], edge: Edge): void {
  for (let row = Math.floor(edge.topY); row < edge.bottomY; row += 1) {
    const entryX = edge.topY >= row ? edge.topX : interpolateEdgeX(edge, row);
    const exitX = edge.bottomY <= row + 1 ? edge.bottomX : interpolateEdgeX(edge, row + 1);
    rows[row].fill(0, Math.floor(Math.min(entryX, exitX)), Math.ceil(Math.max(entryX, exitX)));
  }
}

/** Returns one byte per cell, row-major from 180° W, 90° N: 1 if the cell is wholly land. */
export function rasterizeLandMask(polygons: LandPolygon[], cellsPerDegree: number): Uint8Array {
  const columnCount = 360 * cellsPerDegree;
  const rowCount = 180 * cellsPerDegree;
  const mask = new Uint8Array(columnCount * rowCount);
  const rows = Array.from({ length: rowCount }, (_, row) =>
    mask.subarray(row * columnCount, (row + 1) * columnCount),
  );

  for (const polygon of polygons) fillInterior(rows, iterateEdges(polygon, cellsPerDegree));
  for (const polygon of polygons) {
    for (const edge of iterateEdges(polygon, cellsPerDegree)) {
      if (edge.isCoastline) clearCrossedCells(rows, edge);
    }
  }
  return mask.fill(1, Math.ceil((90 - SOUTHERN_FILL_LATITUDE) * cellsPerDegree) * columnCount);
}

export function buildLandMask(): Uint8Array {
  return gzipSync(rasterizeLandMask(loadLandPolygons(), getCellsPerDegree(LAND_MASK_ZOOM)));
}
