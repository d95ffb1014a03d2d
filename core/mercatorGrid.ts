// The Web Mercator grid of the basemap and true-colour tiles. World coordinates run from 0 to 1.
import {
  convertDegreesToRadians,
  convertRadiansToDegrees,
  getLongitudeSpan,
  type BoundingBox,
} from "./geography";
import { clampToRange } from "./numbers";
import { getCoveringRange, type TileCoordinates, type TileRange } from "./tileCoordinates";

export const MAX_MERCATOR_LATITUDE = 85.0511287798066;

export function projectLongitude(lon: number): number {
  return (lon + 180) / 360;
}

export function unprojectLongitude(worldX: number): number {
  return worldX * 360 - 180;
}

export function projectLatitude(lat: number): number {
  const clampedLat = clampToRange(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return 0.5 - Math.asinh(Math.tan(convertDegreesToRadians(clampedLat))) / (2 * Math.PI);
}

export function unprojectLatitude(worldY: number): number {
  return convertRadiansToDegrees(Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)));
}

export function getMercatorTileBounds({ z, x, y }: TileCoordinates): BoundingBox {
  const sideLength = 2 ** z;
  return [
    unprojectLongitude(x / sideLength),
    unprojectLatitude((y + 1) / sideLength),
    unprojectLongitude((x + 1) / sideLength),
    unprojectLatitude(y / sideLength),
  ];
}

export function getMercatorTileRange(box: BoundingBox, zoom: number): TileRange {
  const [west, south, , north] = box;
  const sideLength = 2 ** zoom;
  const grid = { columnCount: sideLength, rowCount: sideLength };
  return getCoveringRange(zoom, grid, {
    left: projectLongitude(west) * sideLength,
    top: projectLatitude(north) * sideLength,
    right: projectLongitude(west + getLongitudeSpan(box)) * sideLength,
    bottom: projectLatitude(south) * sideLength,
  });
}
