import { isEqual } from "es-toolkit";
import type { MapLibreMap } from "maplibre-gl";
import {
  getChartState,
  getCurrentSymbol,
  subscribeToChartState,
  type ChartState,
  type ThemedChartState,
} from "../chartState";
import { hasPageFailed } from "../recovery";
import { buildChartStyle } from "./chartStyle";
import { getParticleGradient, PARTICLE_LAYER_IDS } from "./currentLayers";
import type { TiledSourceId } from "./sources";

/** Every second frame of a 60 Hz display. Each particle frame repaints the whole map. */
const MIN_PARTICLE_INTERVAL_MS = 30;

const RASTER_SOURCE_IDS = ["overlay", "depth", "hillshade"] as const;

/** What a source's tiles depend on, apart from their URL. */
function getTileInputs(
  sourceId: TiledSourceId,
  { layers, layerRevisions, temperatureRange }: ChartState,
) {
  if (sourceId !== "overlay") return [layers.bathymetry?.maxZoom, layerRevisions.bathy];
  return (
    layers.overlay && [layers.overlay, temperatureRange, layerRevisions[layers.overlay.layerId]]
  );
}

function applyState(map: MapLibreMap, state: ThemedChartState, previousState: ChartState): void {
  const outdatedSourceIds = [...RASTER_SOURCE_IDS, "terrain" as const].filter(
    (sourceId) => !isEqual(getTileInputs(sourceId, state), getTileInputs(sourceId, previousState)),
  );
  // MapLibre applies only the difference between the styles.
  map.setStyle(buildChartStyle(state), { validate: false });

  // A refreshed tile stays on screen until its replacement is ready, so no frame is blank.
  for (const sourceId of outdatedSourceIds) {
    if (map.getSource(sourceId)) map.refreshTiles(sourceId);
  }
  // A tilted view would mix zoom levels, and only the view's own is certain to be cached.
  for (const sourceId of RASTER_SOURCE_IDS) {
    const source = map.getSource(sourceId);
    if (source) source.calculateTileZoom = (centerZoom) => centerZoom;
  }
}

/** Applies state changes to the map at most once a frame, and animates the particles. */
export function startStyleUpdates(map: MapLibreMap): void {
  let appliedState: ChartState | undefined;
  let isFrameRequested = false;
  let particleTimeMs = 0;

  const advanceParticles = (timeMs: number) => {
    if (timeMs - particleTimeMs < MIN_PARTICLE_INTERVAL_MS) return;
    particleTimeMs = timeMs;
    PARTICLE_LAYER_IDS.forEach((layerId, phaseIndex) => {
      map.setPaintProperty(layerId, "line-gradient", getParticleGradient(phaseIndex, timeMs), {
        validate: false,
      });
    });
  };
  const updateFrame = () => {
    isFrameRequested = false;
    const state = getChartState();
    const { theme, hasCamera } = state;
    if (!theme || !hasCamera || hasPageFailed()) return;

    if (state !== appliedState) applyState(map, { ...state, theme }, appliedState ?? state);
    appliedState = state;
    if (getCurrentSymbol(state) === "particles" && state.currentFeatures.length > 0) {
      advanceParticles(performance.now());
      requestFrame();
    }
  };
  const requestFrame = () => {
    if (!isFrameRequested) requestAnimationFrame(updateFrame);
    isFrameRequested = true;
  };

  subscribeToChartState(requestFrame);
  requestFrame();
}
