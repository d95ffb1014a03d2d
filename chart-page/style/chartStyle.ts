import type { LayerSpecification, StyleSpecification } from "maplibre-gl";
import type { ThemedChartState } from "../chartState";
import { buildImageryTintLayer, buildLandLayers, buildTownLayer } from "./basemapLayers";
import { buildMarkerLayers } from "./markerLayers";
import { buildSources } from "./sources";
import {
  buildArrowLayer,
  buildDepthLayer,
  buildHatchLayer,
  buildHillshadeLayer,
  buildOverlayLayer,
  CONTOUR_LABEL_LAYER,
  CONTOUR_LINE_LAYER,
} from "./waterLayers";

const TERRAIN_EXAGGERATION = 6;

/** The layers that are draped on the seabed in 3D, bottom first. */
function buildSurfaceLayers(state: ThemedChartState): LayerSpecification[] {
  const overlayLayers = [buildOverlayLayer(state), buildHillshadeLayer(state)];
  if (state.layers.overlay?.layerId === "truecolor") {
    return [
      buildHatchLayer(state),
      ...buildLandLayers(state),
      ...overlayLayers,
      CONTOUR_LINE_LAYER,
      buildImageryTintLayer(state),
    ];
  }
  return [...overlayLayers, buildHatchLayer(state), CONTOUR_LINE_LAYER, ...buildLandLayers(state)];
}

export function buildChartStyle(state: ThemedChartState): StyleSpecification {
  const sources = buildSources(state);
  const layers: LayerSpecification[] = [
    { id: "water", type: "background", paint: { "background-color": state.theme.water } },
    buildDepthLayer(state),
    ...buildSurfaceLayers(state),
    buildArrowLayer(state),
    CONTOUR_LABEL_LAYER,
    buildTownLayer(state),
    ...buildMarkerLayers(state),
  ];
  const hasTerrain = state.isTilted && "terrain" in sources;
  return {
    version: 8,
    sources,
    layers: layers.filter((layer) => layer.type === "background" || layer.source in sources),
    terrain: hasTerrain ? { source: "terrain", exaggeration: TERRAIN_EXAGGERATION } : undefined,
    // MapLibre caches draped layers as textures, which would keep a transition's first frame.
    transition: { duration: 0 },
  };
}
