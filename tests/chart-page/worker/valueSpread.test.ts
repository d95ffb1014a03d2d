import { getValueSpread } from "@chart-page/worker/valueSpread";
import { expect, it } from "vitest";

it("ignores an outlier at each end", () => {
  const values = Float32Array.from([99, ...Array(30).fill(24), ...Array(30).fill(28), -2]);

  expect(getValueSpread(values)).toEqual({ minimum: 24, maximum: 28 });
});

it("returns null without data", () => {
  expect(getValueSpread(Float32Array.of(NaN))).toBeNull();
});
