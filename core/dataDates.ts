import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import * as z from "zod";

dayjs.extend(utc);

const DATA_DATE_FORMAT = "YYYY-MM-DD";

/** A UTC calendar day as `YYYY-MM-DD`. Such strings sort and compare chronologically. */
export type DataDate = string;

export const dataDateSchema = z.iso.date();

export function getUtcDate(timestamp: Date): DataDate {
  return dayjs.utc(timestamp).format(DATA_DATE_FORMAT);
}

export function addDays(date: DataDate, dayCount: number): DataDate {
  return dayjs.utc(date).add(dayCount, "day").format(DATA_DATE_FORMAT);
}

export function getUtcYesterday(): DataDate {
  return addDays(getUtcDate(new Date()), -1);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: DataDate, endDate: DataDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), "day");
}

/** Lists the days from `firstDate` to `lastDate` inclusive, oldest first. */
export function listDates(firstDate: DataDate, lastDate: DataDate): DataDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}
