import { integer, record, tuple } from "fast-check";
import { normalizeBoundingBox } from "@core/geography";

/** `double` concentrates near zero, so degrees are drawn uniformly in steps of 0.00001. */
function createDegreesArbitrary(minimum, maximum) {
  return integer({ min: minimum * 1e5, max: maximum * 1e5 }).map((steps) => steps / 1e5);
}

export const positionArbitrary = record({
  lat: createDegreesArbitrary(-90, 90),
  lon: createDegreesArbitrary(-180, 180),
});

/** Includes boxes that cross the antimeridian. */
export const boundingBoxArbitrary = tuple(
  createDegreesArbitrary(-180, 180),
  createDegreesArbitrary(-80, 40),
  createDegreesArbitrary(1, 120),
  createDegreesArbitrary(1, 40),
).map(([west, south, width, height]) =>
  normalizeBoundingBox(west, south, west + width, south + height),
);
