import { WORLD_BOX, type BoundingBox } from "@core/geography";
import { getCellsPerDegree } from "@core/valueGrid";

/** Evenly spaced sample positions. For a grid of cells, these are the cell centres. */
export interface GridAxis {
  firstDegrees: number;
  stepDegrees: number;
  sampleCount: number;
}

export interface GridAxes {
  /** The step is negative when the first row is the northernmost. */
  latitude: GridAxis;
  /** The step is positive. An axis that spans 360° wraps around. */
  longitude: GridAxis;
}

/** Any resolution and extent will do: the pipeline resamples a grid that is not the layer's. */
export interface SourceGrid extends GridAxes {
  /** Each band is row-major. NaN is no data. */
  bands: Float32Array[];
}

/**
 * Allocates a grid that is filled with NaN, in memory that the worker threads share. The pipeline
 * reuses that memory after the run, so a source must not keep the grid.
 */
export type GridFactory = (axes: GridAxes, bandCount: number) => SourceGrid;

/** Returns the centres of the cells that cover `box`, from its north-west corner. */
export function getCellAxes(box: BoundingBox, cellsPerDegree: number): GridAxes {
  const [west, south, east, north] = box;
  const stepDegrees = 1 / cellsPerDegree;
  return {
    latitude: {
      firstDegrees: north - stepDegrees / 2,
      stepDegrees: -stepDegrees,
      sampleCount: Math.round((north - south) * cellsPerDegree),
    },
    longitude: {
      firstDegrees: west + stepDegrees / 2,
      stepDegrees,
      sampleCount: Math.round((east - west) * cellsPerDegree),
    },
  };
}

/** Returns the cell centres of the value tiles of `zoom`. */
export function getGlobalAxes(zoom: number): GridAxes {
  return getCellAxes(WORLD_BOX, getCellsPerDegree(zoom));
}

export function getSampleDegrees(axis: GridAxis, sampleIndex: number): number {
  return axis.firstDegrees + sampleIndex * axis.stepDegrees;
}

/** The slice may extend beyond either end of `axis`. */
export function sliceAxis(axis: GridAxis, firstIndex: number, sampleCount: number): GridAxis {
  return { ...axis, firstDegrees: getSampleDegrees(axis, firstIndex), sampleCount };
}

export function hasValidValue(band: Float32Array): boolean {
  for (let index = 0; index < band.length; index++) {
    if (!Number.isNaN(band[index])) return true;
  }
  return false;
}

/** A provider that refuses every chunk yields an empty grid, which must not pass for cloud. */
export function assertGridHasData({ bands }: SourceGrid): void {
  if (!bands.every(hasValidValue)) {
    throw new Error("grid has no valid cell: every chunk is empty or refused (HTTP 403 or 404)");
  }
}
