import type { Camera } from "@core/chartMessages";
import {
  normalizeBoundingBox,
  wrapLongitude,
  type BoundingBox,
  type Position,
} from "@core/geography";
import type { LngLat, MapLibreMap } from "maplibre-gl";

export interface ChartView {
  camera: Camera;
  bounds: BoundingBox;
}

export function convertToPosition({ lat, lng }: LngLat): Position {
  return { lat, lon: wrapLongitude(lng) };
}

export function getChartView(map: MapLibreMap): ChartView {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    camera: {
      ...convertToPosition(map.getCenter()),
      zoom: map.getZoom(),
      bearingDeg: map.getBearing(),
      pitchDeg: map.getPitch(),
    },
    bounds: normalizeBoundingBox(west, south, east, north),
  };
}
