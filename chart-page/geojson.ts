import type { BoundingBox } from "@core/geography";
import type { Feature, GeoJsonProperties, LineString, Point, Polygon } from "geojson";
import type { Coordinates } from "./sampleGrid";

export function createPointFeature(
  coordinates: Coordinates,
  properties: GeoJsonProperties,
): Feature<Point> {
  return { type: "Feature", geometry: { type: "Point", coordinates }, properties };
}

export function createLineFeature(
  coordinates: Coordinates[],
  properties: GeoJsonProperties,
): Feature<LineString> {
  return { type: "Feature", geometry: { type: "LineString", coordinates }, properties };
}

export function createBoxFeature([west, south, east, north]: BoundingBox): Feature<Polygon> {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "Feature", geometry: { type: "Polygon", coordinates: [ring] }, properties: {} };
}
