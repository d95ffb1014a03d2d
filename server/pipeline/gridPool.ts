import type { GridFactory } from "@server/sources/sourceGrid";

export interface GridPool {
  /** The grids that `operation` creates are valid until it settles. */
  withGrids<Result>(operation: (createGrid: GridFactory) => Promise<Result>): Promise<Result>;
}

/**
 * A SharedArrayBuffer is freed only after every thread that received it has collected garbage, and
 * its size does not trigger a collection. Reusing the buffers keeps memory flat over many runs.
 */
export function createGridPool(): GridPool {
  /** Ascending by length, so the first buffer that fits is the smallest. */
  const freeBuffers: SharedArrayBuffer[] = [];

  function acquireBuffer(byteLength: number): SharedArrayBuffer {
    const index = freeBuffers.findIndex((buffer) => buffer.byteLength >= byteLength);
    return index === -1 ? new SharedArrayBuffer(byteLength) : freeBuffers.splice(index, 1)[0];
  }

  return {
    async withGrids(operation) {
      const acquiredBuffers: SharedArrayBuffer[] = [];
      const createGrid: GridFactory = ({ latitude, longitude }, bandCount) => {
        const sampleCount = latitude.sampleCount * longitude.sampleCount;
        const bands = Array.from({ length: bandCount }, () => {
          const buffer = acquireBuffer(sampleCount * Float32Array.BYTES_PER_ELEMENT);
          acquiredBuffers.push(buffer);
          return new Float32Array(buffer, 0, sampleCount).fill(NaN);
        });
        return { latitude, longitude, bands };
      };

      try {
        return await operation(createGrid);
      } finally {
        freeBuffers.push(...acquiredBuffers);
        freeBuffers.sort((left, right) => left.byteLength - right.byteLength);
      }
    },
  };
}
