// MapLibre loads each tiled source through a protocol that is named after the source.
import { fitRampToRange, type ColorRamp } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";
import type { TileCoordinates } from "@core/tileCoordinates";
import { toByteArray } from "base64-js";
import { addProtocol } from "maplibre-gl";
import { getChartState } from "../chartState";
import { createPixelGrid, RASTER_TILE_SIZE_PX } from "../sampleGrid";
import type { TiledSourceId } from "../style/sources";
import type { Pixels } from "../worker/coloring";
import { runFieldJob, tileStore } from "./tileLoading";
import type { FieldRequest, ValueLayer } from "./tileTypes";
import { tileWorker } from "./tileWorker";
import { cropImageToTile, decodeJpeg } from "./trueColorImages";

/** Null is a tile with nothing to draw. */
type TileLoader = (
  tile: TileCoordinates,
  signal: AbortSignal,
) => Promise<ImageBitmap | ArrayBufferLike | null>;
type PixelJob = (request: FieldRequest) => Promise<Pixels | null>;

/** MapLibre falls back to the parent tile when an error has the status 404. */
class TileNotFoundError extends Error {
  readonly status = 404;
}

async function renderRasterTile(
  layer: ValueLayer,
  tile: TileCoordinates,
  signal: AbortSignal,
  postJob: PixelJob,
) {
  // A 256 px tile is one zoom level deeper than the chart, whose zoom counts 512 px tiles.
  const pixels = await runFieldJob(
    layer,
    { grid: createPixelGrid(tile), chartZoom: tile.z - 1, signal },
    postJob,
  );
  // WebGL uploads an ImageBitmap as it is, and MapLibre blends premultiplied colours.
  return (
    pixels &&
    createImageBitmap(new ImageData(pixels, RASTER_TILE_SIZE_PX), {
      premultiplyAlpha: "premultiply",
    })
  );
}

async function renderSeabedTile(tile: TileCoordinates, signal: AbortSignal, postJob: PixelJob) {
  const { bathymetry } = getChartState().layers;
  return (
    bathymetry &&
    renderRasterTile(
      { layerId: "bathy", date: null, maxZoom: bathymetry.maxZoom },
      tile,
      signal,
      postJob,
    )
  );
}

function createColorJob(ramp: ColorRamp): PixelJob {
  return (request) => tileWorker.renderColors(request, ramp);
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
  const image = await renderSeabedTile(tile, signal, (request) =>
    tileWorker.renderTerrain(request),
  );
  if (!image) throw new TileNotFoundError(`no bathymetry for tile ${tile.z}/${tile.x}/${tile.y}`);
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
  hillshade: (tile, signal) =>
    renderSeabedTile(tile, signal, (request) => tileWorker.renderHillshade(request)),
};

export function registerTileProtocols(): void {
  for (const [sourceId, loadTile] of Object.entries(TILE_LOADERS)) {
    addProtocol(sourceId, async ({ url }, { signal }) => {
      const [z, x, y] = url.split("/").slice(-3).map(Number);
      return { data: (await loadTile({ z, x, y }, signal)) ?? new ArrayBuffer(0) };
    });
  }
}
