import { buildArrowFeatures } from "@chart-page/worker/currentSymbols";
import { expect, it } from "vitest";
import { createCellGrid } from "../support/grids";

const GRID = { firstX: 0.5, firstY: 0.5, spacing: 1e-4, columnCount: 1, rowCount: 1 };
const SOUTHWARD_FLOW = createCellGrid([[0]], [[-0.5]]);

it("points an arrow in the direction of the flow", () => {
  expect(buildArrowFeatures(SOUTHWARD_FLOW, GRID, () => false)).toMatchObject([
    { properties: { directionDeg: 180, speedMs: 0.5 } },
  ]);
});

it("puts no arrow on land", () => {
  expect(buildArrowFeatures(SOUTHWARD_FLOW, GRID, () => true)).toEqual([]);
});
