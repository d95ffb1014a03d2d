// A data date is a calendar label. dayjs parses it as local midnight, so it is never shifted.
import dayjs from "dayjs";
import { t } from "i18next";
import { countDaysBetween, type DataDate } from "@core/dataDates";

/** Returns the device's calendar day at `timestamp`, which defaults to now. */
export function getLocalDate(timestamp?: string | number): DataDate {
  return dayjs(timestamp).format("YYYY-MM-DD");
}

/** "7 Jan" */
export function formatShortDate(date: DataDate): string {
  return dayjs(date).format("D MMM");
}

/** "Thu" */
export function formatWeekday(date: DataDate): string {
  return dayjs(date).format("ddd");
}

/** "7" */
export function formatDayOfMonth(date: DataDate): string {
  return dayjs(date).format("D");
}

/** "Thu 7 Jan" */
export function formatWeekdayDate(date: DataDate): string {
  return dayjs(date).format("ddd D MMM");
}

/** "7 Jan 2027" */
export function formatFullDate(date: DataDate): string {
  return dayjs(date).format("D MMM YYYY");
}

/** "today", "yesterday" or "2 days ago", counted to the device's calendar day. */
export function formatDateAge(date: DataDate): string {
  const dayCount = countDaysBetween(date, getLocalDate());
  if (dayCount <= 0) return t("common.dates.today");
  return dayCount === 1 ? t("common.dates.yesterday") : t("common.dates.daysAgo", { dayCount });
}

/** "June" for a `monthIndex` of 5. */
export function formatMonth(monthIndex: number): string {
  return dayjs().month(monthIndex).format("MMMM");
}

/** "Jun" for a `monthIndex` of 5. */
export function formatShortMonth(monthIndex: number): string {
  return dayjs().month(monthIndex).format("MMM");
}
