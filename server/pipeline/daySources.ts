import { countDaysBetween, getUtcDate, type DataDate } from "@core/dataDates";
import { describeError } from "@server/describeError";
import { assertGridHasData, type GridFactory, type SourceGrid } from "@server/sources/sourceGrid";
import { DayNotReleasedError, type GridSource } from "@server/sources/sources";
import type { PipelineContext } from "./pipelineContext";

/** From 00:00 UTC on this day after its date, a day is published from the sources that answer. */
const ALL_SOURCES_DEADLINE_DAYS = 3;

export function requiresAllSources(date: DataDate, now: Date): boolean {
  return countDaysBetween(date, getUtcDate(now)) < ALL_SOURCES_DEADLINE_DAYS;
}

/**
 * Reads a day from every source, and returns the grids in the order of the sources. It throws
 * `DayNotReleasedError` only when every source that is missing has not released the day.
 */
export async function readDaySources(
  { logger, getCurrentTime }: Pick<PipelineContext, "logger" | "getCurrentTime">,
  gridSources: GridSource[],
  date: DataDate,
  createGrid: GridFactory,
): Promise<SourceGrid[]> {
  const results = await Promise.allSettled(
    gridSources.map(async (source) => {
      const grid = await source.readDay(date, createGrid);
      assertGridHasData(grid);
      return grid;
    }),
  );
  const grids = results.filter((result) => result.status === "fulfilled").map(({ value }) => value);
  const failures = results.flatMap((result, index) =>
    result.status === "rejected" ? [{ name: gridSources[index].name, error: result.reason }] : [],
  );
  if (failures.length === 0) return grids;

  const message = failures.map(({ name, error }) => `${name}: ${describeError(error)}`).join("; ");
  if (grids.length > 0 && !requiresAllSources(date, getCurrentTime())) {
    logger.warn({ date, error: message }, "Publishing a day without all of its sources");
    return grids;
  }

  const isUnreleased = failures.every(({ error }) => error instanceof DayNotReleasedError);
  throw isUnreleased ? new DayNotReleasedError(message) : new Error(message);
}
