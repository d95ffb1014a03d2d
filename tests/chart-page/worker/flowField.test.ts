import { interpolateVelocity, traceStreamline } from "@chart-page/worker/flowField";
import { getFlowDirectionDeg } from "@core/pointSampler";
import { expect, it } from "vitest";
import { createCellGrid } from "../support/grids";

function createEastwardFlow(speedsMs) {
  return createCellGrid([speedsMs], [speedsMs.map(() => 0)]);
}

it("interpolates currents toward 350° and 10° to 0°", () => {
  const cells = createCellGrid([[-0.174, 0.174]], [[0.985, 0.985]]);

  expect(getFlowDirectionDeg(interpolateVelocity(cells, [0.5, 0]))).toBe(0);
});

it("has no velocity in still water", () => {
  expect(interpolateVelocity(createEastwardFlow([0, 0]), [0.5, 0])).toBeNull();
});

it("traces a northward flow toward the first row", () => {
  const cells = createCellGrid([[0], [0], [0]], [[1], [1], [1]]);

  expect(traceStreamline(cells, [0, 2])[1]).toEqual([0, 0]);
});

it("traces half the distance at a quarter of the speed", () => {
  expect(traceStreamline(createEastwardFlow([0.25, 0.25]), [0, 0])[1]).toEqual([1, 0]);
});

it("ends a streamline where the data ends", () => {
  expect(traceStreamline(createEastwardFlow([1, 1, NaN, 1, 1]), [0, 0])).toEqual([
    [0, 0],
    [2, 0],
  ]);
});
