import { minBy } from "es-toolkit";
import { canPickDate } from "@/premium/accessRules";
import type { Layer } from "@core/apiSchemas";
import { addDays, listDates, type DataDate } from "@core/dataDates";

const MAX_DAYS_BACK = 30;

export interface ScrubberDay {
  date: DataDate;
  availability: "available" | "locked" | "unpublished";
}

interface PublishedDays extends Pick<Layer, "latestDate"> {
  publishedDates: readonly DataDate[];
}

/** Returns the newest published day on or before `date`, which is the day that `/point` reads. */
export function findPublishedDate(layer: PublishedDays, date: DataDate): DataDate | null {
  return layer.publishedDates.findLast((publishedDate) => publishedDate <= date) ?? null;
}

/** Lists the days oldest first. `defaultDate`, which can be the offline fallback, is never locked. */
export function listScrubberDays(
  { latestDate, publishedDates }: PublishedDays,
  defaultDate: DataDate | null,
  isPremium: boolean,
): ScrubberDay[] {
  if (latestDate === null) return [];

  const dates = listDates(addDays(latestDate, -MAX_DAYS_BACK), latestDate);
  if (defaultDate && defaultDate < dates[0]) dates.unshift(defaultDate);

  return dates.map((date) => {
    if (date === defaultDate) return { date, availability: "available" };
    if (!publishedDates.includes(date)) return { date, availability: "unpublished" };
    return {
      date,
      availability: canPickDate(date, latestDate, isPremium) ? "available" : "locked",
    };
  });
}

export function findNearestAvailableDay(
  days: ScrubberDay[],
  dayIndex: number,
): ScrubberDay | undefined {
  const availableDays = days.filter(({ availability }) => availability === "available");
  return minBy(availableDays, (day) => Math.abs(days.indexOf(day) - dayIndex));
}
