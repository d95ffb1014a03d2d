// The server and the app both sample through this module, so a point reads the same offline.
import type { HistoryDay, Observation, PointSample } from "./apiSchemas";
import { addDays, countDaysBetween, getUtcDate, type DataDate } from "./dataDates";
import { convertRadiansToDegrees, type Position } from "./geography";
import type { ValueLayerId } from "./layers";
import { roundToDecimals, wrapToModulus } from "./numbers";
import { decodeValue, VALUE_ENCODINGS } from "./valueEncoding";
import { getAgeDays, isDilatedCell, MAX_AGE_DAYS, readCellCode, type ValueTile } from "./valueTile";
import { estimateVisibilityM } from "./visibility";

/** Enough for the finest encoding step; rounding to it removes floating-point error. */
const VALUE_DECIMAL_COUNT = 3;

export interface CellSample {
  /** One value per band. */
  values: number[];
  ageDays: number;
  isDilated: boolean;
}

/** A cell of the tile that was published for `tileDate`. `cell` is null when it has no data. */
interface DatedCell {
  tileDate: DataDate;
  cell: CellSample | null;
}

/** The cells at one position. A layer without a tile there is omitted. */
export interface PointCells {
  vis?: DatedCell;
  sst?: DatedCell;
  chl?: DatedCell;
  currents?: DatedCell;
  bathy?: CellSample | null;
}

interface ObservedValues {
  values: number[];
  observation: Observation;
}

/** Returns null when the cell has no data. */
export function sampleCell(
  layerId: ValueLayerId,
  tile: ValueTile,
  cellIndex: number,
): CellSample | null {
  const values = tile.bands.map((band) => {
    const value = decodeValue(VALUE_ENCODINGS[layerId], readCellCode(band, cellIndex));
    return roundToDecimals(value, VALUE_DECIMAL_COUNT);
  });
  if (values.some(Number.isNaN)) return null;

  const cellFlags = tile.flags[cellIndex];
  return { values, ageDays: getAgeDays(cellFlags), isDilated: isDilatedCell(cellFlags) };
}

function getCellQuality(cell: CellSample): Observation["quality"] {
  return cell.isDilated ? "dilated" : "satellite";
}

function getRecentValues(datedCell?: DatedCell, requestedDate?: DataDate): ObservedValues | null {
  if (!datedCell?.cell) return null;

  const { tileDate, cell } = datedCell;
  const date = addDays(tileDate, -cell.ageDays);
  if (requestedDate && countDaysBetween(date, requestedDate) > MAX_AGE_DAYS) return null;
  return { values: cell.values, observation: { date, quality: getCellQuality(cell) } };
}

export function getFlowDirectionDeg([eastwardMs, northwardMs]: number[]): number {
  const directionDeg = convertRadiansToDegrees(Math.atan2(eastwardMs, northwardMs));
  return wrapToModulus(Math.round(directionDeg), 360);
}

/** Drops each value that is more than `MAX_AGE_DAYS` older than `requestedDate`. */
export function buildPointSample(
  { lat, lon }: Position,
  cells: PointCells,
  requestedDate?: DataDate,
): PointSample {
  const vis = getRecentValues(cells.vis, requestedDate);
  const sst = getRecentValues(cells.sst, requestedDate);
  const chl = getRecentValues(cells.chl, requestedDate);
  const currents = getRecentValues(cells.currents, requestedDate);
  return {
    lat,
    lon,
    date: vis?.observation.date ?? requestedDate ?? cells.vis?.tileDate ?? getUtcDate(new Date()),
    secchiM: vis ? vis.values[0] : null,
    visM: vis ? estimateVisibilityM(vis.values[0]) : null,
    visQuality: vis ? vis.observation.quality : "none",
    sstC: sst ? sst.values[0] : null,
    chlMgM3: chl ? chl.values[0] : null,
    currentSpeedMs: currents ? roundToDecimals(Math.hypot(...currents.values), 2) : null,
    currentDirDeg: currents ? getFlowDirectionDeg(currents.values) : null,
    depthM: cells.bathy ? cells.bathy.values[0] : null,
    observations: {
      vis: vis?.observation ?? null,
      sst: sst?.observation ?? null,
      chl: chl?.observation ?? null,
      currents: currents?.observation ?? null,
    },
  };
}

/** Reports only cells observed on `date`, so a carried-forward value never enters a trend. */
export function buildHistoryDay(
  date: DataDate,
  visCell: CellSample | null,
  sstCell: CellSample | null,
): HistoryDay {
  const isVisibilityObserved = visCell?.ageDays === 0;
  return {
    date,
    visM: isVisibilityObserved ? estimateVisibilityM(visCell.values[0]) : null,
    visQuality: isVisibilityObserved ? getCellQuality(visCell) : "none",
    sstC: sstCell?.ageDays === 0 ? sstCell.values[0] : null,
  };
}
