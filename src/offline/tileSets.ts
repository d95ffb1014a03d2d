import type { Snapshot } from "valtio";
import { findPublishedDate } from "@/layers/layerDates";
import { canUseLayer } from "@/premium/accessRules";
import type { Layer } from "@core/apiSchemas";
import type { DataDate } from "@core/dataDates";
import type { TileSet } from "./tileRanges";

/** Lists each entitled layer on its newest day, or on its newest day up to `lastDate`. */
export function listEntitledTileSets(
  layers: Snapshot<Layer[]>,
  isPremium: boolean,
  lastDate?: DataDate,
): TileSet[] {
  return layers
    .filter((layer) => canUseLayer(layer.id, isPremium))
    .map((layer) => ({
      layerId: layer.id,
      date: lastDate ? findPublishedDate(layer, lastDate) : layer.latestDate,
      maxZoom: layer.maxZoom,
    }))
    .filter(({ layerId, date }) => layerId === "bathy" || date !== null);
}
