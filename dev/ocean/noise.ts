// Noise is read from two tiling textures, which is several times faster than evaluating it per cell.
import { convertDegreesToRadians } from "@core/geography";
import { createNoise4D } from "simplex-noise";
import {
  getFractionalPart,
  interpolateRaster,
  rasterizeField,
  type Field,
  type Raster,
} from "./raster";

/** The radius of the torus in noise space. It gives the smooth texture a wavelength of about 30°. */
const TORUS_RADIUS = 3;
const FRACTAL_REPEAT_COUNTS = [1, 2, 5, 11, 23];
const FRACTAL_GAIN = 0.62;
const MERCATOR_CUBIC_COEFFICIENT = 7e-5;

/** Both textures have a mean of 0 and a standard deviation of about 0.3. */
export interface NoiseTextures {
  smooth: Raster;
  fractal: Raster;
}

export interface NoiseOctave {
  /** How often the texture repeats along the equator. An integer leaves no seam at 180°. */
  repeatCount: number;
  amplitude: number;
  /** Octaves with different velocities make a pattern evolve as it moves. */
  driftDegPerDay?: [eastward: number, northward: number];
}

/** The Park-Miller generator, with a fixed seed so that every process builds the same ocean. */
function createSeededRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 20_270_101;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function sampleTexture(texture: Raster, x: number, y: number): number {
  return interpolateRaster(texture, getFractionalPart(x), getFractionalPart(y));
}

export function createNoiseTextures(): NoiseTextures {
  const getNoise = createNoise4D(createSeededRandom());
  const smooth = rasterizeField(2, (lat, lon) => {
    const majorAngle = convertDegreesToRadians(lon);
    const minorAngle = convertDegreesToRadians(2 * lat);
    return getNoise(
      TORUS_RADIUS * Math.cos(majorAngle),
      TORUS_RADIUS * Math.sin(majorAngle),
      (TORUS_RADIUS / 2) * Math.cos(minorAngle),
      (TORUS_RADIUS / 2) * Math.sin(minorAngle),
    );
  });
  const fractal = rasterizeField(3, (lat, lon) =>
    FRACTAL_REPEAT_COUNTS.reduceRight(
      (finerSum, repeatCount) =>
        FRACTAL_GAIN * finerSum +
        0.8 * sampleTexture(smooth, (lon / 360) * repeatCount, (lat / 180) * repeatCount),
      0,
    ),
  );
  return { smooth, fractal };
}

export function createNoiseField(
  texture: Raster,
  octaves: readonly NoiseOctave[],
  epochDay = 0,
): Field {
  const transforms = octaves.map(({ repeatCount, amplitude, driftDegPerDay = [0, 0] }) => ({
    amplitude,
    repeatsPerDegree: repeatCount / 360,
    lonOffset: driftDegPerDay[0] * epochDay,
    latOffset: driftDegPerDay[1] * epochDay,
  }));
  return (lat, lon) => {
    // Approximates the Mercator projection, so that features stay round on the chart.
    const projectedLat = lat + lat * lat * lat * MERCATOR_CUBIC_COEFFICIENT;
    let sum = 0;
    for (const { amplitude, repeatsPerDegree, lonOffset, latOffset } of transforms) {
      const x = (lon - lonOffset) * repeatsPerDegree;
      const y = (projectedLat - latOffset) * 2 * repeatsPerDegree;
      sum += amplitude * sampleTexture(texture, x, y);
    }
    return sum;
  };
}
