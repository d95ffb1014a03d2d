import { fromByteArray } from "base64-js";
import type { RgbColor } from "@core/colorRamps";

const FILE_HEADER_LENGTH = 14;
const INFO_HEADER_LENGTH = 40;
const PIXEL_OFFSET = FILE_HEADER_LENGTH + INFO_HEADER_LENGTH;
const BYTES_PER_PIXEL = 3;

/**
 * Encodes a square image as a BMP data URI. Both platforms decode BMP, and it needs no compression
 * or checksum. `sizePx` must be a multiple of 4, so that its rows need no padding.
 */
export function encodeBitmapUri(
  sizePx: number,
  getPixelColor: (column: number, row: number) => RgbColor,
): string {
  const bytes = new Uint8Array(PIXEL_OFFSET + sizePx * sizePx * BYTES_PER_PIXEL);
  const header = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, PIXEL_OFFSET, true);
  header.setUint32(14, INFO_HEADER_LENGTH, true);
  header.setInt32(18, sizePx, true);
  header.setInt32(22, sizePx, true);
  header.setUint16(26, 1, true); // Colour planes
  header.setUint16(28, 8 * BYTES_PER_PIXEL, true);

  let offset = PIXEL_OFFSET;
  for (let row = sizePx - 1; row >= 0; row -= 1) {
    for (let column = 0; column < sizePx; column += 1) {
      const [red, green, blue] = getPixelColor(column, row);
      bytes.set([blue, green, red], offset);
      offset += BYTES_PER_PIXEL;
    }
  }
  return `data:image/bmp;base64,${fromByteArray(bytes)}`;
}
