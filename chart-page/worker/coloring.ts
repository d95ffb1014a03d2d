import { fitRampToRange, getRampColor, getRampRange, type ColorRamp } from "@core/colorRamps";
import { clampToRange } from "@core/numbers";
import { MAX_AGE_DAYS } from "@core/valueTile";
import { range } from "es-toolkit";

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

/** How far a cell of `MAX_AGE_DAYS` moves toward the grey of the same brightness. */
const MAX_MUTING_FRACTION = 0.2;

function createColorTable(ramp: ColorRamp): Uint8Array {
  const indexRamp = fitRampToRange(ramp, { minimum: 0, maximum: COLOR_TABLE_SIZE - 1 });
  return Uint8Array.from(
    range(COLOR_TABLE_SIZE).flatMap((index) => getRampColor(indexRamp, index)),
  );
}

export function colorSamples({ values, validity, ageDays }: ColorInput, ramp: ColorRamp): Pixels {
  const colorTable = createColorTable(ramp);
  const { minimum, maximum } = getRampRange(ramp);
  const isLogarithmic = ramp.scale === "logarithmic";
  const getDistance = (value: number) =>
    isLogarithmic ? Math.log(value / minimum) : value - minimum;
  const entriesPerUnit = (COLOR_TABLE_SIZE - 1) / getDistance(maximum);

  const pixels = new Uint8ClampedArray(values.length * 4);
  for (let index = 0; index < values.length; index += 1) {
    if (Number.isNaN(values[index])) continue;

    const entry =
      3 * Math.round(getDistance(clampToRange(values[index], minimum, maximum)) * entriesPerUnit);
    const grey = (colorTable[entry] + colorTable[entry + 1] + colorTable[entry + 2]) / 3;
    const muting = ageDays ? (ageDays[index] / MAX_AGE_DAYS) * MAX_MUTING_FRACTION : 0;
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[4 * index + channel] = colorTable[entry + channel] * (1 - muting) + grey * muting;
    }
    pixels[4 * index + 3] =
      (255 * (validity[index] - TRANSPARENT_VALIDITY)) / (OPAQUE_VALIDITY - TRANSPARENT_VALIDITY);
  }
  return pixels;
}
