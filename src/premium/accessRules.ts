// Every decision on what is free and what is premium.
import { countDaysBetween, type DataDate } from "@core/dataDates";
import { LAYER_DEFINITIONS, type LayerId } from "@core/layers";
import type { Entitlement } from "./billing";

/** The days before a layer's `latestDate` that a free user can pick. */
const FREE_HISTORY_DAY_COUNT = 3;

/** Returns 0 without premium, and Infinity for an entitlement that never expires. */
export function getRemainingPremiumMs(entitlement: Entitlement | null, nowMs: number): number {
  if (!entitlement?.premium) return 0;
  if (entitlement.expiresAt === null) return Infinity;
  return Math.max(Date.parse(entitlement.expiresAt) - nowMs, 0);
}

/** Applies to the layer's tiles and to its values in readouts and trends. */
export function canUseLayer(layerId: LayerId, isPremium: boolean): boolean {
  return isPremium || !LAYER_DEFINITIONS[layerId].premium;
}

export function canPickDate(date: DataDate, latestDate: DataDate, isPremium: boolean): boolean {
  return isPremium || countDaysBetween(date, latestDate) <= FREE_HISTORY_DAY_COUNT;
}

export function canCompareSites(isPremium: boolean): boolean {
  return isPremium;
}
