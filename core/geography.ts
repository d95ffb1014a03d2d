import * as z from "zod";
import { clampToRange, wrapToModulus } from "./numbers";

export const KM_PER_DEGREE_OF_LATITUDE = 111.195;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** `west` is greater than `east` when the box crosses the antimeridian. */
export type BoundingBox = readonly [west: number, south: number, east: number, north: number];

export const WORLD_BOX: BoundingBox = [-180, -90, 180, 90];

export const boundingBoxSchema: z.ZodType<BoundingBox, BoundingBox> = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([, south, , north]) => south <= north, "south must not be greater than north")
  .readonly();

export function convertDegreesToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertRadiansToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent longitude in [-180, 180). A longitude in that range is returned unchanged. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : wrapToModulus(lon + 180, 360) - 180;
}

export function getLongitudeSpan([west, , east]: BoundingBox): number {
  return east >= west ? east - west : east - west + 360;
}

/** Builds a box from unwrapped edges with `west <= east`, such as 176 and 182. */
export function normalizeBoundingBox(
  west: number,
  south: number,
  east: number,
  north: number,
): BoundingBox {
  const clampedSouth = clampToRange(south, -90, 90);
  const clampedNorth = clampToRange(north, -90, 90);
  if (east - west >= 360) return [-180, clampedSouth, 180, clampedNorth];
  return [wrapLongitude(west), clampedSouth, wrapLongitude(east), clampedNorth];
}

/** Adds at least `marginKm` on every side. */
export function expandBoundingBox(box: BoundingBox, marginKm: number): BoundingBox {
  const [west, south, , north] = box;
  const latMargin = marginKm / KM_PER_DEGREE_OF_LATITUDE;
  const highestLat = Math.min(Math.max(Math.abs(south), Math.abs(north)) + latMargin, 90);
  const lonMargin = latMargin / Math.cos(convertDegreesToRadians(highestLat));
  const unwrappedEast = west + getLongitudeSpan(box);
  return normalizeBoundingBox(
    west - lonMargin,
    south - latMargin,
    unwrappedEast + lonMargin,
    north + latMargin,
  );
}

export function containsPosition(box: BoundingBox, { lat, lon }: Position): boolean {
  const [west, south, , north] = box;
  return lat >= south && lat <= north && wrapToModulus(lon - west, 360) <= getLongitudeSpan(box);
}

export function getBoundingBoxCenter(box: BoundingBox): Position {
  const [west, south, , north] = box;
  return { lat: (south + north) / 2, lon: wrapLongitude(west + getLongitudeSpan(box) / 2) };
}
