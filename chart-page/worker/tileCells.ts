import type { ValueLayerId } from "@core/layers";
import { formatTilePath } from "@core/tileKey";
import { decodeValue, VALUE_ENCODINGS } from "@core/valueEncoding";
import { TILE_CELL_COUNT, TILE_SIZE } from "@core/valueGrid";
import {
  createValueTile,
  decodeValueTile,
  getAgeDays,
  readCellCode,
  type BandPlanes,
  type ValueTile,
} from "@core/valueTile";
import { convertSecchiToVisibilityM } from "@core/visibility";
import { toByteArray } from "base64-js";
import { sumBy } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { AvailableTile, ValueTileKey } from "../tiles/tileTypes";
import { discardSparseSamples, resampleGrid, type CellGrid } from "./resampling";

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** The validity at the corner of an isolated cell is 0.23, so every cell with data stays covered. */
const MIN_ANCESTOR_VALIDITY = 0.2;

const cellsByTile = new LRUCache<string, CellGrid>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ planes }) => sumBy(planes, (plane) => plane.byteLength),
});

function decodeBand(layerId: ValueLayerId, band: BandPlanes): Float32Array {
  const encoding = VALUE_ENCODINGS[layerId];
  const isSecchiDepth = layerId === "vis";
  const noDataValue = layerId === "bathy" ? 0 : NaN;
  const plane = new Float32Array(TILE_CELL_COUNT);
  for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex += 1) {
    const value = decodeValue(encoding, readCellCode(band, cellIndex));
    if (Number.isNaN(value)) plane[cellIndex] = noDataValue;
    else plane[cellIndex] = isSecchiDepth ? convertSecchiToVisibilityM(value) : value;
  }
  return plane;
}

function decodeAges(flags: Uint8Array): Float32Array {
  const plane = new Float32Array(TILE_CELL_COUNT);
  for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex += 1) {
    plane[cellIndex] = getAgeDays(flags[cellIndex]);
  }
  return plane;
}

/**
 * Returns a plane per band in the layer's display unit, then a plane of ages in days. `bathy` has
 * no ages, and its land has depth 0.
 */
function convertTileToCells(layerId: ValueLayerId, tile: ValueTile): CellGrid {
  const planes = tile.bands.map((band) => decodeBand(layerId, band));
  if (layerId !== "bathy") planes.push(decodeAges(tile.flags));
  return { columnCount: TILE_SIZE, rowCount: TILE_SIZE, planes };
}

function enlargeAncestor(
  ancestorCells: CellGrid,
  ancestorZoom: number,
  key: ValueTileKey,
): CellGrid {
  const scale = 2 ** (key.z - ancestorZoom);
  const listOffsets = (tileIndex: number) =>
    Array.from(
      { length: TILE_SIZE },
      (_, index) => ((tileIndex % scale) * TILE_SIZE + index + 0.5) / scale,
    );
  const field = resampleGrid(ancestorCells, listOffsets(key.x), listOffsets(key.y));
  return discardSparseSamples(field, MIN_ANCESTOR_VALIDITY);
}

function decodeTileCells({ key, response }: AvailableTile<ValueTileKey>): CellGrid {
  const { bandCount } = VALUE_ENCODINGS[key.layerId];
  if (response.status === "empty") {
    return convertTileToCells(key.layerId, createValueTile(bandCount));
  }

  const cells = convertTileToCells(
    key.layerId,
    decodeValueTile(toByteArray(response.base64), bandCount),
  );
  return response.zoom < key.z ? enlargeAncestor(cells, response.zoom, key) : cells;
}

/** Throws if the response is not a valid value tile. */
export function getTileCells(tile: AvailableTile<ValueTileKey>): CellGrid {
  const { key, response } = tile;
  const cacheKey =
    response.status === "empty" ? key.layerId : `${formatTilePath(key)}@${response.zoom}`;
  const cells = cellsByTile.get(cacheKey) ?? decodeTileCells(tile);
  cellsByTile.set(cacheKey, cells);
  return cells;
}
