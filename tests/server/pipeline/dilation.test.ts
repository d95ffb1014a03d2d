import { dilateValues } from "@server/pipeline/dilation";
import { mean, range } from "es-toolkit";
import * as fc from "fast-check";
import { expect, it } from "vitest";

/** Returns the mean that each cell is filled with, or NaN, row by row. */
function listFilledValues(paddedValues: number[], size: number): number[] {
  const filledValues = Array(size * size).fill(NaN);
  dilateValues(Float32Array.from(paddedValues), size, (column, row, value) => {
    filledValues[row * size + column] = value;
  });
  return filledValues;
}

/** Each observation is a column offset and a row offset from the cell, and a value. */
function dilateOneCell(...observations: number[][]): number {
  const window = Array(49).fill(NaN);
  for (const [column, row, value] of observations) window[(row + 3) * 7 + column + 3] = value;
  return listFilledValues(window, 1)[0];
}

it("fills an empty cell with the mean of the observed cells up to 3 cells away", () => {
  expect(dilateOneCell([-3, -3, 10], [3, 3, 20], [1, 0, 60])).toBe(30);
});

it("does not fill an observed cell", () => {
  expect(dilateOneCell([0, 0, 5], [1, 0, 60])).toBeNaN();
});

it("does not fill a cell whose window has no observation", () => {
  expect(dilateOneCell()).toBeNaN();
});

it("equals the mean of each 7 × 7 window computed directly", () => {
  const cellArbitrary = fc.option(fc.nat(60), { nil: NaN, freq: 2 });

  fc.assert(
    fc.property(fc.array(cellArbitrary, { minLength: 100, maxLength: 100 }), (paddedValues) => {
      const expectedValues = range(16).map((index) => {
        const firstIndex = Math.floor(index / 4) * 10 + (index % 4);
        const window = range(firstIndex, firstIndex + 70, 10).flatMap((rowOffset) =>
          paddedValues.slice(rowOffset, rowOffset + 7),
        );
        return Number.isNaN(window[24]) ? mean(window.filter(Number.isFinite)) : NaN;
      });

      expect(listFilledValues(paddedValues, 4)).toEqual(expectedValues);
    }),
  );
});
