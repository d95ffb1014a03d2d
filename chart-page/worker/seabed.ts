import { convertDegreesToRadians, KM_PER_DEGREE_OF_LATITUDE } from "@core/geography";
import { getSampleCoordinates, type SampleGrid } from "../sampleGrid";
import type { Pixels } from "./coloring";

const EQUATOR_LENGTH_M = 360 * KM_PER_DEGREE_OF_LATITUDE * 1000;
const TERRARIUM_OFFSET_M = 32768;

const SHADOW = { color: [4, 18, 48], maxAlpha: 255 };
const HIGHLIGHT = { color: [255, 255, 255], maxAlpha: 130 };

// Slopes average out over wider pixels, so the exaggeration grows with the pixel size.
const UNEXAGGERATED_PIXEL_SIZE_M = 2;
const EXAGGERATION_EXPONENT = 0.34;

/** Darkens steep seabed in any direction, so a wall that faces across the light still shows. */
const STEEPNESS_WEIGHT = 0.3;

/** Shades the seabed as lit from the north-west. Level seabed and unknown depths are transparent. */
export function shadeSeabed(depthsM: Float32Array, grid: SampleGrid): Pixels {
  const { columnCount, rowCount } = grid;
  const pixels = new Uint8ClampedArray(depthsM.length * 4);
  for (let row = 0; row < rowCount; row += 1) {
    const [, lat] = getSampleCoordinates(grid, 0, row);
    const pixelSizeM = grid.spacing * EQUATOR_LENGTH_M * Math.cos(convertDegreesToRadians(lat));
    const exaggeration = (pixelSizeM / UNEXAGGERATED_PIXEL_SIZE_M) ** EXAGGERATION_EXPONENT;
    const north = Math.max(row - 1, 0);
    const south = Math.min(row + 1, rowCount - 1);

    for (let column = 0; column < columnCount; column += 1) {
      const west = Math.max(column - 1, 0);
      const east = Math.min(column + 1, columnCount - 1);
      const eastwardDropM =
        (depthsM[row * columnCount + east] - depthsM[row * columnCount + west]) / (east - west);
      const southwardDropM =
        (depthsM[south * columnCount + column] - depthsM[north * columnCount + column]) /
        (south - north);
      const dropFromLightM = (eastwardDropM + southwardDropM) * Math.SQRT1_2;
      const steepestDropM = Math.sqrt(eastwardDropM ** 2 + southwardDropM ** 2);
      const slope =
        ((dropFromLightM + STEEPNESS_WEIGHT * steepestDropM) * exaggeration) / pixelSizeM;
      if (Number.isNaN(slope)) continue;

      const { color, maxAlpha } = slope > 0 ? SHADOW : HIGHLIGHT;
      const offset = 4 * (row * columnCount + column);
      for (let channel = 0; channel < 3; channel += 1) pixels[offset + channel] = color[channel];
      pixels[offset + 3] = (maxAlpha * Math.abs(slope)) / Math.sqrt(1 + slope * slope);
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
