import { getRegionArea } from "@/offline/regions/regionTiles";
import { listEntitledTileSets } from "@/offline/tileSets";

/** Returns a queued region of the free layers. `layers` is a response of `GET /layers`. */
export function createRegion(name, view, layers) {
  return {
    id: name,
    name,
    ...getRegionArea(view),
    layers: listEntitledTileSets(layers, false),
    pendingLayers: null,
    bytes: 0,
    state: "queued",
    // A new region would take the latest dates in place of those of `layers`.
    isNew: false,
    isStorageFull: false,
  };
}
