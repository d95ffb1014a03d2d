import { buildShoreMask } from "@dev/ocean/coast";
import { expect, it } from "vitest";

const COLUMN_COUNT = 8640;
const ROW_COUNT = 4320;
const FIRST_WATER_ROW = 100;
const INLET_COLUMN = 50;

// A straight coast with water to its south, and an inlet that is one cell wide and ten long.
const landMask = new Uint8Array(COLUMN_COUNT * ROW_COUNT).fill(
  1,
  0,
  FIRST_WATER_ROW * COLUMN_COUNT,
);
for (let row = FIRST_WATER_ROW - 10; row < FIRST_WATER_ROW; row += 1) {
  landMask[row * COLUMN_COUNT + INLET_COLUMN] = 0;
}
const shoreMask = buildShoreMask(landMask);

it("masks the water cell beside land", () => {
  expect(shoreMask[FIRST_WATER_ROW * COLUMN_COUNT + 10]).toBe(1);
});

it("does not mask the second cell from land", () => {
  expect(shoreMask[(FIRST_WATER_ROW + 1) * COLUMN_COUNT + 10]).toBe(0);
});

it("does not mask an inlet that dilation cannot reach", () => {
  expect(shoreMask[(FIRST_WATER_ROW - 8) * COLUMN_COUNT + INLET_COLUMN]).toBe(0);
});
