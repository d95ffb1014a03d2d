import { sampleCell } from "@core/pointSampler";
import { createValueTile } from "@core/valueTile";
import { buildParentTile } from "@server/pipeline/parentTile";
import { createUniformTile, setCell } from "@tests/support/valueTiles";
import { expect, it } from "vitest";

const CHILD_CELL_INDICES = [271, 270, 1, 0];

/** Returns the parent's cell above up to four cells of a child. */
function downsampleCells(...cells) {
  const child = createValueTile(1);
  cells.forEach((cell, index) => setCell("vis", child, CHILD_CELL_INDICES[index], cell));
  return sampleCell("vis", buildParentTile([child, null, null, null]), 0);
}

it("takes the mean of the valid cells", () => {
  expect(downsampleCells({ values: [10] }, { values: [20] }, { values: [60] }).values).toEqual([
    30,
  ]);
});

it("has no data above four empty cells", () => {
  expect(downsampleCells()).toBeNull();
});

it("takes the rounded mean age", () => {
  expect(downsampleCells({ values: [1] }, { values: [1], ageDays: 5 }).ageDays).toBe(3);
});

it("is dilated when every valid cell under it is dilated", () => {
  const cell = downsampleCells({ values: [1], isDilated: true }, { values: [1], isDilated: true });

  expect(cell.isDilated).toBe(true);
});

it("is not dilated when one cell under it is observed", () => {
  const cell = downsampleCells({ values: [1], isDilated: true }, { values: [1], isDilated: false });

  expect(cell.isDilated).toBe(false);
});

it("puts the children in the north-west, north-east, south-west and south-east quadrants", () => {
  const children = [1, 2, 3, 4].map((value) => createUniformTile("vis", { values: [value] }));

  const parent = buildParentTile(children);

  const cornerIndices = [0, 269, 72_630, 72_899];
  const values = cornerIndices.flatMap((cellIndex) => sampleCell("vis", parent, cellIndex).values);
  expect(values).toEqual([1, 2, 3, 4]);
});

it("is empty above four empty tiles", () => {
  expect(buildParentTile([null, null, null, null])).toBeNull();
});
