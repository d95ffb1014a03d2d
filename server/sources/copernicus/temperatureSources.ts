import type { SourceGrid } from "../sourceGrid";
import type { GridSource } from "../sources";
import type { CopernicusClient } from "./copernicusClient";
import { createDatasetSource } from "./copernicusSources";
import { DATASETS } from "./datasets";

const BEST_QUALITY_LEVEL = 5;
const ZERO_CELSIUS_KELVIN = 273.15;

/** The lower levels include cells that undetected cloud has cooled. */
function keepBestQuality(grid: SourceGrid): SourceGrid {
  const [temperatures, qualityLevels] = grid.bands;
  for (let index = 0; index < temperatures.length; index++) {
    if (qualityLevels[index] !== BEST_QUALITY_LEVEL) temperatures[index] = NaN;
  }
  return { ...grid, bands: [temperatures] };
}

function convertKelvinToCelsius(grid: SourceGrid): SourceGrid {
  const [temperatures] = grid.bands;
  for (let index = 0; index < temperatures.length; index++) {
    temperatures[index] -= ZERO_CELSIUS_KELVIN;
  }
  return grid;
}

function transformSource(
  source: GridSource,
  transformGrid: (grid: SourceGrid) => SourceGrid,
): GridSource {
  return {
    name: source.name,
    readDay: async (date, createGrid) => transformGrid(await source.readDay(date, createGrid)),
  };
}

/** Returns ODYSSEA's observations and then OSTIA's gap-free analysis, both in °C. */
export function createTemperatureSources(client: CopernicusClient): GridSource[] {
  const kelvinSources = [
    transformSource(createDatasetSource(client, "ODYSSEA", DATASETS.odyssea), keepBestQuality),
    createDatasetSource(client, "OSTIA", DATASETS.ostia),
  ];
  return kelvinSources.map((source) => transformSource(source, convertKelvinToCelsius));
}
