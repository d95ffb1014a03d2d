// MapLibre loads each tiled source through a protocol that is named after the source.
import { fitRampToRange } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";
import { formatTileCoordinates, type TileCoordinates } from "@core/tileCoordinates";
import { toByteArray } from "base64-js";
import { addProtocol } from "maplibre-gl";
import { getChartState } from "../chartState";
import type { TiledSourceId } from "../style/sources";
import {
  createColorJob,
  HILLSHADE_JOB,
  renderRasterTile,
  renderSeabedTile,
  TERRAIN_JOB,
} from "./rasterTiles";
import { tileStore } from "./tileLoading";
import { cropImageToTile, decodeJpeg } from "./trueColorImages";

/** Null is a tile with nothing to draw. */
type TileLoader = (
  tile: TileCoordinates,
  signal: AbortSignal,
) => Promise<ImageBitmap | ArrayBufferLike | null>;

/** MapLibre falls back to the parent tile when an error has the status 404. */
class TileNotFoundError extends Error {
  readonly status = 404;
}

const loadOverlayTile: TileLoader = async (tile, signal) => {
  const { layers, temperatureRange } = getChartState();
  if (!layers.overlay?.date) return null;

  const { layerId, date, maxZoom } = layers.overlay;
  if (layerId === "truecolor") {
    const response = await tileStore.loadTile({ ...tile, layerId, date }, signal);
    if (response.status !== "loaded") return null;
    return cropImageToTile(await decodeJpeg(response.base64), response.zoom, tile);
  }
  const ramp = temperatureRange
    ? fitRampToRange(LAYER_RAMPS[layerId], temperatureRange)
    : LAYER_RAMPS[layerId];
  return renderRasterTile({ layerId, date, maxZoom }, tile, signal, createColorJob(ramp));
};

const loadTerrainTile: TileLoader = async (tile, signal) => {
  const image = await renderSeabedTile(tile, signal, TERRAIN_JOB);
  if (!image) throw new TileNotFoundError(`no bathymetry for tile ${formatTileCoordinates(tile)}`);
  return image;
};

const loadBasemapTile: TileLoader = async (tile, signal) => {
  const response = await tileStore.loadTile({ ...tile, layerId: "basemap" }, signal);
  return response.status === "loaded" ? toByteArray(response.base64).buffer : null;
};

const TILE_LOADERS: Record<TiledSourceId, TileLoader> = {
  basemap: loadBasemapTile,
  overlay: loadOverlayTile,
  terrain: loadTerrainTile,
  depth: (tile, signal) => renderSeabedTile(tile, signal, createColorJob(LAYER_RAMPS.bathy)),
  hillshade: (tile, signal) => renderSeabedTile(tile, signal, HILLSHADE_JOB),
};

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
}

export function registerTileProtocols(): void {
  for (const [sourceId, loadTile] of Object.entries(TILE_LOADERS)) {
    addProtocol(sourceId, async ({ url }, { signal }) => {
      const [z, x, y] = url.split("/").slice(-3).map(Number);
      // MapLibre applies the outcome of an aborted load that settles after its replacement.
      const data = await Promise.race([loadTile({ z, x, y }, signal), rejectOnAbort(signal)]);
      return { data: data ?? new ArrayBuffer(0) };
    });
  }
}
