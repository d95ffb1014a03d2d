// Eddies, and the displacement of water by them, which draws filaments into the other fields.
import { KM_PER_DEGREE_OF_LATITUDE } from "@core/geography";
import { getSmoothStep } from "./interpolation";
import type { MeanCirculation } from "./meanCirculation";
import { createNoiseField, type NoiseOctave } from "./noise";
import type { Ocean } from "./ocean";
import {
  blurRaster,
  COARSE_NODES_PER_DEGREE,
  rasterizeField,
  sampleRaster,
  type Field,
  type Raster,
} from "./raster";
import type { Terrain } from "./terrain";

/** The stream function, in m/s × degrees. Ocean eddies drift west. */
const EDDY_OCTAVES: NoiseOctave[] = [
  { repeatCount: 3, amplitude: 0.36, driftDegPerDay: [-0.07, 0.01] },
  { repeatCount: 7, amplitude: 0.13, driftDegPerDay: [-0.03, -0.03] },
];
const SHELF_EDDY_STRENGTH = 0.55;
const EDDY_STRENGTH_PER_CURRENT_MS = 2;
const NODE_SPACING_DEG = 1 / COARSE_NODES_PER_DEGREE;

const DEG_PER_DAY_PER_MS = 86.4 / KM_PER_DEGREE_OF_LATITUDE;
const STIRRING_STEP_COUNT = 5;
const STIRRING_STEP_DAYS = 2.5;
const MEANDER_DAYS = 1;

interface Eddies {
  eastwardMs: Raster;
  northwardMs: Raster;
}

/** Eddies are strongest beside fast currents and weak on shelves. The open-ocean value is 1. */
export function buildEddyStrength(terrain: Terrain, circulation: MeanCirculation): Raster {
  const meanSpeedMs = rasterizeField(1, (lat, lon) =>
    Math.hypot(
      sampleRaster(circulation.eastwardMs, lat, lon),
      sampleRaster(circulation.northwardMs, lat, lon),
    ),
  );
  const regionalSpeedMs = blurRaster(meanSpeedMs, 2);
  const strength = rasterizeField(2, (lat, lon) => {
    const deepWaterWeight = getSmoothStep(sampleRaster(terrain.sqrtDepth, lat, lon), 10, 55);
    const currentGain = EDDY_STRENGTH_PER_CURRENT_MS * sampleRaster(regionalSpeedMs, lat, lon);
    return SHELF_EDDY_STRENGTH + deepWaterWeight * (1 - SHELF_EDDY_STRENGTH + currentGain);
  });
  return blurRaster(strength, 1);
}

export function buildEddies({ noise, eddyStrength }: Ocean, epochDay: number): Eddies {
  const streamFunction = rasterizeField(
    COARSE_NODES_PER_DEGREE,
    createNoiseField(noise.smooth, EDDY_OCTAVES, epochDay),
  );
  const rasterizeDerivative = (latStep: number, lonStep: number) =>
    rasterizeField(COARSE_NODES_PER_DEGREE, (lat, lon) => {
      const difference =
        sampleRaster(streamFunction, lat + latStep, lon + lonStep) -
        sampleRaster(streamFunction, lat - latStep, lon - lonStep);
      return (sampleRaster(eddyStrength, lat, lon) * difference) / (2 * NODE_SPACING_DEG);
    });
  return {
    eastwardMs: rasterizeDerivative(-NODE_SPACING_DEG, 0),
    northwardMs: rasterizeDerivative(0, NODE_SPACING_DEG),
  };
}

/** Returns a function that winds any field into the spirals and filaments of `eddies`. */
export function createStirringTransform(eddies: Eddies): (field: Field) => Field {
  const { eastwardMs, northwardMs } = eddies;
  // Traces each node back to where its water came from.
  const originLats = rasterizeField(COARSE_NODES_PER_DEGREE, (lat) => lat);
  const originLons = rasterizeField(COARSE_NODES_PER_DEGREE, (_lat, lon) => lon);
  const lats = originLats.values;
  const lons = originLons.values;
  const stepDegPerMs = STIRRING_STEP_DAYS * DEG_PER_DAY_PER_MS;
  for (let step = 0; step < STIRRING_STEP_COUNT; step += 1) {
    for (let index = 0; index < lats.length; index += 1) {
      // Updating one coordinate at a time keeps a trajectory on its streamline (symplectic Euler).
      lons[index] -= stepDegPerMs * sampleRaster(eastwardMs, lats[index], lons[index]);
      lats[index] -= stepDegPerMs * sampleRaster(northwardMs, lats[index], lons[index]);
    }
  }
  return (getValue) => (lat, lon) =>
    getValue(sampleRaster(originLats, lat, lon), sampleRaster(originLons, lat, lon));
}

/** Returns `raster` bent slightly by the eddies, for features that the seabed holds in position. */
export function createMeanderingField(raster: Raster, { eastwardMs, northwardMs }: Eddies): Field {
  const degPerMs = MEANDER_DAYS * DEG_PER_DAY_PER_MS;
  return (lat, lon) =>
    sampleRaster(
      raster,
      lat - degPerMs * sampleRaster(northwardMs, lat, lon),
      lon - degPerMs * sampleRaster(eastwardMs, lat, lon),
    );
}

/** Returns the eastward and the northward velocity in m/s. */
export function createCurrentFields(ocean: Ocean, epochDay: number): Field[] {
  const eddies = buildEddies(ocean, epochDay);
  return (["eastwardMs", "northwardMs"] as const).map((component): Field => {
    const getMeanMs = createMeanderingField(ocean.circulation[component], eddies);
    return (lat, lon) => getMeanMs(lat, lon) + sampleRaster(eddies[component], lat, lon);
  });
}
