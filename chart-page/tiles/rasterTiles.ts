// Renders value layers into Web Mercator raster tiles, in the tile worker.
import type { ColorRamp } from "@core/colorRamps";
import type { TileCoordinates } from "@core/tileCoordinates";
import { getChartState } from "../chartState";
import {
  addGridBorder,
  createPixelGrid,
  RASTER_TILE_SIZE_PX,
  RASTER_ZOOM_OFFSET,
} from "../sampleGrid";
import type { Pixels } from "../worker/coloring";
import { runFieldJob } from "./tileLoading";
import type { FieldRequest, ValueLayer } from "./tileTypes";
import { tileWorker } from "./tileWorker";

interface PixelJob {
  /** The samples that the job needs beyond each edge of its tile. */
  borderSampleCount: number;
  renderPixels: (request: FieldRequest, isEnlarged: boolean) => Promise<Pixels | null>;
}

export const HILLSHADE_JOB: PixelJob = {
  borderSampleCount: 1,
  renderPixels: (request) => tileWorker.renderHillshade(request),
};
export const TERRAIN_JOB: PixelJob = {
  borderSampleCount: 0,
  renderPixels: (request) => tileWorker.renderTerrain(request),
};

/** From here a cell is 4 px wide. Its corners show, and an image of half the size loses nothing. */
const ENLARGED_ZOOM_DIFFERENCE = 2;

export async function renderRasterTile(
  layer: ValueLayer,
  tile: TileCoordinates,
  signal: AbortSignal,
  job: PixelJob,
) {
  const chartZoom = tile.z - RASTER_ZOOM_OFFSET;
  const isEnlarged = chartZoom - layer.maxZoom >= ENLARGED_ZOOM_DIFFERENCE;
  const sizePx = isEnlarged ? RASTER_TILE_SIZE_PX / 2 : RASTER_TILE_SIZE_PX;
  const grid = addGridBorder(createPixelGrid(tile, sizePx), job.borderSampleCount);
  const pixels = await runFieldJob(layer, { grid, chartZoom, signal }, (request) =>
    job.renderPixels(request, isEnlarged),
  );
  if (!pixels) return null;

  // WebGL uploads an ImageBitmap as it is, and MapLibre blends premultiplied colours.
  return createImageBitmap(new ImageData(pixels, sizePx), { premultiplyAlpha: "premultiply" });
}

export async function renderSeabedTile(tile: TileCoordinates, signal: AbortSignal, job: PixelJob) {
  const { bathymetry } = getChartState().layers;
  if (!bathymetry) return null;

  const layer: ValueLayer = { layerId: "bathy", date: null, maxZoom: bathymetry.maxZoom };
  return renderRasterTile(layer, tile, signal, job);
}

export function createColorJob(ramp: ColorRamp): PixelJob {
  return {
    borderSampleCount: 0,
    renderPixels: (request, isEnlarged) => tileWorker.renderColors(request, ramp, isEnlarged),
  };
}
