import { wrapToModulus } from "@core/numbers";
import { getCoveringRange, listTilesInRange, type TileCoordinates } from "@core/tileCoordinates";
import { getCellsPerDegree, getValueGridSize, TILE_SIZE } from "@core/valueGrid";
import { getSampleCoordinates, type SampleGrid } from "./sampleGrid";

/** Covers the reach of the widest filter, so that adjacent tiles agree along their common edge. */
const MARGIN_CELL_COUNT = 10;

/** A rectangle of the global cell grid at `zoom`. Its columns may lie beyond 180° on either side. */
export interface CellWindow {
  zoom: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

/** Returns a sample's distance in cells from 180° W and from 90° N. */
export function getCellOffset(grid: SampleGrid, zoom: number, column: number, row: number) {
  const [lon, lat] = getSampleCoordinates(grid, column, row);
  const cellsPerDegree = getCellsPerDegree(zoom);
  return { x: (lon + 180) * cellsPerDegree, y: (90 - lat) * cellsPerDegree };
}

export function getCellsPerSample(grid: SampleGrid, zoom: number): number {
  return grid.spacing * 360 * getCellsPerDegree(zoom);
}

/** Returns the cells from which `grid` is resampled. */
export function getCellWindow(grid: SampleGrid, zoom: number): CellWindow {
  // Cells of a pixel or less show no seam, and a margin would double the tile requests of a view.
  const margin = getCellsPerSample(grid, zoom) >= 1 ? 0 : MARGIN_CELL_COUNT;
  const northWest = getCellOffset(grid, zoom, 0, 0);
  const southEast = getCellOffset(grid, zoom, grid.columnCount - 1, grid.rowCount - 1);
  const firstColumn = Math.floor(northWest.x) - margin;
  const firstRow = Math.floor(northWest.y) - margin;
  return {
    zoom,
    firstColumn,
    firstRow,
    columnCount: Math.floor(southEast.x) + margin + 1 - firstColumn,
    rowCount: Math.floor(southEast.y) + margin + 1 - firstRow,
  };
}

export function listWindowTiles(window: CellWindow): TileCoordinates[] {
  const gridSize = getValueGridSize(window.zoom);
  const firstColumn = wrapToModulus(window.firstColumn, gridSize.columnCount * TILE_SIZE);
  return listTilesInRange(
    getCoveringRange(window.zoom, gridSize, {
      left: firstColumn / TILE_SIZE,
      top: window.firstRow / TILE_SIZE,
      right: (firstColumn + window.columnCount) / TILE_SIZE,
      bottom: (window.firstRow + window.rowCount) / TILE_SIZE,
    }),
  );
}
