import { selectLabelPoints, simplifyLine, traceContourLines } from "@chart-page/worker/contours";
import { expect, it } from "vitest";
import { createCellGrid } from "../support/grids";

it("interpolates a contour's position between samples", () => {
  const cells = createCellGrid([
    [0, 40],
    [0, 40],
  ]);

  expect(traceContourLines(cells, 10).flat().sort()).toEqual([
    [0.25, 0],
    [0.25, 1],
  ]);
});

it("traces no multiple of the level", () => {
  const cells = createCellGrid([
    [15, 35],
    [15, 35],
  ]);

  expect(traceContourLines(cells, 10)).toEqual([]);
});

it("does not outline a gap", () => {
  const cells = createCellGrid([
    [30, 30, 30],
    [30, NaN, 30],
    [30, 30, 30],
  ]);

  expect(traceContourLines(cells, 10)).toEqual([]);
});

it("selects the vertex nearest to the centre of each label square", () => {
  const line = [
    [1, 5],
    [4, 5],
    [9, 5],
    [12, 5],
    [16, 5],
  ];

  expect(selectLabelPoints([line], 10)).toEqual([
    [4, 5],
    [16, 5],
  ]);
});

it("drops the vertices of a straight stretch when simplifying", () => {
  const line = [
    [0, 0],
    [1, 0],
    [2, 0],
    [2, 1],
  ];

  expect(simplifyLine(line)).toEqual([
    [0, 0],
    [2, 0],
    [2, 1],
  ]);
});
