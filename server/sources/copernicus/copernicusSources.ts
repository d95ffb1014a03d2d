import { MONTH_COUNT } from "@core/apiSchemas";
import type { DataDate } from "@core/dataDates";
import { LAYER_DEFINITIONS } from "@core/layers";
import { countBy } from "es-toolkit";
import type { GridFactory, SourceGrid } from "../sourceGrid";
import type { GridSource, MonthlySecchiSource } from "../sources";
import { findDatasetVersion } from "./catalogue";
import type { CopernicusClient } from "./copernicusClient";
import { DATASETS, type Dataset } from "./datasets";
import { DayUnavailableError, findTimeIndex, listValidDates } from "./timeAxis";
import { readGrid } from "./zarrGrid";
import { openZarrStore } from "./zarrStore";

async function readDatasetDay(
  client: CopernicusClient,
  dataset: Dataset,
  date: DataDate,
  createGrid: GridFactory,
): Promise<SourceGrid> {
  const version = await findDatasetVersion(client, dataset);
  const timeIndex = findTimeIndex(version, date, dataset.forecastDayCount);
  const store = await openZarrStore(client, version.storeUrl);
  const grid = await readGrid(store, dataset.variables, timeIndex, createGrid);

  // This throws if the provider began to rewrite or to delete the day during the download.
  findTimeIndex(await findDatasetVersion(client, dataset), date);
  return grid;
}

/** Reads `dataset`, or `multiYearDataset` for a day that `dataset` no longer has. */
export function createDatasetSource(
  client: CopernicusClient,
  name: string,
  dataset: Dataset,
  multiYearDataset?: Dataset,
): GridSource {
  return {
    name,
    async readDay(date, createGrid) {
      try {
        return await readDatasetDay(client, dataset, date, createGrid);
      } catch (error) {
        if (!multiYearDataset || !(error instanceof DayUnavailableError)) throw error;
        return readDatasetDay(client, multiYearDataset, date, createGrid);
      }
    },
  };
}

export function createMonthlySecchiSource(client: CopernicusClient): MonthlySecchiSource {
  const dataset = DATASETS.secchiMonthly;
  const listMonthDates = async () => listValidDates(await findDatasetVersion(client, dataset));

  return {
    maxZoom: LAYER_DEFINITIONS.vis.maxZoom,

    async listCompleteYears() {
      const monthCounts = countBy(await listMonthDates(), (date) => date.slice(0, 4));
      return Object.keys(monthCounts)
        .filter((year) => monthCounts[year] === MONTH_COUNT)
        .map(Number);
    },

    async readMonth(year, month, createGrid) {
      const yearMonth = `${year}-${String(month).padStart(2, "0")}`;
      const date = (await listMonthDates()).find((monthDate) => monthDate.startsWith(yearMonth));
      if (!date) throw new Error(`${dataset.datasetId} has no time step in ${yearMonth}`);
      return readDatasetDay(client, dataset, date, createGrid);
    },
  };
}
