import {
  fitRampToRange,
  getRampColor,
  getRampRange,
  type ColorRamp,
  type RgbColor,
} from "@core/colorRamps";
import { clampToRange } from "@core/numbers";
import { MAX_AGE_DAYS } from "@core/valueTile";
import { range } from "es-toolkit";
import { LRUCache } from "lru-cache";

/** Row-major red, green, blue and alpha bytes, not premultiplied. */
export type Pixels = Uint8ClampedArray<ArrayBuffer>;

export interface ColorInput {
  values: Float32Array;
  validity: Float32Array;
  ageDays?: Float32Array;
}

const COLOR_TABLE_SIZE = 512;

// The validity anywhere inside a cell with data is at least 0.23. Fading out below that keeps the
// whole cell opaque, so the colour reaches the coastline.
const TRANSPARENT_VALIDITY = 0.02;
const OPAQUE_VALIDITY = 0.22;
const ALPHA_PER_VALIDITY = 255 / (OPAQUE_VALIDITY - TRANSPARENT_VALIDITY);

/** How far a cell of `MAX_AGE_DAYS` moves toward the grey of the same brightness. */
const MAX_MUTING_FRACTION = 0.2;
const MUTING_STEPS_PER_DAY = 4;
const MUTING_STEP_COUNT = MUTING_STEPS_PER_DAY * MAX_AGE_DAYS;

const colorTablesByRamp = new LRUCache<string, Int32Array>({ max: 8 });

/** Truncation is several times faster than `Math.round` in a per-pixel loop. */
function roundToIndex(value: number, maxIndex: number): number {
  return clampToRange((value + 0.5) | 0, 0, maxIndex);
}

function packMutedColor([red, green, blue]: RgbColor, muting: number): number {
  const grey = (red + green + blue) / 3;
  const muteChannel = (channel: number) => Math.round(channel + (grey - channel) * muting);
  return (muteChannel(red) << 24) | (muteChannel(green) << 16) | (muteChannel(blue) << 8);
}

/** Returns packed 0xRRGGBB00 colours: a row of `COLOR_TABLE_SIZE` for each muting step. */
function createColorTable(ramp: ColorRamp): Int32Array {
  const indexRamp = fitRampToRange(ramp, { minimum: 0, maximum: COLOR_TABLE_SIZE - 1 });
  const colors = range(COLOR_TABLE_SIZE).map((index) => getRampColor(indexRamp, index));
  return Int32Array.from(
    range(MUTING_STEP_COUNT + 1).flatMap((step) =>
      colors.map((color) =>
        packMutedColor(color, (step / MUTING_STEP_COUNT) * MAX_MUTING_FRACTION),
      ),
    ),
  );
}

function getColorTable(ramp: ColorRamp): Int32Array {
  const cacheKey = JSON.stringify(ramp);
  const colorTable = colorTablesByRamp.get(cacheKey) ?? createColorTable(ramp);
  colorTablesByRamp.set(cacheKey, colorTable);
  return colorTable;
}

export function colorSamples({ values, validity, ageDays }: ColorInput, ramp: ColorRamp): Pixels {
  const colorTable = getColorTable(ramp);
  const { minimum, maximum } = getRampRange(ramp);
  const isLogarithmic = ramp.scale === "logarithmic";
  const getDistance = (value: number) =>
    isLogarithmic ? Math.log(value / minimum) : value - minimum;
  const entriesPerUnit = (COLOR_TABLE_SIZE - 1) / getDistance(maximum);

  const pixels = new Uint8ClampedArray(values.length * 4);
  const view = new DataView(pixels.buffer);
  for (let index = 0; index < values.length; index += 1) {
    if (Number.isNaN(values[index])) continue;

    const entry = roundToIndex(getDistance(values[index]) * entriesPerUnit, COLOR_TABLE_SIZE - 1);
    const mutingStep = ageDays
      ? roundToIndex(ageDays[index] * MUTING_STEPS_PER_DAY, MUTING_STEP_COUNT)
      : 0;
    const alpha = roundToIndex((validity[index] - TRANSPARENT_VALIDITY) * ALPHA_PER_VALIDITY, 255);
    view.setInt32(4 * index, colorTable[mutingStep * COLOR_TABLE_SIZE + entry] | alpha);
  }
  return pixels;
}
