import { buildEddies, createStirringTransform } from "./flow";
import { createNoiseField, type NoiseOctave } from "./noise";
import type { Ocean } from "./ocean";
import { rasterizeField, sampleRaster, type Field, type Raster } from "./raster";
import { getDayPhase, getMonthPhase } from "./seasons";

// Each noise field is the natural logarithm of a factor on attenuation.
const PLANKTON_OCTAVES: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.25, driftDegPerDay: [1.9, 0.2] },
  { repeatCount: 3, amplitude: 0.2, driftDegPerDay: [-0.1, 0.03] },
  { repeatCount: 8, amplitude: 0.2, driftDegPerDay: [-0.05, -0.04] },
];
const STORM_OCTAVES: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.8, driftDegPerDay: [2.3, -0.4] },
];
const STREAK_OCTAVES: NoiseOctave[] = [
  { repeatCount: 16, amplitude: 0.6, driftDegPerDay: [0.03, 0.03] },
  { repeatCount: 41, amplitude: 0.3, driftDegPerDay: [-0.01, 0.015] },
];
/** Keeps the seasons from being pure sine waves. */
const MONTHLY_OCTAVES: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.1, driftDegPerDay: [0.25, 0.1] },
];
const DAYS_PER_MONTH = 30;

// An inverse power law through Secchi depths of 30 m at 0.07 mg/m³ and 8 m at 1.2 mg/m³.
const CHLOROPHYLL_AT_ONE_METRE_MG_M3 = 105;
const CHLOROPHYLL_EXPONENT = -2.15;
/** In the most turbid water, sediment and not plankton limits the Secchi depth. */
const MAX_CHLOROPHYLL_MG_M3 = 25;

/** Returns the factor on mean attenuation from the season and from `getNoise`. */
function buildAttenuationFactor(ocean: Ocean, yearPhase: number, getNoise: Field): Raster {
  const { seasonalCosine, seasonalSine } = ocean.attenuation;
  const cosine = Math.cos(yearPhase);
  const sine = Math.sin(yearPhase);
  return rasterizeField(seasonalCosine.nodesPerDegree, (lat, lon, index) => {
    const seasonalClarity =
      seasonalCosine.values[index] * cosine + seasonalSine.values[index] * sine;
    return Math.exp(getNoise(lat, lon) - seasonalClarity);
  });
}

/** The Secchi depth of one day in metres, also under cloud. */
export function createSecchiField(ocean: Ocean, epochDay: number): Field {
  const { noise, attenuation } = ocean;
  const [planktonFactor, sedimentFactor] = [PLANKTON_OCTAVES, STORM_OCTAVES].map((octaves) =>
    buildAttenuationFactor(
      ocean,
      getDayPhase(epochDay),
      createNoiseField(noise.smooth, octaves, epochDay),
    ),
  );
  const offshore = rasterizeField(
    planktonFactor.nodesPerDegree,
    (_lat, _lon, index) => attenuation.offshore.values[index] * planktonFactor.values[index],
  );

  const stirField = createStirringTransform(buildEddies(ocean, epochDay));
  const getOffshore = stirField((lat, lon) => sampleRaster(offshore, lat, lon));
  const getStreaks = stirField(createNoiseField(noise.smooth, STREAK_OCTAVES, epochDay));
  return (lat, lon) => {
    const meanCoastal = sampleRaster(attenuation.coastal, lat, lon);
    if (meanCoastal === 0) return 1 / getOffshore(lat, lon);

    const coastalFactor = sampleRaster(sedimentFactor, lat, lon) * Math.exp(getStreaks(lat, lon));
    return 1 / (getOffshore(lat, lon) + meanCoastal * coastalFactor);
  };
}

/** The mean Secchi depth of a calendar month in metres. `month` runs from 1. */
export function createMonthlySecchiField(ocean: Ocean, month: number): Field {
  const { offshore, coastal } = ocean.attenuation;
  const getAnomaly = createNoiseField(ocean.noise.smooth, MONTHLY_OCTAVES, month * DAYS_PER_MONTH);
  const monthFactor = buildAttenuationFactor(ocean, getMonthPhase(month), getAnomaly);
  return (lat, lon) => {
    const meanAttenuation = sampleRaster(offshore, lat, lon) + sampleRaster(coastal, lat, lon);
    return 1 / (meanAttenuation * sampleRaster(monthFactor, lat, lon));
  };
}

/** The chlorophyll concentration in mg/m³. */
export function createChlorophyllField(ocean: Ocean, epochDay: number): Field {
  const getSecchiM = createSecchiField(ocean, epochDay);
  return (lat, lon) => {
    const unboundedMgM3 =
      CHLOROPHYLL_AT_ONE_METRE_MG_M3 * getSecchiM(lat, lon) ** CHLOROPHYLL_EXPONENT;
    return unboundedMgM3 / (1 + unboundedMgM3 / MAX_CHLOROPHYLL_MG_M3);
  };
}
