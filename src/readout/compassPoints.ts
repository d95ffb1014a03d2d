const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

/** `bearingDeg` runs clockwise from 0 at north. */
export function getCompassPoint(bearingDeg: number) {
  return COMPASS_POINTS[Math.round(bearingDeg / DEGREES_PER_POINT) % COMPASS_POINTS.length];
}
