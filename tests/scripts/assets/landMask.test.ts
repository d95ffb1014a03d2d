import { expect, it } from "vitest";
import { rasterizeLandMask } from "../../../scripts/assets/landMask";

function createBoxRing(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Returns five 1° cells eastward from `west`, in the row whose north edge is `north`. */
function rasterizeCells(polygons, west, north) {
  const start = (90 - north) * 360 + west + 180;
  return [...rasterizeLandMask(polygons, 1).subarray(start, start + 5)];
}

it("marks only cells that are wholly inside the coastline", () => {
  expect(rasterizeCells([[createBoxRing(0.2, 0.2, 3.8, 3.8)]], 0, 2)).toEqual([0, 1, 1, 0, 0]);
});

it("does not mark cells that an east-west coast crosses", () => {
  expect(rasterizeCells([[createBoxRing(0.2, 0.2, 3.8, 3.8)]], 0, 4)).toEqual([0, 0, 0, 0, 0]);
});

it("does not mark a cell with enclosed water away from its centre", () => {
  const polygon = [createBoxRing(-5.5, -5.5, 9.5, 9.5), createBoxRing(2.1, 1.1, 2.2, 1.2)];

  expect(rasterizeCells([polygon], 0, 2)).toEqual([1, 1, 0, 1, 1]);
});

it("marks land up to the cut at 180°", () => {
  expect(rasterizeCells([[createBoxRing(177.5, 0.5, 180, 3.5)]], 175, 2)).toEqual([0, 0, 0, 1, 1]);
});

it("fills the rows south of 84° S", () => {
  expect(rasterizeCells([], 0, -84)).toEqual([1, 1, 1, 1, 1]);
});
