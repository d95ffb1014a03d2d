/** Decimal megabytes, as iOS and Android report storage. */
export const BYTES_PER_MB = 1_000_000;

/** For per-cell loops: V8 compiles `Math.round` to a branch, which is mispredicted on real data. */
export function roundToInteger(value: number): number {
  return Math.floor(value + 0.5);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function clampToRange(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `value` modulo `modulus` in the range [0, modulus), also for a negative `value`. */
export function wrapToModulus(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}
