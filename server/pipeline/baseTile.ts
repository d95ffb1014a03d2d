import type { ValueLayerId } from "@core/layers";
import type { TileCoordinates } from "@core/tileCoordinates";
import { encodeValue, VALUE_ENCODINGS, type ValueEncoding } from "@core/valueEncoding";
import { TILE_SIZE } from "@core/valueGrid";
import {
  createValueTile,
  packCellFlags,
  writeCellCode,
  type BandPlanes,
  type ValueTile,
} from "@core/valueTile";
import {
  getGlobalAxes,
  hasValidValue,
  sliceAxis,
  type GridAxes,
  type SourceGrid,
} from "@server/sources/sourceGrid";
import { dilateValues, DILATION_RADIUS } from "./dilation";
import { isLandCell, type LandMask } from "./landMask";
import { LAYER_RULES } from "./layerRules";
import { mergeGrids } from "./mergeGrids";

const DILATED_FLAGS = packCellFlags(0, true);

export interface BaseTileInput {
  layerId: ValueLayerId;
  /** In order of precedence. */
  grids: SourceGrid[];
  landMask: LandMask;
}

function getTileAxes({ z, x, y }: TileCoordinates, margin: number): GridAxes {
  const { latitude, longitude } = getGlobalAxes(z);
  const size = TILE_SIZE + 2 * margin;
  return {
    latitude: sliceAxis(latitude, y * TILE_SIZE - margin, size),
    longitude: sliceAxis(longitude, x * TILE_SIZE - margin, size),
  };
}

/** The mask also removes land below sea level, such as a polder. */
function removeLand(depths: Float32Array, isLand: (column: number, row: number) => boolean): void {
  for (let row = 0; row < TILE_SIZE; row++) {
    for (let column = 0; column < TILE_SIZE; column++) {
      const cellIndex = row * TILE_SIZE + column;
      if (depths[cellIndex] <= 0 || isLand(column, row)) depths[cellIndex] = NaN;
    }
  }
}

/** `paddedValues` surrounds the tile with `margin` cells. */
function encodeBand(
  band: BandPlanes,
  encoding: ValueEncoding,
  paddedValues: Float32Array,
  margin: number,
): void {
  for (let row = 0; row < TILE_SIZE; row++) {
    const paddedRowOffset = (row + margin) * (TILE_SIZE + 2 * margin) + margin;
    const rowValues = paddedValues.subarray(paddedRowOffset, paddedRowOffset + TILE_SIZE);
    const rowOffset = row * TILE_SIZE;
    for (let column = 0; column < rowValues.length; column++) {
      const value = rowValues[column];
      if (!Number.isNaN(value)) {
        writeCellCode(band, rowOffset + column, encodeValue(encoding, value));
      }
    }
  }
}

/** Builds a tile of the layer's `maxZoom`: resamples, merges, dilates and encodes its cells. */
export function buildBaseTile(input: BaseTileInput, coordinates: TileCoordinates): ValueTile {
  const { isDilated, isLandRemoved } = LAYER_RULES[input.layerId];
  const encoding = VALUE_ENCODINGS[input.layerId];
  const { z, x, y } = coordinates;
  const isLand = (column: number, row: number) =>
    isLandCell(input.landMask, z, x * TILE_SIZE + column, y * TILE_SIZE + row);

  const margin = isDilated ? DILATION_RADIUS : 0;
  const tileGrid = mergeGrids(input.grids, getTileAxes(coordinates, margin));

  const tile = createValueTile(encoding.bandCount);
  tileGrid.bands.forEach((values, bandIndex) => {
    if (!hasValidValue(values)) return;
    if (isLandRemoved) removeLand(values, isLand);

    const band = tile.bands[bandIndex];
    encodeBand(band, encoding, values, margin);
    if (!isDilated) return;

    dilateValues(values, TILE_SIZE, (column, row, mean) => {
      if (isLand(column, row)) return;
      const cellIndex = row * TILE_SIZE + column;
      writeCellCode(band, cellIndex, encodeValue(encoding, mean));
      tile.flags[cellIndex] = DILATED_FLAGS;
    });
  });
  return tile;
}
