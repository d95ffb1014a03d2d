import { resampleGrid } from "@chart-page/worker/resampling";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { createCellGrid } from "../support/grids";

it("reproduces a linear gradient between cell centres", () => {
  const cells = createCellGrid([[0, 10, 20, 30, 40]]);

  expect(resampleGrid(cells, [2.25], [0.5]).planes[0][0]).toBeCloseTo(17.5);
});

it("returns samples in row-major order", () => {
  const cells = createCellGrid([
    [1, 2],
    [3, 4],
  ]);

  const field = resampleGrid(cells, [-2, 4], [-2, 4]);

  expect([...field.planes[0]].map(Math.round)).toEqual([1, 2, 3, 4]);
});

it("does not lower a value beside a gap", () => {
  const cells = createCellGrid([[30, 30, NaN, NaN]]);

  expect(resampleGrid(cells, [2.4], [0.5]).planes[0][0]).toBeCloseTo(30);
});

it("has a validity of 0.5 on the edge of a gap", () => {
  const cells = createCellGrid([[30, 30, NaN, NaN]]);

  expect(resampleGrid(cells, [2], [0.5]).validity[0]).toBeCloseTo(0.5);
});

it("returns NaN where no cell with data is in reach", () => {
  const cells = createCellGrid([[30, NaN, NaN, NaN]]);

  expect(resampleGrid(cells, [3.5], [0.5]).planes[0][0]).toBeNaN();
});

it("averages out alternating cells with a widened kernel", () => {
  const cells = createCellGrid([[0, 10, 0, 10, 0, 10, 0, 10, 0]]);

  expect(resampleGrid(cells, [4.5], [0.5], 2).planes[0][0]).toBeCloseTo(5);
});

it("never leaves the range of its input", () => {
  const rows = fc.array(fc.integer({ min: 0, max: 40 }), { minLength: 1, maxLength: 8 });
  const offsets = fc.double({ min: 0, max: 8, noNaN: true });
  fc.assert(
    fc.property(rows, offsets, fc.integer({ min: 1, max: 4 }), (row, offset, kernelScale) => {
      const [value] = resampleGrid(createCellGrid([row]), [offset], [0.5], kernelScale).planes[0];

      expect(value).toBeGreaterThan(Math.min(...row) - 0.001);
      expect(value).toBeLessThan(Math.max(...row) + 0.001);
    }),
  );
});
