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

/** Returns the cell centres of the value tiles of `zoom`, from 180° W, 90° N. */
export function getGlobalAxes(zoom: number): GridAxes {
  const cellsPerDegree = getCellsPerDegree(zoom);
  const stepDegrees = 1 / cellsPerDegree;
  return {
    latitude: {
      firstDegrees: 90 - stepDegrees / 2,
      stepDegrees: -stepDegrees,
      sampleCount: 180 * cellsPerDegree,
    },
    longitude: {
      firstDegrees: -180 + stepDegrees / 2,
      stepDegrees,
      sampleCount: 360 * cellsPerDegree,
    },
  };
}

export function getSampleDegrees(axis: GridAxis, sampleIndex: number): number {
  return axis.firstDegrees + sampleIndex * axis.stepDegrees;
}
