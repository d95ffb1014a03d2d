import type { ValueLayerId } from "./layers";
import { clampToRange, roundToInteger } from "./numbers";

export const NO_DATA_CODE = 0;
const MAX_CODE = 0xffff;

export interface ValueEncoding {
  bandCount: number;
  /** The value of code 1. */
  minimum: number;
  step: number;
}

/** `vis` stores Secchi depth. `currents` stores the eastward and then the northward component. */
export const VALUE_ENCODINGS: Record<ValueLayerId, ValueEncoding> = {
  vis: { bandCount: 1, minimum: 0, step: 0.01 },
  sst: { bandCount: 1, minimum: -5, step: 0.01 },
  chl: { bandCount: 1, minimum: 0, step: 0.002 },
  currents: { bandCount: 2, minimum: -10, step: 0.01 },
  bathy: { bandCount: 1, minimum: 0, step: 1 },
};

/** NaN becomes `NO_DATA_CODE`, and a value outside the encodable range saturates. */
export function encodeValue(encoding: ValueEncoding, value: number): number {
  if (Number.isNaN(value)) return NO_DATA_CODE;
  const stepCount = roundToInteger((value - encoding.minimum) / encoding.step);
  return clampToRange(stepCount + 1, 1, MAX_CODE);
}

/** Returns NaN for `NO_DATA_CODE`. */
export function decodeValue(encoding: ValueEncoding, code: number): number {
  return code === NO_DATA_CODE ? NaN : encoding.minimum + (code - 1) * encoding.step;
}
