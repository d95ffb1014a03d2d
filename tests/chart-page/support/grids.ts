import { getCellCenter, TILE_CELL_COUNT } from "@core/valueGrid";
import { VALUE_ENCODINGS } from "@core/valueEncoding";
import { createValueTile } from "@core/valueTile";
import { createLoadedResponse } from "@dev/chartPageHost";
import { compressTile, setCell } from "@tests/support/valueTiles";

/** Each argument is one plane, as an array of rows. */
export function createCellGrid(...planes) {
  return {
    columnCount: planes[0][0].length,
    rowCount: planes[0].length,
    planes: planes.map((rows) => Float32Array.from(rows.flat())),
  };
}

/** `getValues` returns the band values at a cell's centre, with NaN for no data. */
export function createFieldResponse(key, getValues) {
  const tile = createValueTile(VALUE_ENCODINGS[key.layerId].bandCount);
  for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex += 1) {
    setCell(key.layerId, tile, cellIndex, {
      values: getValues(getCellCenter({ tile: key, cellIndex })),
    });
  }
  return createLoadedResponse(key.z, compressTile(tile));
}
