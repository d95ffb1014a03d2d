import { t } from "i18next";
import type { Position } from "@core/geography";

const HUNDREDTHS_OF_MINUTE_PER_DEGREE = 6000;

function formatHemisphere(angle: number, axis: keyof Position): string {
  if (axis === "lat") return t(angle < 0 ? "common.hemispheres.south" : "common.hemispheres.north");
  return t(angle < 0 ? "common.hemispheres.west" : "common.hemispheres.east");
}

// coordinate-format rounds the minutes after it splits off the degrees, and so prints 12°60.00′.
function formatDegreesAndMinutes(angle: number, axis: keyof Position): string {
  const hundredths = Math.round(Math.abs(angle) * HUNDREDTHS_OF_MINUTE_PER_DEGREE);
  const minutes = (hundredths % HUNDREDTHS_OF_MINUTE_PER_DEGREE) / 100;
  return t("common.coordinate", {
    degrees: Math.floor(hundredths / HUNDREDTHS_OF_MINUTE_PER_DEGREE),
    minutes: minutes.toFixed(2).padStart(5, "0"),
    hemisphere: formatHemisphere(angle, axis),
  });
}

export function formatLatitude(lat: number): string {
  return formatDegreesAndMinutes(lat, "lat");
}

export function formatLongitude(lon: number): string {
  return formatDegreesAndMinutes(lon, "lon");
}

/** "24°50.40′ N, 80°33.12′ W" */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatLatitude(lat)}, ${formatLongitude(lon)}`;
}

/** "24.8° N, 80.6° W" for a `decimalCount` of 1. */
export function formatRoundedPosition(position: Position, decimalCount: number): string {
  const formatAxis = (axis: keyof Position) =>
    t("common.roundedCoordinate", {
      degrees: Math.abs(position[axis]).toFixed(decimalCount),
      hemisphere: formatHemisphere(position[axis], axis),
    });
  return `${formatAxis("lat")}, ${formatAxis("lon")}`;
}
