import type { DataDate } from "@core/dataDates";
import { getCellsPerDegree } from "@core/valueGrid";
import {
  createChlorophyllField,
  createMonthlySecchiField,
  createSecchiField,
} from "@dev/ocean/clarity";
import { createCloudField } from "@dev/ocean/cloud";
import { createCurrentFields } from "@dev/ocean/flow";
import { getEpochDay, loadOcean, type Ocean } from "@dev/ocean/ocean";
import type { Field } from "@dev/ocean/raster";
import { createTemperatureField } from "@dev/ocean/temperature";
import { createDepthField } from "@dev/ocean/terrain";
import { isLandCell } from "@server/pipeline/landMask";
import { getSampleDegrees, type SourceGrid } from "@server/sources/sourceGrid";
import type { GridLayerId } from "@server/sources/sources";

/** Coarser than the step of a tile and finer than the readout's. It keeps a month within 2 GB. */
const SECCHI_STEP_M = 0.05;

export type GridContent =
  | { sourceId: GridLayerId; date: DataDate }
  | { sourceId: "bathy" }
  | { sourceId: "climatology"; month: number };

export interface GridTask {
  content: GridContent;
  zoom: number;
  /** In shared memory. Its samples are centres of the value-tile cells of `zoom`. */
  grid: SourceGrid;
}

function createObservedSecchiField(ocean: Ocean, epochDay: number): Field {
  const getCloud = createCloudField(ocean, epochDay);
  const getSecchiM = createSecchiField(ocean, epochDay);
  return (lat, lon) =>
    getCloud(lat, lon) > 0 ? NaN : Math.round(getSecchiM(lat, lon) / SECCHI_STEP_M) * SECCHI_STEP_M;
}

/** Only `vis` has cloud gaps. The real `sst` and `chl` layers have a gap-free second source. */
function createBandFields(ocean: Ocean, content: GridContent): Field[] {
  switch (content.sourceId) {
    case "vis":
      return [createObservedSecchiField(ocean, getEpochDay(content.date))];
    case "sst":
      return [createTemperatureField(ocean, getEpochDay(content.date))];
    case "chl":
      return [createChlorophyllField(ocean, getEpochDay(content.date))];
    case "currents":
      return createCurrentFields(ocean, getEpochDay(content.date));
    case "bathy":
      return [createDepthField(ocean.terrain, ocean.noise)];
    case "climatology":
      return [createMonthlySecchiField(ocean, content.month)];
  }
}

/** Fills the water cells of `grid`. */
export async function renderGrid({ content, zoom, grid }: GridTask): Promise<void> {
  const ocean = await loadOcean();
  const { latitude, longitude, bands } = grid;
  const mask = content.sourceId === "vis" ? ocean.terrain.shoreMask : ocean.terrain.landMask;
  const firstRow = Math.floor((90 - latitude.firstDegrees) * getCellsPerDegree(zoom));
  const firstColumn = Math.floor((longitude.firstDegrees + 180) * getCellsPerDegree(zoom));

  createBandFields(ocean, content).forEach((getValue, bandIndex) => {
    const band = bands[bandIndex];
    for (let row = 0; row < latitude.sampleCount; row += 1) {
      const lat = getSampleDegrees(latitude, row);
      for (let column = 0; column < longitude.sampleCount; column += 1) {
        if (isLandCell(mask, zoom, firstColumn + column, firstRow + row)) continue;
        band[row * longitude.sampleCount + column] = getValue(
          lat,
          getSampleDegrees(longitude, column),
        );
      }
    }
  });
}
