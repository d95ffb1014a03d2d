// MapLibre loads each tiled source through a protocol that is named after the source.
import { fitRampToRange, type ColorRamp } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";
import type { TileCoordinates } from "@core/tileCoordinates";
import { toByteArray } from "base64-js";
import { addProtocol } from "maplibre-gl";
import { getChartState } from "../chartState";
import { addGridBorder, createPixelGrid, RASTER_TILE_SIZE_PX } from "../sampleGrid";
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

interface PixelJob {
  /** The samples that the job needs beyond each edge of its tile. */
  borderSampleCount: number;
  renderPixels: (request: FieldRequest, isEnlarged: boolean) => Promise<Pixels | null>;
}

const HILLSHADE_JOB: PixelJob = {
  borderSampleCount: 1,
  renderPixels: (request) => tileWorker.renderHillshade(request),
};
const TERRAIN_JOB: PixelJob = {
  borderSampleCount: 0,
  renderPixels: (request) => tileWorker.renderTerrain(request),
};

/** From here a cell is 4 px wide. Its corners show, and an image of half the size loses nothing. */
const ENLARGED_ZOOM_DIFFERENCE = 2;

/** MapLibre falls back to the parent tile when an error has the status 404. */
class TileNotFoundError extends Error {
  readonly status = 404;
}

async function renderRasterTile(
  layer: ValueLayer,
  tile: TileCoordinates,
  signal: AbortSignal,
  job: PixelJob,
) {
  // A 256 px tile is one zoom level deeper than the chart, whose zoom counts 512 px tiles.
  const chartZoom = tile.z - 1;
  const isEnlarged = chartZoom - layer.maxZoom >= ENLARGED_ZOOM_DIFFERENCE;
  const sizePx = isEnlarged ? RASTER_TILE_SIZE_PX / 2 : RASTER_TILE_SIZE_PX;
  const grid = addGridBorder(createPixelGrid(tile, sizePx), job.borderSampleCount);
  const pixels = await runFieldJob(layer, { grid, chartZoom, signal }, (request) =>
    job.renderPixels(request, isEnlarged),
  );
  // WebGL uploads an ImageBitmap as it is, and MapLibre blends premultiplied colours.
  return (
    pixels &&
    createImageBitmap(new ImageData(pixels, sizePx), {
      premultiplyAlpha: "premultiply",
    })
  );
}

async function renderSeabedTile(tile: TileCoordinates, signal: AbortSignal, job: PixelJob) {
  const { bathymetry } = getChartState().layers;
  return (
    bathymetry &&
    renderRasterTile(
      { layerId: "bathy", date: null, maxZoom: bathymetry.maxZoom },
      tile,
      signal,
      job,
    )
  );
}

function createColorJob(ramp: ColorRamp): PixelJob {
  return {
    borderSampleCount: 0,
    renderPixels: (request, isEnlarged) => tileWorker.renderColors(request, ramp, isEnlarged),
  };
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
