import { compact } from "es-toolkit";
import { findPublishedDate } from "@/layers/layerDates";
import type { Stores } from "@/services/stores";
import type { Layer } from "@core/apiSchemas";
import { addDays, countDaysBetween, type DataDate } from "@core/dataDates";
import type { BoundingBox, Position } from "@core/geography";
import { MAX_MERCATOR_LATITUDE } from "@core/mercatorGrid";
import {
  findClearestNearby,
  getSearchBox,
  type NearbyCell,
  type VisibilityTile,
} from "@core/nearbySearch";
import { listTilesInRange } from "@core/tileCoordinates";
import { getValueTileRange } from "@core/valueGrid";
import { MAX_AGE_DAYS } from "@core/valueTile";

export interface ClearestNearby extends NearbyCell {
  /** The day on which the cell was observed. */
  date: DataDate;
}

function findTileDate(
  { connectivity, tileCache }: Stores,
  layer: Layer,
  bounds: BoundingBox,
  pickedDate?: DataDate,
): DataDate | null {
  if (pickedDate) return findPublishedDate(layer, pickedDate);
  if (connectivity.isServerReachable()) return layer.latestDate;
  return tileCache.findCachedDate("vis", { bounds, zoom: layer.maxZoom });
}

async function loadVisibilityTiles(
  { valueTiles }: Stores,
  box: BoundingBox,
  zoom: number,
  date: DataDate,
): Promise<VisibilityTile[]> {
  const tiles = listTilesInRange(getValueTileRange(box, zoom)).map(async (tile) => {
    const values = await valueTiles.readValueTile({ ...tile, layerId: "vis", date });
    return values === "empty" || values === "unavailable" ? null : { ...tile, values };
  });
  return compact(await Promise.all(tiles));
}

/**
 * Searches full-resolution tiles, from the cache or else the network. `originVisM` is the figure
 * that the readout shows, or null under cloud.
 */
export async function loadClearestNearby(
  stores: Stores,
  origin: Position,
  originVisM: number | null,
  pickedDate?: DataDate,
): Promise<ClearestNearby | null> {
  const layer = stores.catalog.findLayer("vis");
  // The basemap has no coastline beyond this latitude.
  if (!layer || Math.abs(origin.lat) > MAX_MERCATOR_LATITUDE) return null;

  const box = getSearchBox(origin);
  const tileDate = findTileDate(stores, layer, box, pickedDate);
  if (!tileDate) return null;

  const zoom = layer.maxZoom;
  const [visibilityTiles, landTiles] = await Promise.all([
    loadVisibilityTiles(stores, box, zoom, tileDate),
    stores.basemap.readLandTiles(box),
  ]);
  const maxAgeDays = MAX_AGE_DAYS - countDaysBetween(tileDate, pickedDate ?? tileDate);
  const cell = findClearestNearby({
    origin,
    originVisM,
    zoom,
    maxAgeDays,
    visibilityTiles,
    landTiles,
  });
  return cell && { ...cell, date: addDays(tileDate, -cell.ageDays) };
}
