import {
  HISTORY_DAY_COUNT,
  MONTH_COUNT,
  type ClimatologyMonth,
  type HistoryDay,
  type PointSample,
} from "@core/apiSchemas";
import { addDays, getUtcDate, listDates, type DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import type { ValueLayerId } from "@core/layers";
import { buildHistoryDay, buildPointSample, type DatedCell } from "@core/pointSampler";
import { locateCell } from "@core/valueGrid";
import { estimateVisibilityM } from "@core/visibility";
import { findLatestDates } from "@server/database/dailyRuns";
import type { Database } from "@server/database/schema";
import type { Sources } from "@server/sources/sources";
import { compact, range } from "es-toolkit";
import type { CellReader } from "./cellReader";

interface QueryContext {
  database: Database;
  sources: Sources;
  readCells: CellReader;
}

function readLayerCells(
  { sources, readCells }: QueryContext,
  layerId: ValueLayerId,
  dates: (DataDate | null)[],
  position: Position,
) {
  const tileSets = dates.map((date) => ({ layerId, date }));
  return readCells(layerId, tileSets, locateCell(position, sources[layerId].maxZoom));
}

export async function queryPoint(
  context: QueryContext,
  position: Position,
  date?: DataDate,
): Promise<PointSample> {
  const tileDates = await findLatestDates(context.database, date);

  async function readDatedCell(
    layerId: Exclude<ValueLayerId, "bathy">,
  ): Promise<DatedCell | undefined> {
    const tileDate = tileDates[layerId];
    if (!tileDate) return undefined;
    const [cell] = await readLayerCells(context, layerId, [tileDate], position);
    return { tileDate, cell };
  }

  const [vis, sst, chl, currents, [bathy]] = await Promise.all([
    readDatedCell("vis"),
    readDatedCell("sst"),
    readDatedCell("chl"),
    readDatedCell("currents"),
    readLayerCells(context, "bathy", [null], position),
  ]);
  return buildPointSample(position, { vis, sst, chl, currents, bathy }, date);
}

/** Before the first run of either layer, the history ends yesterday. */
async function listHistoryDates(database: Database): Promise<DataDate[]> {
  const { vis, sst } = await findLatestDates(database);
  const lastDate = compact([vis, sst]).sort().at(-1) ?? addDays(getUtcDate(new Date()), -1);
  return listDates(addDays(lastDate, 1 - HISTORY_DAY_COUNT), lastDate);
}

export async function queryHistory(
  context: QueryContext,
  position: Position,
): Promise<HistoryDay[]> {
  const dates = await listHistoryDates(context.database);
  const [visCells, sstCells] = await Promise.all([
    readLayerCells(context, "vis", dates, position),
    readLayerCells(context, "sst", dates, position),
  ]);
  return dates.map((date, index) => buildHistoryDay(date, visCells[index], sstCells[index]));
}

export async function queryClimatology(
  { sources, readCells }: QueryContext,
  position: Position,
): Promise<ClimatologyMonth[]> {
  const tileSets = range(1, MONTH_COUNT + 1).map((climatologyMonth) => ({ climatologyMonth }));
  const cells = await readCells("vis", tileSets, locateCell(position, sources.climatology.maxZoom));
  return cells.map((cell, index) => ({
    month: index + 1,
    visM: cell && estimateVisibilityM(cell.values[0]),
  }));
}
