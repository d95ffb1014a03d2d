import { isEqual } from "es-toolkit";
import type { MapLibreMap } from "maplibre-gl";
import {
  getChartState,
  getCurrentSymbol,
  subscribeToChartState,
  type ChartState,
  type ThemedChartState,
} from "../chartState";
import { createParticleLayer } from "../particles/particleLayer";
import { hasPageFailed } from "../recovery";
import { buildChartStyle } from "./chartStyle";
import type { TiledSourceId } from "./sources";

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

/** Applies state changes to the map, at most once a frame. */
export function startStyleUpdates(map: MapLibreMap): void {
  const particleLayer = createParticleLayer(map);
  let appliedState: ChartState | undefined;

  const applyLatestState = () => {
    const state = getChartState();
    const { theme, hasCamera } = state;
    if (state === appliedState || !theme || !hasCamera || hasPageFailed()) return;

    // A style cannot describe a custom layer, so it would not keep this one's position.
    if (map.getLayer(particleLayer.id)) map.removeLayer(particleLayer.id);
    applyState(map, { ...state, theme }, appliedState ?? state);
    if (getCurrentSymbol(state) === "particles") map.addLayer(particleLayer, "coastline");
    appliedState = state;
  };
  subscribeToChartState(() => requestAnimationFrame(applyLatestState));
}
