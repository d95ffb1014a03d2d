import { isLandCell } from "@server/pipeline/landMask";
import { expect, it } from "vitest";

function createLandMask(firstRow: number[], secondRow: number[]): Uint8Array {
  const landMask = new Uint8Array(2 * 8640);
  landMask.set(firstRow);
  landMask.set(secondRow, 8640);
  return landMask;
}

it("treats a coarser cell as land when every mask cell under it is land", () => {
  expect(isLandCell(createLandMask([1, 1], [1, 1]), 3, 0, 0)).toBe(true);
});

it("treats a coarser cell as water when one mask cell under it is water", () => {
  expect(isLandCell(createLandMask([1, 1], [1, 0]), 3, 0, 0)).toBe(false);
});

it("reads a finer cell from the mask cell that contains it", () => {
  const landMask = createLandMask([0, 0], [0, 1]);

  expect([7, 8].map((column) => isLandCell(landMask, 7, column, 8))).toEqual([false, true]);
});
