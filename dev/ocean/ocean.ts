import { countDaysBetween, type DataDate } from "@core/dataDates";
import { once } from "es-toolkit";
import { buildEddyStrength } from "./flow";
import { buildMeanAttenuation, type MeanAttenuation } from "./meanAttenuation";
import { buildMeanCirculation, type MeanCirculation } from "./meanCirculation";
import { createNoiseTextures, type NoiseTextures } from "./noise";
import type { Raster } from "./raster";
import { loadTerrain, type Terrain } from "./terrain";

/** The part of the sample ocean that is the same on every day. */
export interface Ocean {
  terrain: Terrain;
  noise: NoiseTextures;
  attenuation: MeanAttenuation;
  circulation: MeanCirculation;
  eddyStrength: Raster;
}

export const loadOcean = once(async (): Promise<Ocean> => {
  const terrain = await loadTerrain();
  const circulation = buildMeanCirculation();
  return {
    terrain,
    noise: createNoiseTextures(),
    attenuation: buildMeanAttenuation(terrain),
    circulation,
    eddyStrength: buildEddyStrength(terrain, circulation),
  };
});

export function getEpochDay(date: DataDate): number {
  return countDaysBetween("1970-01-01", date);
}
