import { gzipSync } from "node:zlib";
import { encodeValue, VALUE_ENCODINGS } from "@core/valueEncoding";
import { createValueTile, packCellFlags, writeCellCode } from "@core/valueTile";

export function createCell(values, flags = {}) {
  return { values, ageDays: 0, isDilated: false, ...flags };
}

/** Writes `values`, one per band, into one cell. */
export function setCell(layerId, tile, cellIndex, { values, ageDays = 0, isDilated = false }) {
  tile.bands.forEach((band, bandIndex) => {
    writeCellCode(band, cellIndex, encodeValue(VALUE_ENCODINGS[layerId], values[bandIndex]));
  });
  tile.flags[cellIndex] = packCellFlags(ageDays, isDilated);
}

/** Creates a tile in which every cell equals `cell`. */
export function createUniformTile(layerId, cell) {
  const tile = createValueTile(VALUE_ENCODINGS[layerId].bandCount);
  setCell(layerId, tile, 0, cell);
  const planes = [...tile.bands.flatMap((band) => [band.lowBytes, band.highBytes]), tile.flags];
  planes.forEach((plane) => plane.fill(plane[0]));
  return tile;
}

export function compressTile(tile) {
  return new Uint8Array(gzipSync(tile.payload));
}
