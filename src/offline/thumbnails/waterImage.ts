import type { LayerCatalog } from "@/layers/layerCatalog";
import type { TileCache } from "@/offline/cache/tileCache";
import { listViewKeys } from "@/offline/tileRanges";
import type { ValueTiles } from "@/offline/tiles/valueTiles";
import { getRampColor, parseHexColor } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";
import { unprojectLatitude, unprojectLongitude } from "@core/mercatorGrid";
import { sampleCell } from "@core/pointSampler";
import type { TileCoordinates } from "@core/tileCoordinates";
import { locateCell } from "@core/valueGrid";
import type { ValueTile } from "@core/valueTile";
import { convertSecchiToVisibilityM } from "@core/visibility";
import { encodeBitmapUri } from "./bitmap";
import type { ThumbnailFrame } from "./thumbnailFrame";

const IMAGE_SIZE_PX = 40;

interface WaterImageStores {
  catalog: LayerCatalog;
  tileCache: TileCache;
  valueTiles: ValueTiles;
}

async function readFrameTiles(frame: ThumbnailFrame, stores: WaterImageStores) {
  const { catalog, tileCache, valueTiles } = stores;
  // At this zoom a value tile is about as wide as the frame.
  const view = { bounds: frame.bounds, zoom: -Math.log2(frame.size) - 1 };
  const date = tileCache.findCachedDate("vis", view);
  const keys = listViewKeys({ layerId: "vis", date, maxZoom: catalog.getMaxZoom("vis") }, view);

  const frameTiles: (TileCoordinates & { values: ValueTile })[] = [];
  for (const viewKey of keys) {
    // An ancestor above the parent would show as a few large squares.
    const key = tileCache.listDrawableKeys(viewKey).find(({ z }) => z >= viewKey.z - 1);
    if (!key) continue;
    const values = await valueTiles.readValueTile(
      { ...key, layerId: "vis" },
      { isCacheOnly: true },
    );
    if (typeof values !== "string") frameTiles.push({ ...key, values });
  }
  return frameTiles;
}

/** Colours the cached visibility inside `frame`. Resolves to null when none is cached. */
export async function buildWaterImageUri(
  frame: ThumbnailFrame,
  stores: WaterImageStores,
  noDataColor: string,
): Promise<string | null> {
  const frameTiles = await readFrameTiles(frame, stores);
  if (frameTiles.length === 0) return null;

  const pixelSize = frame.size / IMAGE_SIZE_PX;
  return encodeBitmapUri(IMAGE_SIZE_PX, (column, row) => {
    const lon = unprojectLongitude(frame.left + (column + 0.5) * pixelSize);
    const lat = unprojectLatitude(frame.top + (row + 0.5) * pixelSize);
    for (const { z, x, y, values } of frameTiles) {
      const { tile, cellIndex } = locateCell({ lat, lon }, z);
      const cell = tile.x === x && tile.y === y ? sampleCell("vis", values, cellIndex) : null;
      if (cell) return getRampColor(LAYER_RAMPS.vis, convertSecchiToVisibilityM(cell.values[0]));
    }
    return parseHexColor(noDataColor);
  });
}
