import { isOnLand, readLandRings } from "@core/basemapLand";
import type { TileCoordinates } from "@core/tileCoordinates";
import { toByteArray } from "base64-js";
import type { Coordinates } from "../sampleGrid";
import type { AvailableTile } from "../tiles/tileTypes";

/** Returns whether the basemap draws land at a position. */
export type LandPredicate = (coordinates: Coordinates) => boolean;

export function createLandPredicate(basemapTiles: AvailableTile<TileCoordinates>[]): LandPredicate {
  const landTiles = basemapTiles.map(({ key, response }) => ({
    ...key,
    rings: response.status === "loaded" ? readLandRings(toByteArray(response.base64)) : [],
  }));
  return ([lon, lat]) => isOnLand(landTiles, { lat, lon });
}
