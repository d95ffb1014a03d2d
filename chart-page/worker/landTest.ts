import { isInsideRings, readLandRings } from "@core/basemapLand";
import { wrapLongitude } from "@core/geography";
import { projectLatitude, projectLongitude } from "@core/mercatorGrid";
import type { TileCoordinates } from "@core/tileCoordinates";
import { toByteArray } from "base64-js";
import type { Coordinates } from "../sampleGrid";
import type { AvailableTile } from "../tiles/tileTypes";

/** Tells whether the basemap draws land at a position. */
export type LandTest = (coordinates: Coordinates) => boolean;

export function createLandTest(basemapTiles: AvailableTile<TileCoordinates>[]): LandTest {
  const landTiles = basemapTiles.map(({ key, response }) => ({
    key,
    rings: response.status === "loaded" ? readLandRings(toByteArray(response.base64)) : [],
  }));

  return ([lon, lat]) =>
    landTiles.some(({ key, rings }) => {
      const x = projectLongitude(wrapLongitude(lon)) * 2 ** key.z - key.x;
      const y = projectLatitude(lat) * 2 ** key.z - key.y;
      return Math.floor(x) === 0 && Math.floor(y) === 0 && isInsideRings(rings, { x, y });
    });
}
