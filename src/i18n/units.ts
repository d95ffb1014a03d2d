// Values stay in SI units until they are displayed.
import { z } from "zod";

export const unitSystemSchema = z.enum(["metric", "imperial"]);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

const FEET_PER_METRE = 3.281;
const KNOTS_PER_METRE_PER_SECOND = 3600 / 1852;
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_KILOMETRE = 1000;

export function convertMetresToFeet(lengthM: number): number {
  return lengthM * FEET_PER_METRE;
}

export function convertSpeedToKnots(speedMs: number): number {
  return speedMs * KNOTS_PER_METRE_PER_SECOND;
}

export function convertCelsiusToFahrenheit(temperatureC: number): number {
  return temperatureC * 1.8 + 32;
}
