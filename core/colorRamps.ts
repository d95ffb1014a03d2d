import * as z from "zod";
import { clampToRange } from "./numbers";

export const legendStopSchema = z.object({
  value: z.number(),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
});
type LegendStop = z.infer<typeof legendStopSchema>;

export type RgbColor = [red: number, green: number, blue: number];

export interface ColorRamp {
  scale: "linear" | "logarithmic";
  /** Ascending by value. */
  stops: readonly LegendStop[];
}

export const valueRangeSchema = z.object({ minimum: z.number(), maximum: z.number() });
export type ValueRange = z.infer<typeof valueRangeSchema>;

export function parseHexColor(hexColor: string): RgbColor {
  const packedColor = Number.parseInt(hexColor.slice(1), 16);
  return [packedColor >> 16, (packedColor >> 8) & 0xff, packedColor & 0xff];
}

export function getRampRange({ stops }: ColorRamp): ValueRange {
  return { minimum: stops[0].value, maximum: stops[stops.length - 1].value };
}

function getFractionOfRange(scale: ColorRamp["scale"], range: ValueRange, value: number): number {
  const { minimum, maximum } = range;
  const clampedValue = clampToRange(value, minimum, maximum);
  return scale === "logarithmic"
    ? Math.log(clampedValue / minimum) / Math.log(maximum / minimum)
    : (clampedValue - minimum) / (maximum - minimum);
}

/** Returns the offset of `value` along the ramp, from 0 at the first stop to 1 at the last. */
export function getRampFraction(ramp: ColorRamp, value: number): number {
  return getFractionOfRange(ramp.scale, getRampRange(ramp), value);
}

export function getRampColor({ scale, stops }: ColorRamp, value: number): RgbColor {
  let upperIndex = 1;
  while (upperIndex < stops.length - 1 && stops[upperIndex].value < value) upperIndex += 1;

  const lowerStop = stops[upperIndex - 1];
  const upperStop = stops[upperIndex];
  const segment = { minimum: lowerStop.value, maximum: upperStop.value };
  const fraction = getFractionOfRange(scale, segment, value);
  const lowerColor = parseHexColor(lowerStop.color);
  const upperColor = parseHexColor(upperStop.color);
  const interpolateChannel = (channel: number) =>
    Math.round(lowerColor[channel] + (upperColor[channel] - lowerColor[channel]) * fraction);
  return [interpolateChannel(0), interpolateChannel(1), interpolateChannel(2)];
}

/** Returns a linear ramp with the colours of `ramp` spread over `range`. */
export function fitRampToRange(ramp: ColorRamp, { minimum, maximum }: ValueRange): ColorRamp {
  const stops = ramp.stops.map(({ value, color }) => ({
    value: minimum + getRampFraction(ramp, value) * (maximum - minimum),
    color,
  }));
  return { scale: "linear", stops };
}
