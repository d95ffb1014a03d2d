import { colorSamples } from "@chart-page/worker/coloring";
import { LAYER_RAMPS } from "@core/layerRamps";
import { expect, it } from "vitest";

function colorSample({ value, validity = 1, ageDays = 0, ramp = LAYER_RAMPS.vis }) {
  const input = {
    values: Float32Array.of(value),
    validity: Float32Array.of(validity),
    ageDays: Float32Array.of(ageDays),
  };
  return [...colorSamples(input, ramp)];
}

it("gives a value at a stop that stop's colour", () => {
  expect(colorSample({ value: 30 })).toEqual([0x22, 0x6c, 0xd6, 255]);
});

it("gives a value above the ramp the last colour", () => {
  expect(colorSample({ value: 99 })).toEqual([0x1e, 0x2a, 0x85, 255]);
});

it("spaces a logarithmic ramp by ratio", () => {
  const stops = [
    { value: 0.01, color: "#000000" },
    { value: 10, color: "#FF0000" },
  ];

  expect(colorSample({ value: 0.1, ramp: { scale: "logarithmic", stops } })).toEqual([
    85, 0, 0, 255,
  ]);
});

it("mutes a value that is five days old", () => {
  expect(colorSample({ value: 30, ageDays: 5 })).toEqual([51, 110, 195, 255]);
});

it("is opaque at the corner of a cell with data", () => {
  expect(colorSample({ value: 30, validity: 0.25 })[3]).toBe(255);
});

it("keeps the hue where it fades into a gap", () => {
  expect(colorSample({ value: 30, validity: 0.1 })).toEqual([0x22, 0x6c, 0xd6, 102]);
});

it("is transparent without data", () => {
  expect(colorSample({ value: NaN, validity: 0 })).toEqual([0, 0, 0, 0]);
});
