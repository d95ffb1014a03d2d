import { buildEddies, createStirredField } from "./flow";
import { createNoiseField, type NoiseOctave } from "./noise";
import type { Ocean } from "./ocean";
import { COARSE_NODES_PER_DEGREE, rasterizeField, sampleRaster, type Field } from "./raster";
import { getDayPhase, getMonthPhase } from "./seasons";

// Each noise field is the natural logarithm of a factor on attenuation.
const PLANKTON_OCTAVES: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.14, driftDegPerDay: [1.1, 0.2] },
  { repeatCount: 3, amplitude: 0.2, driftDegPerDay: [-0.1, 0.03] },
  { repeatCount: 8, amplitude: 0.14, driftDegPerDay: [-0.05, -0.04] },
];
const SEDIMENT_OCTAVES: NoiseOctave[] = [
  { repeatCount: 1, amplitude: 0.5, driftDegPerDay: [2.3, -0.4] },
  { repeatCount: 16, amplitude: 0.55, driftDegPerDay: [0.04, 0.05] },
];

// An inverse power law through Secchi depths of 30 m at 0.07 mg/m³ and 8 m at 1.2 mg/m³.
const CHLOROPHYLL_AT_ONE_METRE_MG_M3 = 105;
const CHLOROPHYLL_EXPONENT = -2.15;
/** In the murkiest water, sediment and not plankton limits the Secchi depth. */
const MAX_CHLOROPHYLL_MG_M3 = 25;

function buildSeasonalFactor({ attenuation }: Ocean, yearPhase: number) {
  const { seasonalCosine, seasonalSine } = attenuation;
  const cosine = Math.cos(yearPhase);
  const sine = Math.sin(yearPhase);
  return rasterizeField(seasonalCosine.nodesPerDegree, (_lat, _lon, index) =>
    Math.exp(-seasonalCosine.values[index] * cosine - seasonalSine.values[index] * sine),
  );
}

/** The Secchi depth of one day in metres, also under cloud. */
export function createSecchiField(ocean: Ocean, epochDay: number): Field {
  const { noise, attenuation } = ocean;
  const seasonalFactor = buildSeasonalFactor(ocean, getDayPhase(epochDay));
  const getPlanktonNoise = createNoiseField(noise.smooth, PLANKTON_OCTAVES, epochDay);
  const getSedimentNoise = createNoiseField(noise.smooth, SEDIMENT_OCTAVES, epochDay);
  const offshore = rasterizeField(
    attenuation.offshore.nodesPerDegree,
    (lat, lon) =>
      sampleRaster(attenuation.offshore, lat, lon) *
      sampleRaster(seasonalFactor, lat, lon) *
      Math.exp(getPlanktonNoise(lat, lon)),
  );
  const sedimentFactor = rasterizeField(
    COARSE_NODES_PER_DEGREE,
    (lat, lon) => sampleRaster(seasonalFactor, lat, lon) * Math.exp(getSedimentNoise(lat, lon)),
  );

  const getOffshore = createStirredField(offshore, buildEddies(ocean, epochDay));
  return (lat, lon) => {
    const coastal =
      sampleRaster(attenuation.coastal, lat, lon) * sampleRaster(sedimentFactor, lat, lon);
    return 1 / (getOffshore(lat, lon) + coastal);
  };
}

/** The mean Secchi depth of a calendar month in metres. `month` runs from 1. */
export function createMonthlySecchiField(ocean: Ocean, month: number): Field {
  const { offshore, coastal } = ocean.attenuation;
  const seasonalFactor = buildSeasonalFactor(ocean, getMonthPhase(month));
  // Real seasons are not pure sine waves.
  const getAnomaly = createNoiseField(
    ocean.noise.smooth,
    [{ repeatCount: 1, amplitude: 0.1, driftDegPerDay: [0.25, 0.1] }],
    month * 30,
  );
  return (lat, lon) => {
    const meanAttenuation = sampleRaster(offshore, lat, lon) + sampleRaster(coastal, lat, lon);
    return (1 + getAnomaly(lat, lon)) / (meanAttenuation * sampleRaster(seasonalFactor, lat, lon));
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
