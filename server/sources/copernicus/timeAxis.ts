import { getUtcDate, type DataDate } from "@core/dataDates";
import { DayNotReleasedError } from "../sources";
import type { DatasetVersion } from "./catalogue";

type TimeAxis = Pick<DatasetVersion, "properties" | "timeCoordinates">;

/** The dataset has dropped the day, or never had it. Another dataset may have it. */
export class DayUnavailableError extends Error {
  override name = "DayUnavailableError";
}

/** Datasets stamp a day at different times of day, so time steps are compared by UTC date. */
function listAxisDates({ timeCoordinates: times }: TimeAxis): DataDate[] {
  const timesMs =
    times.type === "explicit"
      ? times.values
      : Array.from({ length: times.len }, (_, index) => times.min + index * times.step);
  return timesMs.map((timeMs) => getUtcDate(new Date(timeMs)));
}

/** Lists the dates that have data, oldest first. The axis itself also keeps expired dates. */
export function listValidDates(axis: TimeAxis): DataDate[] {
  const { admp_valid_start_date: startTime, admp_valid_start_index: startIndex } = axis.properties;
  const dates = listAxisDates(axis);
  if (!startTime) return dates.slice(startIndex ?? 0);

  const startDate = getUtcDate(startTime);
  return dates.filter((date) => date >= startDate);
}

/** The last `forecastDayCount` time steps are forecasts, and count as not released. */
export function findTimeIndex(axis: TimeAxis, date: DataDate, forecastDayCount = 0): number {
  const dates = listAxisDates(axis);
  const newestDate = dates.at(-1 - forecastDayCount);
  if (newestDate === undefined || date > newestDate) {
    throw new DayNotReleasedError(`${date} is not released yet`);
  }

  const updatingStartTime = axis.properties.admp_updating_start_date;
  if (updatingStartTime && date >= getUtcDate(updatingStartTime)) {
    throw new DayNotReleasedError(`${date} is being rewritten by the provider`);
  }

  if (!listValidDates(axis).includes(date)) {
    throw new DayUnavailableError(`${date} has expired or is missing from the dataset`);
  }
  return dates.indexOf(date);
}
