import { sampleCell } from "@core/pointSampler";
import { createValueTile } from "@core/valueTile";
import { carryForward } from "@server/pipeline/carryForward";
import { createUniformTile } from "@tests/support/valueTiles";
import { expect, it } from "vitest";

function carryIntoEmptyCell(previousCell, elapsedDays: number, layerId = "vis") {
  const tile = createValueTile(previousCell.values.length);
  carryForward(tile, createUniformTile(layerId, previousCell), elapsedDays);
  return sampleCell(layerId, tile, 0);
}

it("adds the elapsed days to the age of a carried cell", () => {
  const cell = carryIntoEmptyCell({ values: [10], ageDays: 3 }, 2);

  expect(cell).toEqual({ values: [10], ageDays: 5, isDilated: false });
});

it("drops a cell that would be over 5 days old", () => {
  expect(carryIntoEmptyCell({ values: [10], ageDays: 4 }, 2)).toBeNull();
});

it("keeps the dilated flag of a carried cell", () => {
  expect(carryIntoEmptyCell({ values: [10], isDilated: true }, 1).isDilated).toBe(true);
});

it("carries every band", () => {
  expect(carryIntoEmptyCell({ values: [0.5, -1] }, 1, "currents").values).toEqual([0.5, -1]);
});

it("does not replace a cell that has a value", () => {
  const tile = createUniformTile("vis", { values: [20], isDilated: true });

  carryForward(tile, createUniformTile("vis", { values: [10] }), 1);

  expect(sampleCell("vis", tile, 0)).toEqual({ values: [20], ageDays: 0, isDilated: true });
});
