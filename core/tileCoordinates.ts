import { clampToRange } from "./numbers";

/** `x` counts columns eastward from 180° W and `y` counts rows southward. */
export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles. Its columns wrap around after `gridColumnCount`. */
export interface TileRange {
  z: number;
  firstX: number;
  firstY: number;
  columnCount: number;
  rowCount: number;
  gridColumnCount: number;
}

/** A rectangle in fractional tile units. `right` may exceed the grid's column count. */
interface TileExtent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

export function formatTileCoordinates({ z, x, y }: TileCoordinates): string {
  return `${z}/${x}/${y}`;
}

/** Returns the tiles that `extent` overlaps, and at least one. */
export function getCoveringRange(z: number, grid: GridSize, extent: TileExtent): TileRange {
  const firstColumn = Math.floor(extent.left);
  const firstY = clampToRange(Math.floor(extent.top), 0, grid.rowCount - 1);
  return {
    z,
    firstX: firstColumn % grid.columnCount,
    firstY,
    columnCount: clampToRange(Math.ceil(extent.right) - firstColumn, 1, grid.columnCount),
    rowCount: clampToRange(Math.ceil(extent.bottom) - firstY, 1, grid.rowCount - firstY),
    gridColumnCount: grid.columnCount,
  };
}

export function countTilesInRange(range: TileRange): number {
  return range.columnCount * range.rowCount;
}

export function listTilesInRange(range: TileRange): TileCoordinates[] {
  return Array.from({ length: countTilesInRange(range) }, (_, tileIndex) => ({
    z: range.z,
    x: (range.firstX + (tileIndex % range.columnCount)) % range.gridColumnCount,
    y: range.firstY + Math.floor(tileIndex / range.columnCount),
  }));
}

/** Returns the tile at `ancestorZoom` that contains `tile`. Other properties are kept. */
export function getAncestorTile<Tile extends TileCoordinates>(
  tile: Tile,
  ancestorZoom: number,
): Tile {
  const zoomDifference = tile.z - ancestorZoom;
  return { ...tile, z: ancestorZoom, x: tile.x >> zoomDifference, y: tile.y >> zoomDifference };
}

/** Returns the north-west, north-east, south-west and south-east children, in that order. */
export function listChildTiles({ z, x, y }: TileCoordinates): TileCoordinates[] {
  return [
    { z: z + 1, x: 2 * x, y: 2 * y },
    { z: z + 1, x: 2 * x + 1, y: 2 * y },
    { z: z + 1, x: 2 * x, y: 2 * y + 1 },
    { z: z + 1, x: 2 * x + 1, y: 2 * y + 1 },
  ];
}
