import { z } from "zod";
import type { CachedPoint } from "@/offline/tiles/cachedPoints";
import { HISTORY_DAY_COUNT, MONTH_COUNT, type HistoryDay } from "@core/apiSchemas";
import { addDays, countDaysBetween, dataDateSchema, type DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { MAX_AGE_DAYS } from "@core/valueTile";

const seriesSchema = z.array(z.number().nullable());

/** One value per day or month. Null means that nothing was observed. */
export type Series = readonly (number | null)[];

const readingSchema = z.object({
  value: z.number(),
  date: dataDateSchema,
  isApproximate: z.boolean(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Stored by column, which takes a fifth of the bytes of the server's rows. */
const historySchema = z.object({
  /** The server's `dataRevision` when the history was requested. */
  dataRevision: z.string(),
  lastDate: dataDateSchema,
  visM: seriesSchema.length(HISTORY_DAY_COUNT),
  sstC: seriesSchema.length(HISTORY_DAY_COUNT),
  dilatedDayIndexes: z.array(z.int()),
});
export type History = z.infer<typeof historySchema>;

export const siteConditionsSchema = z
  .object({
    /** Absent when the newest observation was too old to report when it was read. */
    visibility: readingSchema,
    temperature: readingSchema,
    history: historySchema,
    seasons: z.object({ dataRevision: z.string(), visM: seriesSchema.length(MONTH_COUNT) }),
  })
  .partial();
export type SiteConditions = z.infer<typeof siteConditionsSchema>;

/** Conditions are keyed by position, so those of a moved site can never be shown for it. */
export function getPositionKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

export function createHistory(days: HistoryDay[], dataRevision: string): History {
  return {
    dataRevision,
    lastDate: days[days.length - 1].date,
    visM: days.map((day) => day.visM),
    sstC: days.map((day) => day.sstC),
    dilatedDayIndexes: days.flatMap((day, index) => (day.visQuality === "dilated" ? [index] : [])),
  };
}

export function getHistoryDate(lastDate: DataDate, dayIndex: number): DataDate {
  return addDays(lastDate, dayIndex + 1 - HISTORY_DAY_COUNT);
}

export type HistoryColumn = "visM" | "sstC";

export function getDayReading(
  history: History,
  column: HistoryColumn,
  dayIndex: number,
): Reading | undefined {
  const value = history[column][dayIndex] ?? null;
  if (value === null) return undefined;
  const isApproximate = column === "visM" && history.dilatedDayIndexes.includes(dayIndex);
  return { value, date: getHistoryDate(history.lastDate, dayIndex), isApproximate };
}

export function findLastReading(history: History, column: HistoryColumn): Reading | undefined {
  const dayIndex = history[column].findLastIndex((value) => value !== null);
  return getDayReading(history, column, dayIndex);
}

/** Applies the fallback limit of `GET /point`, so that a site needs only its history request. */
export function findRecentReading(
  history: History,
  column: HistoryColumn,
  latestDate?: DataDate | null,
): Reading | undefined {
  const reading = findLastReading(history, column);
  if (!reading) return undefined;
  const ageDays = countDaysBetween(reading.date, latestDate ?? history.lastDate);
  return ageDays <= MAX_AGE_DAYS ? reading : undefined;
}

/** Returns the layer's reading from the cached tiles, unless `history` already accounts for its day. */
export function findCachedReading(
  { sample, coarseLayerIds }: CachedPoint,
  layerId: "vis" | "sst",
  history?: History,
): Reading | undefined {
  const column = layerId === "vis" ? "visM" : "sstC";
  const value = sample[column];
  const observation = sample.observations[layerId];
  if (value === null || !observation) return undefined;

  // A coarse cell has the mean of the water around the site even on a day that the site was clouded.
  const isCoarse = coarseLayerIds.includes(layerId);
  const lastKnownDate =
    history && (isCoarse ? history.lastDate : findLastReading(history, column)?.date);
  if (lastKnownDate && observation.date <= lastKnownDate) return undefined;

  const isApproximate = isCoarse || observation.quality === "dilated";
  return { value, date: observation.date, isApproximate };
}

/** On equal dates `stored` wins, unless `candidate` is exact and `stored` is not. */
export function pickNewerReading(stored?: Reading, candidate?: Reading): Reading | undefined {
  if (!stored || !candidate) return stored ?? candidate;
  if (candidate.date !== stored.date) return candidate.date > stored.date ? candidate : stored;
  return stored.isApproximate && !candidate.isApproximate ? candidate : stored;
}
