import { MONTH_COUNT } from "@core/apiSchemas";

const DAYS_PER_YEAR = 365.2425;

/** Returns the phase of the year in radians, which is 0 on 1 January. */
export function getDayPhase(epochDay: number): number {
  return (2 * Math.PI * epochDay) / DAYS_PER_YEAR;
}

/** Returns the phase of the year in the middle of `month`, which runs from 1. */
export function getMonthPhase(month: number): number {
  return (2 * Math.PI * (month - 0.5)) / MONTH_COUNT;
}
