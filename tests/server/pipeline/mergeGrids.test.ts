import { mergeGrids } from "@server/pipeline/mergeGrids";
import * as fc from "fast-check";
import { expect, it } from "vitest";

/** `lat` and `lon` hold the first sample's position and the step, in degrees. */
function createGrid(rows: number[][], { lat = [0, -1], lon = [0, 1] } = {}) {
  return {
    latitude: { firstDegrees: lat[0], stepDegrees: lat[1], sampleCount: rows.length },
    longitude: { firstDegrees: lon[0], stepDegrees: lon[1], sampleCount: rows[0].length },
    bands: [Float32Array.from(rows.flat())],
  };
}

function getMergedValues(axes, ...sources): number[] {
  return [...mergeGrids(sources, axes).bands[0]];
}

function sampleGrid(source, lat: number, lon: number): number {
  return getMergedValues(createGrid([[NaN]], { lat: [lat, -1], lon: [lon, 1] }), source)[0];
}

it.each([
  ["copied", 0],
  ["interpolated", 0.25],
])("fills only the empty cells from a second source that is %s", (_, firstLon) => {
  const firstSource = createGrid([[1, NaN]]);
  const secondSource = createGrid([[7, 7]], { lon: [firstLon, 1] });

  expect(getMergedValues(firstSource, firstSource, secondSource)).toEqual([1, 7]);
});

it("copies cells, gaps included, when the axes agree within 0.01 cell", () => {
  const source = createGrid([[10, NaN, 30]], { lon: [0.009, 1] });

  expect(getMergedValues(createGrid([[NaN, NaN, NaN]]), source)).toEqual([10, NaN, 30]);
});

it("reverses the rows of a source whose latitude ascends", () => {
  const source = createGrid([[1], [2]], { lat: [-1, 1] });

  expect(getMergedValues(createGrid([[NaN], [NaN]]), source)).toEqual([2, 1]);
});

it("interpolates bilinearly between four samples", () => {
  const source = createGrid([
    [0, 8],
    [16, 24],
  ]);

  expect(sampleGrid(source, -0.5, 0.25)).toBe(10);
});

it("interpolates over the valid samples only", () => {
  const source = createGrid([
    [10, NaN],
    [20, NaN],
  ]);

  expect(sampleGrid(source, -0.5, 0.75)).toBe(15);
});

it("leaves a cell empty when no sample around it is valid", () => {
  expect(sampleGrid(createGrid([[NaN, NaN, 5]]), 0, 0.5)).toBeNaN();
});

it.each([
  ["north", 0.6, 0],
  ["west", 0, -0.6],
  ["east", 0, 1.6],
])("leaves a cell empty to the %s of a regional source", (_, lat, lon) => {
  expect(sampleGrid(createGrid([[1, 2]]), lat, lon)).toBeNaN();
});

it("interpolates across 180° in a global source", () => {
  expect(sampleGrid(createGrid([[10, 0, 0, 30]], { lon: [-135, 90] }), 0, 180)).toBe(20);
});

it("reads a source whose longitudes run from 0° to 360°", () => {
  expect(sampleGrid(createGrid([[1, 2, 3, 4]], { lon: [45, 90] }), 0, -45)).toBe(4);
});

it("yields a value within the source's range at every longitude of a global source", () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -99, max: 99 }), { minLength: 2 });
  const lonArbitrary = fc.double({ min: -181, max: 181, noNaN: true });

  fc.assert(
    fc.property(valuesArbitrary, lonArbitrary, (values, lon) => {
      const value = sampleGrid(createGrid([values], { lon: [-180, 360 / values.length] }), 0, lon);

      expect(value).toBeGreaterThanOrEqual(Math.min(...values));
      expect(value).toBeLessThanOrEqual(Math.max(...values));
    }),
  );
});
