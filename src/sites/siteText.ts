import { t } from "i18next";
import { formatShortMonth } from "@/i18n/dates";
import {
  formatTemperature,
  formatVisibility,
  joinQuantity,
  markApproximate,
  type Quantity,
} from "@/i18n/quantities";
import type { UnitSystem } from "@/i18n/units";
import type { Reading, Series } from "./conditions/siteConditions";
import { findClearestMonths, type MonthSpan } from "./conditions/statistics";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_SITE_COUNT } from "./siteSchema";

/** The interpolation values of the strings that quote a limit. */
export const SITE_LIMITS = {
  maxNameLength: MAX_NAME_LENGTH,
  maxNotesLength: MAX_NOTES_LENGTH,
  maxSiteCount: MAX_SITE_COUNT,
};

export function formatVisibilityReading(reading: Reading, units: UnitSystem): Quantity {
  return markApproximate(formatVisibility(reading.value, units), reading.isApproximate);
}

export function formatTemperatureReading(reading: Reading, units: UnitSystem): Quantity {
  return markApproximate(formatTemperature(reading.value, units), reading.isApproximate);
}

export function describeVisibility(visibilityM: number | null, units: UnitSystem): string {
  return visibilityM === null
    ? t("sites.noData")
    : joinQuantity(formatVisibility(visibilityM, units));
}

function formatMonthSpan({ firstIndex, lastIndex }: MonthSpan): string {
  const firstMonth = formatShortMonth(firstIndex);
  if (firstIndex === lastIndex) return firstMonth;
  return t("sites.seasons.monthSpan", { firstMonth, lastMonth: formatShortMonth(lastIndex) });
}

/** "Clearest Mar–Apr, Oct" */
export function describeClearestMonths(monthlyVisM: Series): string {
  const months = findClearestMonths(monthlyVisM).map(formatMonthSpan).join(", ");
  return months ? t("sites.seasons.clearest", { months }) : t("sites.seasons.constant");
}
