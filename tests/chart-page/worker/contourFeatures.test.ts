import { buildContourFeatures } from "@chart-page/worker/contourFeatures";
import { expect, it } from "vitest";
import { createCellGrid } from "../support/grids";

/** Builds the features of one north-south contour that is `rowCount` samples long. */
function buildFeatures({ rowCount, isLand = false }) {
  const cells = createCellGrid(Array(rowCount).fill([0, 20]));
  const field = { ...cells, validity: new Float32Array(2 * rowCount).fill(1) };
  const grid = { firstX: 0.5, firstY: 0.5, spacing: 1e-4, columnCount: 2, rowCount };
  return buildContourFeatures(field, grid, [{ visibilityM: 10, label: "33 ft" }], () => isLand);
}

function listLabels(features) {
  return features.flatMap(({ properties }) => properties.label ?? []);
}

it("repeats the level's label along a long line", () => {
  expect(listLabels(buildFeatures({ rowCount: 80 }))).toEqual(["33 ft", "33 ft"]);
});

it("puts no label on land", () => {
  expect(listLabels(buildFeatures({ rowCount: 80, isLand: true }))).toEqual([]);
});

it("drops a line of a few samples", () => {
  expect(buildFeatures({ rowCount: 5 })).toEqual([]);
});
