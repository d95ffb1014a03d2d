import { t } from "i18next";
import type { Position } from "@core/geography";

const HUNDREDTHS_OF_MINUTE_PER_DEGREE = 6000;

type Hemisphere = "north" | "south" | "east" | "west";

// coordinate-format rounds the minutes after it splits off the degrees, and so prints 12°60.00′.
function formatDegreesAndMinutes(angle: number, hemisphere: Hemisphere): string {
  const hundredths = Math.round(Math.abs(angle) * HUNDREDTHS_OF_MINUTE_PER_DEGREE);
  const minutes = (hundredths % HUNDREDTHS_OF_MINUTE_PER_DEGREE) / 100;
  return t("common.coordinate", {
    degrees: Math.floor(hundredths / HUNDREDTHS_OF_MINUTE_PER_DEGREE),
    minutes: minutes.toFixed(2).padStart(5, "0"),
    hemisphere: t(`common.hemispheres.${hemisphere}`),
  });
}

export function formatLatitude(lat: number): string {
  return formatDegreesAndMinutes(lat, lat < 0 ? "south" : "north");
}

export function formatLongitude(lon: number): string {
  return formatDegreesAndMinutes(lon, lon < 0 ? "west" : "east");
}

/** "24°50.40′ N, 80°33.12′ W" */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatLatitude(lat)}, ${formatLongitude(lon)}`;
}
