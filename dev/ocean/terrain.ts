import { join } from "node:path";
import { readLandMask, type LandMask } from "@server/pipeline/landMask";
import sharp from "sharp";
import { buildAridity } from "./aridity";
import { buildLandFraction, buildShoreMask } from "./coast";
import { interpolateLinearly } from "./interpolation";
import { createNoiseField, type NoiseTextures } from "./noise";
import {
  blurRaster,
  createRaster,
  FINE_NODES_PER_DEGREE,
  sampleRaster,
  type Field,
  type Raster,
} from "./raster";

// The encoding of this file is described in data/README.md.
const ETOPO_PATH = join(import.meta.dirname, "data/etopo5.png");
const SEA_LEVEL_CODE = 1000;
const CODES_PER_SQRT_METRE = 5;
const SMOOTHING_WEIGHT = 0.65;

/** ETOPO5 has land in many bays of the basemap. They get this square root of a depth in metres. */
const MIN_SQRT_DEPTH = 1.6;

/** Abyssal plains are almost smooth, and slopes are cut by gullies. */
const PLAIN_ROUGHNESS = 0.014;
const SLOPE_ROUGHNESS = 1.1;
const SLOPE_STEP_DEG = 1 / FINE_NODES_PER_DEGREE;

export interface Terrain {
  landMask: LandMask;
  shoreMask: LandMask;
  aridity: Raster;
  landFraction: Raster;
  /** The square root of the depth in metres, negated on land. It interpolates shelves well. */
  sqrtDepth: Raster;
}

async function loadSqrtDepth(): Promise<Raster> {
  const bytes = await sharp(ETOPO_PATH).toColourspace("grey16").raw({ depth: "ushort" }).toBuffer();
  const codes = new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  const raster = createRaster(FINE_NODES_PER_DEGREE);
  const { columnCount, rowCount, values } = raster;
  const imageWidth = columnCount - 1;
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      // The image starts at the prime meridian.
      const code = codes[row * imageWidth + ((column + imageWidth / 2) % imageWidth)];
      values[row * columnCount + column] = (SEA_LEVEL_CODE - code) / CODES_PER_SQRT_METRE;
    }
  }
  // ETOPO5 has single-cell spikes, and terraces from the contour maps that it was digitised from.
  const blurredValues = blurRaster(raster, 1).values;
  for (let index = 0; index < values.length; index += 1) {
    values[index] = interpolateLinearly(values[index], blurredValues[index], SMOOTHING_WEIGHT);
  }
  return raster;
}

export async function loadTerrain(): Promise<Terrain> {
  const landMask = readLandMask();
  return {
    landMask,
    shoreMask: buildShoreMask(landMask),
    aridity: buildAridity(),
    landFraction: buildLandFraction(landMask),
    sqrtDepth: await loadSqrtDepth(),
  };
}

/** The depth in metres. It shoals toward the basemap's coastline and has relief finer than ETOPO5. */
export function createDepthField(terrain: Terrain, noise: NoiseTextures): Field {
  const getRelief = createNoiseField(noise.fractal, [{ repeatCount: 23, amplitude: 1 }]);
  return (lat, lon) => {
    const meanSqrtDepth = sampleRaster(terrain.sqrtDepth, lat, lon);
    const slope =
      Math.abs(sampleRaster(terrain.sqrtDepth, lat + SLOPE_STEP_DEG, lon) - meanSqrtDepth) +
      Math.abs(sampleRaster(terrain.sqrtDepth, lat, lon + SLOPE_STEP_DEG) - meanSqrtDepth);
    const roughness = PLAIN_ROUGHNESS * meanSqrtDepth + SLOPE_ROUGHNESS * slope;
    const waterFraction = 1 - sampleRaster(terrain.landFraction, lat, lon);
    const shoaling = waterFraction * waterFraction * waterFraction;
    const sqrtDepth = Math.max(
      (meanSqrtDepth + roughness * getRelief(lat, lon)) * shoaling,
      MIN_SQRT_DEPTH,
    );
    return sqrtDepth * sqrtDepth;
  };
}
