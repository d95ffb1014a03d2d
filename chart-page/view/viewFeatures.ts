// Contours, current symbols and hatching are built for the tiles under the whole view. As vector tiles
// they would need data at another zoom and far off screen, and their lines would be cut at edges.
import { BASEMAP_MAX_ZOOM } from "@core/basemap";
import type { ChartLayers } from "@core/chartMessages";
import { WORLD_BOX } from "@core/geography";
import { getMercatorTileRange } from "@core/mercatorGrid";
import { clampToRange } from "@core/numbers";
import { listTilesInRange, type TileRange } from "@core/tileCoordinates";
import { getLayerTileRange, getTileBounds, getTileZoom } from "@core/tileKey";
import { getCurrentSymbol, updateChartState, type ChartState } from "../chartState";
import { createBoxFeature } from "../geojson";
import { createRangeGrid, RASTER_ZOOM_OFFSET } from "../sampleGrid";
import { isAvailable, runFieldJob, tileStore, type JobArea } from "../tiles/tileLoading";
import { tileWorker } from "../tiles/tileWorker";
import type { ChartView } from "./chartView";
import { createLatestTask } from "./latestTask";

/** `revision` is not read; a change of it makes the task run again. */
interface FeatureInput<Layer> {
  layer: NonNullable<Layer>;
  range: TileRange;
  revision: number | undefined;
}
type OverlayInput = FeatureInput<ChartLayers["overlay"]>;
type ArrowInput = OverlayInput & { basemapRange: TileRange };
type ContourInput = FeatureInput<ChartLayers["contours"]> & { basemapRange: TileRange };

const CONTOUR_SAMPLES_PER_TILE = 120;
const CURRENT_SAMPLES_PER_TILE = 30;

function createJobArea(range: TileRange, samplesPerTile: number, signal: AbortSignal): JobArea {
  return {
    grid: createRangeGrid(range, samplesPerTile),
    chartZoom: range.z - RASTER_ZOOM_OFFSET,
    signal,
  };
}

async function loadBasemapTiles(range: TileRange, signal: AbortSignal) {
  const keys = listTilesInRange(range).map((tile) => ({ ...tile, layerId: "basemap" as const }));
  return (await tileStore.loadTiles(keys, signal)).filter(isAvailable);
}

async function loadContours({ layer, range, basemapRange }: ContourInput, signal: AbortSignal) {
  const basemapTiles = await loadBasemapTiles(basemapRange, signal);
  const area = createJobArea(range, CONTOUR_SAMPLES_PER_TILE, signal);
  return runFieldJob({ ...layer, layerId: "vis" }, area, (request) =>
    tileWorker.buildContours(request, layer.levels, basemapTiles),
  );
}

async function loadArrows({ layer, range, basemapRange }: ArrowInput, signal: AbortSignal) {
  const basemapTiles = await loadBasemapTiles(basemapRange, signal);
  const area = createJobArea(range, CURRENT_SAMPLES_PER_TILE, signal);
  return runFieldJob({ ...layer, layerId: "currents" }, area, (request) =>
    tileWorker.buildArrows(request, basemapTiles),
  );
}

function loadParticles({ layer, range }: OverlayInput, signal: AbortSignal) {
  const area = createJobArea(range, CURRENT_SAMPLES_PER_TILE, signal);
  return runFieldJob({ ...layer, layerId: "currents" }, area, (request) =>
    tileWorker.buildParticles(request),
  );
}

async function loadHatching(
  { layer: { layerId, date }, range }: OverlayInput,
  signal: AbortSignal,
) {
  if (date === null) return [createBoxFeature(WORLD_BOX)];

  const keys = listTilesInRange(range).map((tile) => ({ ...tile, layerId, date }));
  const tiles = await tileStore.loadTiles(keys, signal);
  return tiles
    .filter((tile) => !isAvailable(tile))
    .map(({ key }) => createBoxFeature(getTileBounds(key)));
}

const updateContours = createLatestTask(loadContours, (features) =>
  updateChartState({ contourFeatures: features ?? [] }),
);
const updateHatching = createLatestTask(loadHatching, (features) =>
  updateChartState({ hatchFeatures: features ?? [] }),
);
const updateArrows = createLatestTask(loadArrows, (features) =>
  updateChartState({ arrowFeatures: features ?? [] }),
);
const updateParticles = createLatestTask(loadParticles, (particleMesh) =>
  updateChartState({ particleMesh }),
);

export function updateViewFeatures(state: ChartState, { camera, bounds }: ChartView): void {
  const { overlay, contours } = state.layers;
  const revisions = state.layerRevisions;
  const symbol = getCurrentSymbol(state);
  const wholeZoom = Math.floor(camera.zoom);
  const range = getMercatorTileRange(bounds, wholeZoom + RASTER_ZOOM_OFFSET);
  const basemapRange = getMercatorTileRange(bounds, clampToRange(wholeZoom, 0, BASEMAP_MAX_ZOOM));
  const currentInput = overlay?.date
    ? { layer: overlay, range, revision: revisions.currents }
    : null;

  void updateContours(
    contours && { layer: contours, range, basemapRange, revision: revisions.vis },
  );
  void updateArrows(currentInput && symbol === "arrows" ? { ...currentInput, basemapRange } : null);
  void updateParticles(symbol === "particles" ? currentInput : null);
  void updateHatching(
    overlay && {
      layer: overlay,
      range: getLayerTileRange(
        overlay.layerId,
        bounds,
        getTileZoom({ id: overlay.layerId, maxZoom: overlay.maxZoom }, camera.zoom),
      ),
      revision: revisions[overlay.layerId],
    },
  );
}
