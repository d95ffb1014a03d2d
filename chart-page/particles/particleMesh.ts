import type { SampleGrid } from "../sampleGrid";

/** Column and row, the two components of the normal, then side, progress and phase. */
export const FLOATS_PER_VERTEX = 7;

/** One triangle strip that covers every streamline, in the sample coordinates of `grid`. */
export interface ParticleMesh {
  grid: SampleGrid;
  vertices: Float32Array;
}
