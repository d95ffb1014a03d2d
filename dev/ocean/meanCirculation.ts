import { CURRENTS } from "./data/currents";
import { listPathKernels, visitNodesNearVertex } from "./paths";
import { createRaster, type Raster } from "./raster";

/** Resolves the Florida Current, which is the narrowest. */
const NODES_PER_DEGREE = 6;

export interface MeanCirculation {
  eastwardMs: Raster;
  northwardMs: Raster;
  temperatureAnomalyC: Raster;
}

export function buildMeanCirculation(): MeanCirculation {
  const eastwardMs = createRaster(NODES_PER_DEGREE);
  const northwardMs = createRaster(NODES_PER_DEGREE);
  const temperatureAnomalyC = createRaster(NODES_PER_DEGREE);
  for (const [speedMs, radiusDeg, anomalyC, path] of Object.values(CURRENTS)) {
    for (const { center, scale, direction } of listPathKernels(path, radiusDeg)) {
      visitNodesNearVertex(eastwardMs, center, radiusDeg, (index, weight) => {
        eastwardMs.values[index] += speedMs * direction.eastward * scale * weight;
        northwardMs.values[index] += speedMs * direction.northward * scale * weight;
        temperatureAnomalyC.values[index] += anomalyC * scale * weight;
      });
    }
  }
  return { eastwardMs, northwardMs, temperatureAnomalyC };
}
