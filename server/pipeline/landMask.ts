import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { LAND_MASK_ZOOM } from "@core/valueGrid";
import { getGlobalAxes } from "@server/sources/sourceGrid";

const LAND_MASK_URL = new URL("../../assets/generated/land-mask.bin.gz", import.meta.url);
const MASK_COLUMN_COUNT = getGlobalAxes(LAND_MASK_ZOOM).longitude.sampleCount;

/** One byte per cell of zoom 4, row-major from 180° W, 90° N. 1 is a cell that is wholly land. */
export type LandMask = Uint8Array;

/** Reads the mask that `npm run assets` builds, into memory that the worker threads share. */
export function readLandMask(): LandMask {
  const cells = gunzipSync(readFileSync(LAND_MASK_URL));
  const landMask = new Uint8Array(new SharedArrayBuffer(cells.length));
  landMask.set(cells);
  return landMask;
}

/** `column` and `row` index the global grid of `zoom`. A cell with any water is not land. */
export function isLandCell(landMask: LandMask, zoom: number, column: number, row: number): boolean {
  if (zoom >= LAND_MASK_ZOOM) {
    const shift = zoom - LAND_MASK_ZOOM;
    return landMask[(row >> shift) * MASK_COLUMN_COUNT + (column >> shift)] === 1;
  }

  const scale = 1 << (LAND_MASK_ZOOM - zoom);
  for (let maskRow = row * scale; maskRow < (row + 1) * scale; maskRow++) {
    for (let maskColumn = column * scale; maskColumn < (column + 1) * scale; maskColumn++) {
      if (landMask[maskRow * MASK_COLUMN_COUNT + maskColumn] !== 1) return false;
    }
  }
  return true;
}
