import { memoize } from "es-toolkit";
import { t } from "i18next";
import { BYTES_PER_MB, roundToDecimals } from "@core/numbers";
import type { common } from "./en/common";
import {
  convertCelsiusToFahrenheit,
  convertMetresToFeet,
  convertSpeedToKnots,
  METRES_PER_KILOMETRE,
  METRES_PER_MILE,
  type UnitSystem,
} from "./units";

/** A formatted figure and its unit, kept apart because the two are set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

// Constructing an Intl.NumberFormat is a native call in Hermes, and the data bar formats on every pan.
const getNumberFormat = memoize(
  (decimalCount: number) => new Intl.NumberFormat("en", { minimumFractionDigits: decimalCount }),
);

export function formatNumber(value: number, decimalCount: number): string {
  // Adding 0 turns -0 into 0, which would otherwise be printed with its sign.
  return getNumberFormat(decimalCount).format(roundToDecimals(value, decimalCount) + 0);
}

function createQuantity(
  value: number,
  decimalCount: number,
  unitName: keyof typeof common.units,
): Quantity {
  return { value: formatNumber(value, decimalCount), unit: t(`common.units.${unitName}`) };
}

/** One decimal below 10, and none from there on. */
function getDecimalCount(value: number): number {
  return value > 0 && value < 9.95 ? 1 : 0;
}

/** Whole metres or feet, for depths, contour labels and axes. */
export function formatLength(lengthM: number, units: UnitSystem): Quantity {
  return units === "metric"
    ? createQuantity(lengthM, 0, "metres")
    : createQuantity(convertMetresToFeet(lengthM), 0, "feet");
}

export function formatVisibility(visibilityM: number, units: UnitSystem): Quantity {
  return units === "metric"
    ? createQuantity(visibilityM, 1, "metres")
    : formatLength(visibilityM, units);
}

export function formatTemperature(temperatureC: number, units: UnitSystem): Quantity {
  return units === "metric"
    ? createQuantity(temperatureC, 1, "celsius")
    : createQuantity(convertCelsiusToFahrenheit(temperatureC), 1, "fahrenheit");
}

export function formatSpeed(speedMs: number, units: UnitSystem): Quantity {
  return units === "metric"
    ? createQuantity(speedMs, speedMs < 0.095 ? 2 : 1, "metresPerSecond")
    : createQuantity(convertSpeedToKnots(speedMs), 1, "knots");
}

export function formatDistance(distanceM: number, units: UnitSystem): Quantity {
  const isMetric = units === "metric";
  const distance = distanceM / (isMetric ? METRES_PER_KILOMETRE : METRES_PER_MILE);
  return createQuantity(distance, getDecimalCount(distance), isMetric ? "kilometres" : "miles");
}

export function formatChlorophyll(chlorophyllMgM3: number): Quantity {
  const decimalCount = chlorophyllMgM3 < 9.995 ? 2 : 1;
  return createQuantity(chlorophyllMgM3, decimalCount, "milligramsPerCubicMetre");
}

/** A size above zero is shown as at least 0.1 MB. */
export function formatByteSize(sizeBytes: number): Quantity {
  const sizeMB = sizeBytes === 0 ? 0 : Math.max(sizeBytes / BYTES_PER_MB, 0.1);
  return createQuantity(sizeMB, getDecimalCount(sizeMB), "megabytes");
}

export function markApproximate(quantity: Quantity, isApproximate = true): Quantity {
  if (!isApproximate) return quantity;
  return { ...quantity, value: t("common.approximate", { value: quantity.value }) };
}

/** Returns the quantity as one string, such as "24.6 m". */
export function joinQuantity({ value, unit }: Quantity): string {
  return t("common.quantity", { value, unit });
}

/** "48 MB", with a no-break space. */
export function describeByteSize(sizeBytes: number): string {
  return joinQuantity(formatByteSize(sizeBytes)).replace(" ", "\u00A0");
}
