import * as z from "zod";
import { dataDateSchema } from "./dataDates";
import type { BoundingBox } from "./geography";
import { layerIdSchema, type LayerId } from "./layers";
import { getMercatorTileBounds, getMercatorTileRange } from "./mercatorGrid";
import { clampToRange } from "./numbers";
import type { TileRange } from "./tileCoordinates";
import { getValueTileBounds, getValueTileRange } from "./valueGrid";

export const tileCoordinatesSchema = z.object({
  z: z.int().nonnegative(),
  x: z.int().nonnegative(),
  y: z.int().nonnegative(),
});

export const tileKeySchema = tileCoordinatesSchema.extend({
  layerId: layerIdSchema,
  /** Null for `bathy`, which is undated. */
  date: dataDateSchema.nullable(),
});
export type TileKey = z.infer<typeof tileKeySchema>;

/** Returns the path below `/tiles/`, such as `vis/2027-01-07/4/8/5` or `bathy/4/8/5`. */
export function formatTilePath({ layerId, date, z, x, y }: TileKey): string {
  return date === null ? `${layerId}/${z}/${x}/${y}` : `${layerId}/${date}/${z}/${x}/${y}`;
}

export function getTileContentType(layerId: LayerId): string {
  return layerId === "truecolor" ? "image/jpeg" : "application/vnd.photic.value-tile";
}

export function getTileBounds(key: TileKey): BoundingBox {
  return key.layerId === "truecolor" ? getMercatorTileBounds(key) : getValueTileBounds(key);
}

export function getLayerTileRange(layerId: LayerId, box: BoundingBox, zoom: number): TileRange {
  return layerId === "truecolor" ? getMercatorTileRange(box, zoom) : getValueTileRange(box, zoom);
}

/** Returns the tile zoom at which the chart draws a layer. */
export function getTileZoom(layer: { id: LayerId; maxZoom: number }, chartZoom: number): number {
  // True-colour tiles are 256 px, half of MapLibre's tile size, and MapLibre takes the nearest zoom.
  const tileZoom = layer.id === "truecolor" ? Math.round(chartZoom) + 1 : Math.floor(chartZoom);
  return clampToRange(tileZoom, 0, layer.maxZoom);
}
