import {
  getGlobalAxes,
  getSampleDegrees,
  type GridAxes,
  type GridFactory,
} from "@server/sources/sourceGrid";
import type { GridSource } from "@server/sources/sources";
import type { Field } from "./loopbackProviderZarr";

/** A grid factory without a pool, for tests that inspect the grid after the read. */
export const createEmptyGrid: GridFactory = (axes, bandCount) => {
  const sampleCount = axes.latitude.sampleCount * axes.longitude.sampleCount;
  const bands = Array.from({ length: bandCount }, () => new Float32Array(sampleCount).fill(NaN));
  return { ...axes, bands };
};

export function sampleFields(fields: Field[], axes: GridAxes, createGrid = createEmptyGrid) {
  const grid = createGrid(axes, fields.length);
  const columnCount = axes.longitude.sampleCount;
  grid.bands.forEach((band, bandIndex) => {
    for (let index = 0; index < band.length; index++) {
      const lat = getSampleDegrees(axes.latitude, Math.floor(index / columnCount));
      band[index] = fields[bandIndex](lat, getSampleDegrees(axes.longitude, index % columnCount));
    }
  });
  return grid;
}

/** Returns the same grid of zoom 0 for every day. */
export function createFieldSource(...fields: Field[]): GridSource {
  return {
    name: "Field",
    readDay: async (_, createGrid) => sampleFields(fields, getGlobalAxes(0), createGrid),
  };
}

export function createFailingSource(error: Error): GridSource {
  return { name: "Failing", readDay: () => Promise.reject(error) };
}
