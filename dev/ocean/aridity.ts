import { DESERTS } from "./data/deserts";
import { listPathKernels, visitNodesNearVertex } from "./paths";
import { createRaster, type Raster } from "./raster";

/** About 1 in a desert and 0 far from one. A dry region has little cloud and little runoff. */
export function buildAridity(): Raster {
  const aridity = createRaster(1);
  for (const [radiusDeg, axis] of Object.values(DESERTS)) {
    for (const { center, scale } of listPathKernels(axis, radiusDeg)) {
      visitNodesNearVertex(aridity, center, radiusDeg, (index, weight) => {
        aridity.values[index] += scale * weight;
      });
    }
  }
  return aridity;
}
