import { fitTemperatureRange } from "@chart-page/view/temperatureFit";
import { expect, it } from "vitest";

const createRange = (minimum, maximum) => ({ minimum, maximum });

it("rounds outward to whole degrees", () => {
  expect(fitTemperatureRange(createRange(21.4, 26.2), null)).toEqual(createRange(21, 27));
});

it("spans two degrees in uniform water", () => {
  expect(fitTemperatureRange(createRange(28.1, 28.3), null)).toEqual(createRange(27, 29));
});

it("keeps the current range when the view exceeds it slightly", () => {
  expect(fitTemperatureRange(createRange(20.7, 26.2), createRange(21, 27))).toEqual(
    createRange(21, 27),
  );
});

it("refits when the view is much colder than the current range", () => {
  expect(fitTemperatureRange(createRange(15, 26.2), createRange(21, 27))).toEqual(
    createRange(15, 27),
  );
});

it("refits when the view uses a small part of the current range", () => {
  expect(fitTemperatureRange(createRange(24, 27), createRange(0, 30))).toEqual(createRange(24, 27));
});
