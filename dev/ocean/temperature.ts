import { buildEddies, createMeanderingField, createStirringTransform } from "./flow";
import { getSmoothStep, sampleLatitudeProfile } from "./interpolation";
import { createNoiseField, type NoiseOctave } from "./noise";
import type { Ocean } from "./ocean";
import { COARSE_NODES_PER_DEGREE, rasterizeField, sampleRaster, type Field } from "./raster";
import { getDayPhase, getMonthPhase } from "./seasons";

// Both profiles have a value every 10° from 90° S. The southern seasons have the opposite sign.
const ZONAL_MEAN_C = [
  -2, -2, -1.2, 1.2, 7, 15, 21.2, 25, 27.4, 28, 28, 26.8, 23.4, 16.5, 9, 4.5, 0.5, -1.5, -2,
];
const SEASONAL_AMPLITUDE_C = [
  0, 0, -0.8, -1.3, -1.6, -2.4, -2.6, -2.1, -1.1, 0, 0.8, 1.9, 3.4, 4.8, 3.8, 3, 2, 0.5, 0,
];
const NORTHERN_WARMEST_MONTH = 8.3;
const FREEZING_POINT_C = -1.8;

/** Shallow water follows the seasons more strongly, by this fraction of the amplitude. */
const SHELF_SEASONAL_GAIN = 0.8;

/** Eddies carry off this fraction of the heat of a current. The rest stays in its core. */
const STIRRED_ANOMALY_FRACTION = 0.3;

const ANOMALY_OCTAVES_C: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.9, driftDegPerDay: [1.4, -0.2] },
  { repeatCount: 3, amplitude: -0.9, driftDegPerDay: [-0.1, 0.03] },
  { repeatCount: 8, amplitude: -0.5, driftDegPerDay: [-0.05, -0.04] },
];

/** The sea surface temperature in °C. */
export function createTemperatureField(ocean: Ocean, epochDay: number): Field {
  const { noise, circulation, terrain } = ocean;
  const seasonWeight = Math.cos(getDayPhase(epochDay) - getMonthPhase(NORTHERN_WARMEST_MONTH));
  const getSeasonalC = (lat: number) =>
    seasonWeight * sampleLatitudeProfile(SEASONAL_AMPLITUDE_C, lat);
  const getAnomalyC = createNoiseField(noise.smooth, ANOMALY_OCTAVES_C, epochDay);
  const offshoreC = rasterizeField(
    COARSE_NODES_PER_DEGREE,
    (lat, lon) =>
      sampleLatitudeProfile(ZONAL_MEAN_C, lat) +
      getSeasonalC(lat) +
      STIRRED_ANOMALY_FRACTION * sampleRaster(circulation.temperatureAnomalyC, lat, lon) +
      getAnomalyC(lat, lon),
  );
  const eddies = buildEddies(ocean, epochDay);
  const stirField = createStirringTransform(eddies);
  const getOffshoreC = stirField((lat, lon) => sampleRaster(offshoreC, lat, lon));
  const getCurrentAnomalyC = createMeanderingField(circulation.temperatureAnomalyC, eddies);
  return (lat, lon) => {
    const shelfWeight = getSmoothStep(sampleRaster(terrain.sqrtDepth, lat, lon), 12, 0);
    const shelfC = SHELF_SEASONAL_GAIN * shelfWeight * getSeasonalC(lat);
    const currentC = (1 - STIRRED_ANOMALY_FRACTION) * getCurrentAnomalyC(lat, lon);
    return Math.max(getOffshoreC(lat, lon) + currentC + shelfC, FREEZING_POINT_C);
  };
}
