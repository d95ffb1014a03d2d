import { sampleLatitudeProfile } from "./interpolation";
import { createNoiseField, type NoiseOctave } from "./noise";
import type { Ocean } from "./ocean";
import { COARSE_NODES_PER_DEGREE, rasterizeField, sampleRaster, type Field } from "./raster";

/** Every 10° from 90° S: cloudiest in the storm tracks and near the equator. */
const ZONAL_BIAS = [
  -0.2, -0.2, -0.15, -0.08, -0.08, -0.17, -0.28, -0.32, -0.26, -0.19, -0.21, -0.32, -0.3, -0.2,
  -0.08, -0.1, -0.15, -0.2, -0.2,
];
const DESERT_BIAS = -0.12;

const WEATHER_OCTAVES: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.95, driftDegPerDay: [8.3, 0.9] },
  // Cloud that stays for a week outlasts the carry-forward, and leaves a hole in the chart.
  { repeatCount: 1, amplitude: 0.5, driftDegPerDay: [-0.3, 0.1] },
];
/** Displaces the weather systems, in degrees, which bends them into fronts. */
const SHEAR_OCTAVES: NoiseOctave[] = [{ repeatCount: 1, amplitude: 5, driftDegPerDay: [3.1, 0.7] }];
const DETAIL_OCTAVES: NoiseOctave[] = [
  { repeatCount: 7, amplitude: 0.22, driftDegPerDay: [3.7, 0.6] },
];

/** Positive values hide the sea from a satellite, and greater values are thicker cloud. */
export function createCloudField({ noise, terrain }: Ocean, epochDay: number): Field {
  const getWeather = createNoiseField(noise.fractal, WEATHER_OCTAVES, epochDay);
  const getShearDeg = createNoiseField(noise.smooth, SHEAR_OCTAVES, epochDay);
  const getDetail = createNoiseField(noise.fractal, DETAIL_OCTAVES, epochDay);
  const weather = rasterizeField(
    COARSE_NODES_PER_DEGREE,
    (lat, lon) =>
      sampleLatitudeProfile(ZONAL_BIAS, lat) +
      DESERT_BIAS * sampleRaster(terrain.aridity, lat, lon) +
      getWeather(lat, lon + getShearDeg(lat, lon)),
  );
  return (lat, lon) => sampleRaster(weather, lat, lon) + getDetail(lat, lon);
}
