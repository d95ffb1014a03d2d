// The latitude/longitude grid of value tiles: 2^(z+1) columns and 2^z rows from 180° W, 90° N.
import { getLongitudeSpan, wrapLongitude, type BoundingBox, type Position } from "./geography";
import {
  getCoveringRange,
  type GridSize,
  type TileCoordinates,
  type TileRange,
} from "./tileCoordinates";

/** Cells along one side of a tile. Zoom 4 is then exactly the 8640 × 4320 ocean-colour grid. */
export const TILE_SIZE = 270;
export const TILE_CELL_COUNT = TILE_SIZE * TILE_SIZE;

/** The zoom whose cells the land mask holds. */
export const LAND_MASK_ZOOM = 4;

export interface CellLocation {
  tile: TileCoordinates;
  /** Row-major index within the tile, from its north-west corner. */
  cellIndex: number;
}

/** The size of the grid in tiles. */
export function getValueGridSize(zoom: number): GridSize {
  return { columnCount: 2 ** (zoom + 1), rowCount: 2 ** zoom };
}

export function getTileSpanDegrees(zoom: number): number {
  return 180 / 2 ** zoom;
}

export function getCellsPerDegree(zoom: number): number {
  return TILE_SIZE / getTileSpanDegrees(zoom);
}

/** A position on a cell edge belongs to the cell east or south of it; 90° S is in the last row. */
export function locateCell({ lat, lon }: Position, zoom: number): CellLocation {
  const cellsPerDegree = getCellsPerDegree(zoom);
  const lastColumn = 360 * cellsPerDegree - 1;
  const lastRow = 180 * cellsPerDegree - 1;
  const column = Math.min(Math.floor((wrapLongitude(lon) + 180) * cellsPerDegree), lastColumn);
  const row = Math.min(Math.floor((90 - lat) * cellsPerDegree), lastRow);
  return {
    tile: { z: zoom, x: Math.floor(column / TILE_SIZE), y: Math.floor(row / TILE_SIZE) },
    cellIndex: (row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE),
  };
}

export function getCellCenter({ tile, cellIndex }: CellLocation): Position {
  const cellsPerDegree = getCellsPerDegree(tile.z);
  const column = tile.x * TILE_SIZE + (cellIndex % TILE_SIZE);
  const row = tile.y * TILE_SIZE + Math.floor(cellIndex / TILE_SIZE);
  return { lat: 90 - (row + 0.5) / cellsPerDegree, lon: (column + 0.5) / cellsPerDegree - 180 };
}

export function getValueTileBounds({ z, x, y }: TileCoordinates): BoundingBox {
  const span = getTileSpanDegrees(z);
  return [x * span - 180, 90 - (y + 1) * span, (x + 1) * span - 180, 90 - y * span];
}

export function getValueTileRange(box: BoundingBox, zoom: number): TileRange {
  const [west, south, , north] = box;
  const span = getTileSpanDegrees(zoom);
  return getCoveringRange(zoom, getValueGridSize(zoom), {
    left: (west + 180) / span,
    top: (90 - north) / span,
    right: (west + getLongitudeSpan(box) + 180) / span,
    bottom: (90 - south) / span,
  });
}
