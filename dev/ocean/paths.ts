import { convertDegreesToRadians } from "@core/geography";
import { wrapToModulus } from "@core/numbers";
import { getGaussianWeight, interpolateLinearly } from "./interpolation";
import type { Raster } from "./raster";

/** A Gaussian weight is negligible beyond this many radii. */
const KERNEL_EXTENT_RADII = 2.6;
const KERNEL_SPACING_RADII = 0.8;

/** A path across the antimeridian continues with longitudes above 180. */
export type Vertex = readonly [lon: number, lat: number];

type NodeVisitor = (nodeIndex: number, weight: number) => void;

/** Visits the nodes around `center` with a Gaussian weight that is 1 at the centre. */
export function visitNodesNearVertex(
  { nodesPerDegree, columnCount, rowCount }: Raster,
  [lon, lat]: Vertex,
  radiusDeg: number,
  visitNode: NodeVisitor,
): void {
  const centerRow = (90 - lat) * nodesPerDegree;
  const centerColumn = (lon + 180) * nodesPerDegree;
  const rowRadius = radiusDeg * nodesPerDegree;
  const columnRadius = rowRadius / Math.cos(convertDegreesToRadians(lat));
  const firstRow = Math.max(Math.ceil(centerRow - KERNEL_EXTENT_RADII * rowRadius), 0);
  const lastRow = Math.min(centerRow + KERNEL_EXTENT_RADII * rowRadius, rowCount - 1);
  const firstColumn = Math.ceil(centerColumn - KERNEL_EXTENT_RADII * columnRadius);
  const columns = Array.from({ length: 2 * KERNEL_EXTENT_RADII * columnRadius }, (_, offset) => ({
    column: wrapToModulus(firstColumn + offset, columnCount - 1),
    columnWeight: getGaussianWeight(firstColumn + offset - centerColumn, columnRadius),
  }));
  for (let row = firstRow; row <= lastRow; row += 1) {
    const rowWeight = getGaussianWeight(row - centerRow, rowRadius);
    for (const { column, columnWeight } of columns) {
      visitNode(row * columnCount + column, rowWeight * columnWeight);
      // The last column is the same meridian as the first.
      if (column === 0) visitNode((row + 1) * columnCount - 1, rowWeight * columnWeight);
    }
  }
}

interface PathKernel {
  center: Vertex;
  /** Scales the kernel so that the overlapping kernels add up to 1 along the path. */
  scale: number;
  /** The unit vector along the path. */
  direction: { eastward: number; northward: number };
}

/** Covers `path` with Gaussian kernels of `radiusDeg`. Their sum rounds the path's corners. */
export function listPathKernels(path: readonly Vertex[], radiusDeg: number): PathKernel[] {
  return path.slice(1).flatMap(([endLon, endLat], startIndex) => {
    const [startLon, startLat] = path[startIndex];
    const eastwardDeg =
      (endLon - startLon) * Math.cos(convertDegreesToRadians((startLat + endLat) / 2));
    const northwardDeg = endLat - startLat;
    const lengthDeg = Math.hypot(eastwardDeg, northwardDeg);
    const kernelCount = Math.ceil(lengthDeg / (KERNEL_SPACING_RADII * radiusDeg));
    return Array.from({ length: kernelCount }, (_, kernelIndex): PathKernel => {
      const fraction = (kernelIndex + 0.5) / kernelCount;
      return {
        center: [
          interpolateLinearly(startLon, endLon, fraction),
          interpolateLinearly(startLat, endLat, fraction),
        ],
        scale: lengthDeg / kernelCount / (radiusDeg * Math.sqrt(Math.PI)),
        direction: { eastward: eastwardDeg / lengthDeg, northward: northwardDeg / lengthDeg },
      };
    });
  });
}
