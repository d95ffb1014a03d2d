import { expect, it } from "vitest";
import { fitRampToRange, getRampColor, getRampFraction } from "@core/colorRamps";

const stops = [
  { value: 1, color: "#000000" },
  { value: 100, color: "#C86400" },
];

it("interpolates the colour between two stops", () => {
  expect(getRampColor({ scale: "linear", stops }, 50.5)).toEqual([100, 50, 0]);
});

it("gives a value past the last stop that stop's colour", () => {
  expect(getRampColor({ scale: "linear", stops }, 500)).toEqual([200, 100, 0]);
});

it("puts the geometric mean in the middle of a logarithmic ramp", () => {
  expect(getRampFraction({ scale: "logarithmic", stops }, 10)).toBe(0.5);
});

it("moves the end stops of a fitted ramp to the ends of the range", () => {
  const ramp = fitRampToRange({ scale: "linear", stops }, { minimum: 24, maximum: 28 });

  expect(ramp.stops.map((stop) => stop.value)).toEqual([24, 28]);
});
