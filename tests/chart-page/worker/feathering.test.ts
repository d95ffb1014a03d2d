import { resampleWithFeathering } from "@chart-page/worker/feathering";
import { expect, it } from "vitest";
import { createCellGrid } from "../support/grids";

function resampleRow(values, offsets) {
  return resampleWithFeathering(createCellGrid([values], [values.map(() => 0)]), offsets, [0.5]);
}

const GAP = Array(12).fill(NaN);

it("extends the nearby value into a gap", () => {
  expect(resampleRow([30, ...GAP], [4]).planes[0][0]).toBeCloseTo(30);
});

it("does not blur cells that have data", () => {
  expect(resampleRow([5, 5, 5, 40, 40, 40], [1.5]).planes[0][0]).toBeCloseTo(5);
});

it("keeps a channel of one cell above the opaque validity", () => {
  expect(resampleRow([...GAP, 30, ...GAP], [12]).validity[0]).toBeGreaterThan(0.22);
});

it("falls below the transparent validity four cells into a gap", () => {
  expect(resampleRow([30, ...GAP], [5]).validity[0]).toBeLessThan(0.02);
});
