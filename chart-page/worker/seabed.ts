import { convertDegreesToRadians, KM_PER_DEGREE_OF_LATITUDE } from "@core/geography";
import { getSampleCoordinates, type SampleGrid } from "../sampleGrid";
import type { Pixels } from "./coloring";

const EQUATOR_LENGTH_M = 360 * KM_PER_DEGREE_OF_LATITUDE * 1000;
const TERRARIUM_OFFSET_M = 32768;

// Packed as 0xRRGGBB.
const SHADOW_COLOR = 0x041230;
const HIGHLIGHT_COLOR = 0xffffff;
const MAX_SHADOW_ALPHA = 255;
const MAX_HIGHLIGHT_ALPHA = 130;

// Slopes average out over wider pixels, so the exaggeration grows with the pixel size.
const UNEXAGGERATED_PIXEL_SIZE_M = 2;
const EXAGGERATION_EXPONENT = 0.34;

/** Darkens steep seabed in any direction, so a wall that faces across the light still shows. */
const STEEPNESS_WEIGHT = 0.3;

/** `slope` is positive away from the light. NaN gives the alpha 0. */
function packShadePixel(slope: number): number {
  const sine = slope / Math.sqrt(1 + slope * slope);
  return sine > 0
    ? (SHADOW_COLOR << 8) | (MAX_SHADOW_ALPHA * sine)
    : (HIGHLIGHT_COLOR << 8) | (MAX_HIGHLIGHT_ALPHA * -sine);
}

/**
 * Shades the seabed as lit from the north-west. Level seabed and unknown depths are transparent.
 * The outermost samples only provide slopes, so the image is two pixels smaller than `grid`.
 */
export function shadeSeabed(depthsM: Float32Array, grid: SampleGrid): Pixels {
  const { columnCount, rowCount } = grid;
  const pixels = new Uint8ClampedArray((columnCount - 2) * (rowCount - 2) * 4);
  const view = new DataView(pixels.buffer);
  let byteOffset = 0;
  for (let row = 1; row < rowCount - 1; row += 1) {
    const [, lat] = getSampleCoordinates(grid, 0, row);
    const pixelSizeM = grid.spacing * EQUATOR_LENGTH_M * Math.cos(convertDegreesToRadians(lat));
    const exaggeration = (pixelSizeM / UNEXAGGERATED_PIXEL_SIZE_M) ** EXAGGERATION_EXPONENT;
    const slopePerDropM = exaggeration / (2 * pixelSizeM);

    for (let column = 1; column < columnCount - 1; column += 1) {
      const index = row * columnCount + column;
      const eastwardDropM = depthsM[index + 1] - depthsM[index - 1];
      const southwardDropM = depthsM[index + columnCount] - depthsM[index - columnCount];
      const dropFromLightM = (eastwardDropM + southwardDropM) * Math.SQRT1_2;
      const steepestDropM = Math.sqrt(
        eastwardDropM * eastwardDropM + southwardDropM * southwardDropM,
      );
      const slope = (dropFromLightM + STEEPNESS_WEIGHT * steepestDropM) * slopePerDropM;
      view.setInt32(byteOffset, packShadePixel(slope));
      byteOffset += 4;
    }
  }
  return pixels;
}

/** Encodes depths as Terrarium elevations: red × 256 + green + blue / 256 − 32768 metres. */
export function encodeTerrain(depthsM: Float32Array): Pixels {
  const pixels = new Uint8ClampedArray(depthsM.length * 4);
  const view = new DataView(pixels.buffer);
  depthsM.forEach((depthM, index) => {
    const elevationCode = Math.round((TERRARIUM_OFFSET_M - depthM) * 256);
    view.setUint32(4 * index, (elevationCode << 8) | 0xff);
  });
  return pixels;
}
