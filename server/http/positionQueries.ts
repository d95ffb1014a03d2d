import {
  HISTORY_DAY_COUNT,
  MONTH_COUNT,
  type ClimatologyMonth,
  type HistoryDay,
  type PointSample,
} from "@core/apiSchemas";
import { addDays, getUtcYesterday, listDates, type DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { valueLayerIdSchema, type ValueLayerId } from "@core/layers";
import { buildHistoryDay, buildPointSample, type PointCells } from "@core/pointSampler";
import { locateCell } from "@core/valueGrid";
import { estimateVisibilityM } from "@core/visibility";
import { readCells, type CellRequest } from "@server/database/cells";
import { findLatestDates } from "@server/database/dailyRuns";
import type { Database } from "@server/database/schema";
import type { Sources } from "@server/sources/sources";
import { chunk, compact, range } from "es-toolkit";

const DAILY_VALUE_LAYER_IDS = valueLayerIdSchema.exclude(["bathy"]).options;

interface QueryContext {
  database: Database;
  sources: Sources;
}

function createCellRequest(
  sources: Sources,
  position: Position,
  tileSet: { layerId: ValueLayerId; date: DataDate | null },
): CellRequest {
  const { layerId } = tileSet;
  return { layerId, tileSet, ...locateCell(position, sources[layerId].maxZoom) };
}

export async function queryPoint(
  { database, sources }: QueryContext,
  position: Position,
  requestedDate?: DataDate,
): Promise<PointSample> {
  const latestDates = await findLatestDates(database, requestedDate);
  const publishedDays = DAILY_VALUE_LAYER_IDS.flatMap((layerId) => {
    const date = latestDates[layerId];
    return date ? [{ layerId, date }] : [];
  });

  const [bathy, ...dailyCells] = await readCells(database, [
    createCellRequest(sources, position, { layerId: "bathy", date: null }),
    ...publishedDays.map((day) => createCellRequest(sources, position, day)),
  ]);
  const cells: PointCells = { bathy };
  publishedDays.forEach(({ layerId, date }, index) => {
    cells[layerId] = { tileDate: date, cell: dailyCells[index] };
  });
  return buildPointSample(position, cells, requestedDate);
}

/** Before the first run of either layer, the history ends yesterday. */
async function listHistoryDates(database: Database): Promise<DataDate[]> {
  const { vis, sst } = await findLatestDates(database);
  const lastDate = compact([vis, sst]).sort().at(-1) ?? getUtcYesterday();
  return listDates(addDays(lastDate, 1 - HISTORY_DAY_COUNT), lastDate);
}

export async function queryHistory(
  { database, sources }: QueryContext,
  position: Position,
): Promise<HistoryDay[]> {
  const dates = await listHistoryDates(database);
  const requests = dates.flatMap((date) => [
    createCellRequest(sources, position, { layerId: "vis", date }),
    createCellRequest(sources, position, { layerId: "sst", date }),
  ]);
  const cellPairs = chunk(await readCells(database, requests), 2);
  return cellPairs.map(([visCell, sstCell], index) =>
    buildHistoryDay(dates[index], visCell, sstCell),
  );
}

export async function queryClimatology(
  { database, sources }: QueryContext,
  position: Position,
): Promise<ClimatologyMonth[]> {
  const location = locateCell(position, sources.climatology.maxZoom);
  const requests = range(1, MONTH_COUNT + 1).map((climatologyMonth): CellRequest => ({
    layerId: "vis",
    tileSet: { climatologyMonth },
    ...location,
  }));
  const cells = await readCells(database, requests);
  return cells.map((cell, index) => ({
    month: index + 1,
    visM: cell && estimateVisibilityM(cell.values[0]),
  }));
}
