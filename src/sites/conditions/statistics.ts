import { isNotNil, mean, range } from "es-toolkit";
import { MONTH_COUNT } from "@core/apiSchemas";
import { wrapToModulus } from "@core/numbers";
import type { Series } from "./siteConditions";

/** A smaller difference between the best and the worst month is no reason to choose one. */
const MIN_SEASONAL_RANGE_M = 2;

/** The clearest months lie in this top fraction of the year's range. */
const CLEAREST_RANGE_FRACTION = 0.25;

/** Month indexes count from 0. `lastIndex` is the smaller one when the span includes New Year. */
export interface MonthSpan {
  firstIndex: number;
  lastIndex: number;
}

export function countValues(series: Series): number {
  return series.filter(isNotNil).length;
}

/** Returns null for a series without values. */
export function getAverage(series: Series): number | null {
  const values = series.filter(isNotNil);
  return values.length > 0 ? mean(values) : null;
}

/** Returns no span when the visibility is nearly constant or unknown. */
export function findClearestMonths(monthlyVisM: Series): MonthSpan[] {
  const valuesM = monthlyVisM.filter(isNotNil);
  const maximumM = Math.max(...valuesM);
  const rangeM = maximumM - Math.min(...valuesM);
  if (rangeM < MIN_SEASONAL_RANGE_M) return [];

  const thresholdM = maximumM - rangeM * CLEAREST_RANGE_FRACTION;
  const isClear = (monthIndex: number) =>
    (monthlyVisM[wrapToModulus(monthIndex, MONTH_COUNT)] ?? 0) >= thresholdM;

  return range(MONTH_COUNT)
    .filter((monthIndex) => isClear(monthIndex) && !isClear(monthIndex - 1))
    .map((firstIndex) => {
      let lastIndex = firstIndex;
      while (isClear(lastIndex + 1)) lastIndex += 1;
      return { firstIndex, lastIndex: lastIndex % MONTH_COUNT };
    });
}
