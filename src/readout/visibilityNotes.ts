// What a visibility figure means to a diver. docs/visibility.md gives the evidence.
import { t } from "i18next";
import { formatLength, joinQuantity } from "@/i18n/quantities";
import type { UnitSystem } from "@/i18n/units";
import type { PointSample } from "@core/apiSchemas";
import type { PointReadout } from "./pointReadout";

/** Below this estimate, divers report more than the estimate too often for the range to hold. */
export const MIN_REPORT_RANGE_VISIBILITY_M = 10;
export const LOWER_REPORT_RATIO = 0.5;

/** Returns null where the range does not hold. */
export function formatReportRange(visM: number, units: UnitSystem): string | null {
  if (visM < MIN_REPORT_RANGE_VISIBILITY_M) return null;
  return t("readout.reportRange", {
    minimum: formatLength(visM * LOWER_REPORT_RATIO, units).value,
    maximum: joinQuantity(formatLength(visM, units)),
  });
}

export function isSeabedVisible({ depthM, visM }: Pick<PointSample, "depthM" | "visM">): boolean {
  return depthM !== null && visM !== null && depthM < visM;
}

export function getVisibilityQuality({ sample, coarseLayerIds }: PointReadout) {
  if (coarseLayerIds.includes("vis")) return "coarse";
  return sample.visQuality === "dilated" ? "dilated" : "satellite";
}
