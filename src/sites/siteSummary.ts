import { compact } from "es-toolkit";
import { t } from "i18next";
import { formatShortDate } from "@/i18n/dates";
import { joinQuantity } from "@/i18n/quantities";
import type { UnitSystem } from "@/i18n/units";
import { addDays, countDaysBetween, type DataDate } from "@core/dataDates";
import { findLastReading, type History, type SiteConditions } from "./conditions/siteConditions";
import type { LoadStatus } from "./hooks/useLoadStatus";
import { formatTemperatureReading, formatVisibilityReading } from "./siteText";

/** The two layers are often published a day apart. */
const MAX_TEMPERATURE_LAG_DAYS = 1;

interface SummaryContext {
  units: UnitSystem;
  canShowTemperature: boolean;
  loadStatus: LoadStatus;
  /** A visibility reading from before this date is marked as older. */
  oldestCurrentDate: DataDate;
}

function describeMissingVisibility(history: History | undefined, loadStatus: LoadStatus): string {
  if (!history) return t(`sites.list.missingHistory.${loadStatus}`);
  const lastReading = findLastReading(history, "visM");
  if (!lastReading) return t("sites.list.noReadings");
  const dayCount = countDaysBetween(lastReading.date, history.lastDate);
  return t("sites.list.cloudDays", { dayCount });
}

/** Returns the text of a site's row in the list. */
export function summarizeConditions(
  { visibility, temperature, history }: SiteConditions,
  { units, canShowTemperature, loadStatus, oldestCurrentDate }: SummaryContext,
) {
  // A row has one date, which an older temperature must not appear to share.
  const rowDate = visibility?.date ?? oldestCurrentDate;
  const isTemperatureShown =
    canShowTemperature &&
    temperature !== undefined &&
    temperature.date >= addDays(rowDate, -MAX_TEMPERATURE_LAG_DAYS);

  const details = compact([
    isTemperatureShown && joinQuantity(formatTemperatureReading(temperature, units)),
    visibility ? formatShortDate(visibility.date) : describeMissingVisibility(history, loadStatus),
  ]);
  return {
    visibilityText: visibility
      ? joinQuantity(formatVisibilityReading(visibility, units))
      : t("sites.noData"),
    detailText: details.join(visibility ? t("common.detailSeparator") : "\n"),
    isStale: rowDate < oldestCurrentDate,
    isLoading: !visibility && !history && loadStatus === "loading",
  };
}
