import { MONTH_COUNT } from "@core/apiSchemas";
import { withLayerLock } from "@server/database/layerLock";
import { findTile, insertTiles } from "@server/database/tiles";
import { assertGridHasData, type GridFactory, type SourceGrid } from "@server/sources/sourceGrid";
import { range } from "es-toolkit";
import type { PipelineContext } from "./pipelineContext";

const MAX_YEAR_COUNT = 5;

/** A month is stored in one transaction with a row for every tile, so one row implies the rest. */
async function isMonthStored({ database, sources }: PipelineContext, month: number) {
  const firstTile = { z: sources.climatology.maxZoom, x: 0, y: 0 };
  return (await findTile(database, { climatologyMonth: month }, firstTile)) !== undefined;
}

/** Updates the running mean of each cell that is valid in `values`. */
function addToMeans(means: Float32Array, counts: Uint8Array, values: Float32Array): void {
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;

    const previousMean = counts[index] === 0 ? 0 : means[index];
    counts[index] += 1;
    means[index] = previousMean + (values[index] - previousMean) / counts[index];
  }
}

/** Reads one year at a time, so memory does not depend on the number of years. */
async function readMeanGrid(
  { sources, gridPool }: PipelineContext,
  month: number,
  createGrid: GridFactory,
): Promise<SourceGrid> {
  const years = await sources.climatology.listCompleteYears();
  let meanGrid: SourceGrid | undefined;
  let counts: Uint8Array | undefined;

  for (const year of years.slice(-MAX_YEAR_COUNT)) {
    await gridPool.withGrids(async (createYearGrid) => {
      const grid = await sources.climatology.readMonth(year, month, createYearGrid);
      assertGridHasData(grid);
      meanGrid ??= createGrid(grid, 1);
      counts ??= new Uint8Array(grid.bands[0].length);
      addToMeans(meanGrid.bands[0], counts, grid.bands[0]);
    });
  }
  if (!meanGrid) throw new Error("The monthly Secchi source has no year with all twelve months");
  return meanGrid;
}

export async function listMissingClimatologyMonths(context: PipelineContext): Promise<number[]> {
  const months = range(1, MONTH_COUNT + 1);
  const storedFlags = await Promise.all(months.map((month) => isMonthStored(context, month)));
  return months.filter((_, index) => !storedFlags[index]);
}

/** Stores the mean Secchi depth of a calendar month, unless it is stored already. */
export function buildClimatologyMonth(context: PipelineContext, month: number): Promise<void> {
  const { maxZoom } = context.sources.climatology;
  return withLayerLock(context.database, "climatology", async (connection) => {
    if (await isMonthStored({ ...context, database: connection }, month)) return;

    const tiles = await context.gridPool.withGrids(async (createGrid) => {
      const grids = [await readMeanGrid(context, month, createGrid)];
      return context.tileBuilder.buildGlobalPyramid({ layerId: "vis", maxZoom, grids });
    });

    // The climatology is read only at points, so its lower zooms are not stored.
    const baseTiles = tiles.filter(({ z }) => z === maxZoom);
    await connection
      .transaction()
      .execute((transaction) => insertTiles(transaction, { climatologyMonth: month }, baseTiles));
  });
}
