import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { BASEMAP_LAND_LAYER } from "./basemap";
import { wrapLongitude, type Position } from "./geography";
import { projectLatitude, projectLongitude } from "./mercatorGrid";
import type { TileCoordinates } from "./tileCoordinates";

/** A position within a basemap tile, from 0 to 1 on both axes. */
export interface TilePoint {
  x: number;
  y: number;
}

export interface LandTile extends TileCoordinates {
  rings: TilePoint[][];
}

/** Returns the closed rings of the land polygons in an uncompressed basemap tile. */
export function readLandRings(tileBytes: Uint8Array): TilePoint[][] {
  const layer = new VectorTile(new PbfReader(tileBytes)).layers[BASEMAP_LAND_LAYER];
  if (!layer) return [];

  return Array.from({ length: layer.length }, (_, index) => layer.feature(index).loadGeometry())
    .flat()
    .map((ring) => ring.map(({ x, y }) => ({ x: x / layer.extent, y: y / layer.extent })));
}

/** Applies the even-odd rule to a ray that runs east from `point`. */
export function isInsideRings(rings: TilePoint[][], { x, y }: TilePoint): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      const spansRay = start.y > y !== end.y > y;
      if (!spansRay) continue;

      const crossingX = start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
      if (crossingX > x) isInside = !isInside;
    }
  }
  return isInside;
}

/** A position outside every tile of `landTiles` is not on land. */
export function isOnLand(landTiles: LandTile[], { lat, lon }: Position): boolean {
  const worldX = projectLongitude(wrapLongitude(lon));
  const worldY = projectLatitude(lat);
  return landTiles.some(({ z, x, y, rings }) => {
    const point = { x: worldX * 2 ** z - x, y: worldY * 2 ** z - y };
    const isInTile = Math.floor(point.x) === 0 && Math.floor(point.y) === 0;
    return isInTile && isInsideRings(rings, point);
  });
}
