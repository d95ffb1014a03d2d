import type { RgbColor } from "@core/colorRamps";

export function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. `end` may be less than `start`. */
export function getSmoothStep(value: number, start: number, end: number): number {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) return 0;
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}

export function getGaussianWeight(distance: number, radius: number): number {
  return Math.exp(-(distance * distance) / (radius * radius));
}

/** `profile` holds values at evenly spaced latitudes from 90° S to 90° N. */
export function sampleLatitudeProfile(profile: readonly number[], lat: number): number {
  const position = ((lat + 90) / 180) * (profile.length - 1);
  const southIndex = Math.min(Math.floor(position), profile.length - 2);
  return interpolateLinearly(profile[southIndex], profile[southIndex + 1], position - southIndex);
}

export function interpolateColor(start: RgbColor, end: RgbColor, fraction: number): RgbColor {
  return [
    interpolateLinearly(start[0], end[0], fraction),
    interpolateLinearly(start[1], end[1], fraction),
    interpolateLinearly(start[2], end[2], fraction),
  ];
}
