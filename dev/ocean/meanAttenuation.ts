// Attenuation is the reciprocal of Secchi depth, in 1/m. Unlike Secchi depth, its causes add up.
import { PLUMES } from "./data/plumes";
import { WATER_BODIES } from "./data/waterBodies";
import { getSmoothStep, interpolateLinearly, sampleLatitudeProfile } from "./interpolation";
import { listPathKernels, visitNodesNearVertex } from "./paths";
import {
  blurRaster,
  COARSE_NODES_PER_DEGREE,
  FINE_NODES_PER_DEGREE,
  rasterizeField,
  sampleRaster,
  type Raster,
} from "./raster";
import { getMonthPhase } from "./seasons";
import type { Terrain } from "./terrain";

const REGIONAL_NODES_PER_DEGREE = 2;

/** Every 10° from 90° S. */
const ZONAL_SECCHI_M = [12, 12, 14, 18, 17, 17, 26, 29, 26, 24, 26, 28, 26, 17, 12, 10, 10, 12, 14];
const NORTHERN_CLEAREST_MONTH = 9;
const MID_LATITUDE_SEASONAL_AMPLITUDE = 0.16;

/** Makes a water body replace about nine tenths of the underlying value along its axis. */
const WATER_BODY_OPTICAL_DEPTH = 2.4;
/** The natural logarithm of a plume's dilution from its mouth to its end. */
const PLUME_DECAY = 3.2;

/** Waves stir up the seabed half as much at this depth as at the shore. */
const RESUSPENSION_DEPTH_M = 25;
const SHELF_EDGE_SQRT_DEPTH = 26;
const SAND_ATTENUATION = 0.027;
const MUDDY_SHELF_ATTENUATION = 0.12;
const MUDDY_SHORE_ATTENUATION = 0.3;
const RUNOFF_ATTENUATION = 0.006;

export interface MeanAttenuation {
  /** From plankton. */
  offshore: Raster;
  /** From sediment. */
  coastal: Raster;
  /** The annual harmonic of the logarithm of Secchi depth. */
  seasonalCosine: Raster;
  seasonalSine: Raster;
}

function getZonalSeasonalAmplitude(lat: number): number {
  return MID_LATITUDE_SEASONAL_AMPLITUDE * (2 * getSmoothStep(lat, -30, 30) - 1);
}

function buildOffshoreRasters(): Omit<MeanAttenuation, "coastal"> {
  const zonalPhase = getMonthPhase(NORTHERN_CLEAREST_MONTH);
  const [offshore, seasonalCosine, seasonalSine] = [
    (lat: number) => 1 / sampleLatitudeProfile(ZONAL_SECCHI_M, lat),
    (lat: number) => getZonalSeasonalAmplitude(lat) * Math.cos(zonalPhase),
    (lat: number) => getZonalSeasonalAmplitude(lat) * Math.sin(zonalPhase),
  ].map((getValue) => rasterizeField(REGIONAL_NODES_PER_DEGREE, getValue));

  for (const [secchiM, clearestMonth, amplitude, radiusDeg, axis] of Object.values(WATER_BODIES)) {
    const cosine = amplitude * Math.cos(getMonthPhase(clearestMonth));
    const sine = amplitude * Math.sin(getMonthPhase(clearestMonth));
    for (const { center, scale } of listPathKernels(axis, radiusDeg)) {
      visitNodesNearVertex(offshore, center, radiusDeg, (index, weight) => {
        const opacity = 1 - Math.exp(-WATER_BODY_OPTICAL_DEPTH * scale * weight);
        offshore.values[index] = interpolateLinearly(offshore.values[index], 1 / secchiM, opacity);
        seasonalCosine.values[index] = interpolateLinearly(
          seasonalCosine.values[index],
          cosine,
          opacity,
        );
        seasonalSine.values[index] = interpolateLinearly(seasonalSine.values[index], sine, opacity);
      });
    }
  }
  return { offshore, seasonalCosine, seasonalSine };
}

function buildShelfAttenuation({ landFraction, sqrtDepth, aridity }: Terrain): Raster {
  const nearbyLand = blurRaster(blurRaster(landFraction, 1), 1);
  const coarseLand = rasterizeField(COARSE_NODES_PER_DEGREE, (lat, lon) =>
    sampleRaster(nearbyLand, lat, lon),
  );
  const regionalLand = blurRaster(blurRaster(coarseLand, 2), 3);
  const regionalRelief = blurRaster(
    rasterizeField(COARSE_NODES_PER_DEGREE, (lat, lon) =>
      Math.abs(sampleRaster(sqrtDepth, lat, lon)),
    ),
    1,
  );
  // Mud collects on a wide shelf beside a large, wet lowland. Elsewhere the seabed is sand.
  const mudFraction = rasterizeField(
    COARSE_NODES_PER_DEGREE,
    (lat, lon, index) =>
      getSmoothStep(regionalLand.values[index], -0.02, 0.4) *
      getSmoothStep(regionalRelief.values[index], 21, 2) *
      getSmoothStep(sampleRaster(aridity, lat, lon), 0.95, 0),
  );
  return rasterizeField(FINE_NODES_PER_DEGREE, (lat, lon, index) => {
    // Where ETOPO5 has a mountain in the basemap's water, the coast is steep and the water deep.
    const nodeSqrtDepth = Math.abs(sqrtDepth.values[index]);
    const shelfWeight = getSmoothStep(nodeSqrtDepth, SHELF_EDGE_SQRT_DEPTH, 0);
    const runoff = RUNOFF_ATTENUATION * nearbyLand.values[index];
    if (shelfWeight === 0) return runoff;

    const resuspension = shelfWeight / (1 + (nodeSqrtDepth * nodeSqrtDepth) / RESUSPENSION_DEPTH_M);
    const mud = MUDDY_SHELF_ATTENUATION + MUDDY_SHORE_ATTENUATION * nearbyLand.values[index];
    return runoff + resuspension * (SAND_ATTENUATION + mud * sampleRaster(mudFraction, lat, lon));
  });
}

function addPlumes(coastal: Raster): void {
  for (const [secchiM, radiusDeg, path] of Object.values(PLUMES)) {
    const kernels = listPathKernels(path, radiusDeg);
    kernels.forEach(({ center, scale }, kernelIndex) => {
      const attenuation = Math.exp((-PLUME_DECAY * kernelIndex) / kernels.length) / secchiM;
      visitNodesNearVertex(coastal, center, radiusDeg, (index, weight) => {
        coastal.values[index] += attenuation * scale * weight;
      });
    });
  }
}

export function buildMeanAttenuation(terrain: Terrain): MeanAttenuation {
  const coastal = buildShelfAttenuation(terrain);
  addPlumes(coastal);
  return { coastal, ...buildOffshoreRasters() };
}
