import type { LayerSpecification, RasterLayerSpecification } from "maplibre-gl";
import type { ThemedChartState } from "../chartState";
import { getFontStack } from "./fonts";
import { ARROW_IMAGE_ID, getHatchImageId } from "./images";
import type { TiledSourceId } from "./sources";

/** Labels on water are white with this halo, which works over every ramp in both themes. */
export const WATER_LABEL_HALO = "rgba(6, 28, 56, 0.7)";

/** In a cloud gap, a blue depth tint would pass for a value of the overlay. */
const DEPTH_DESATURATION_UNDER_OVERLAY = 0.6;
const DARK_DEPTH_BRIGHTNESS = 0.5;

function createRasterLayer(
  sourceId: TiledSourceId,
  paint: RasterLayerSpecification["paint"],
): LayerSpecification {
  // A cross-fade between translucent tiles makes their sum pulse.
  return {
    id: sourceId,
    type: "raster",
    source: sourceId,
    paint: { ...paint, "raster-fade-duration": 0 },
  };
}

export function buildDepthLayer({ theme, layers, opacity }: ThemedChartState): LayerSpecification {
  return createRasterLayer("depth", {
    "raster-opacity": opacity.bathymetry,
    "raster-saturation": layers.overlay ? -DEPTH_DESATURATION_UNDER_OVERLAY * opacity.overlay : 0,
    "raster-brightness-max": theme.isDark ? DARK_DEPTH_BRIGHTNESS : 1,
  });
}

export function buildOverlayLayer({ opacity }: ThemedChartState): LayerSpecification {
  return createRasterLayer("overlay", { "raster-opacity": opacity.overlay });
}

export function buildHillshadeLayer({ opacity, isTilted }: ThemedChartState): LayerSpecification {
  // MapLibre does not light its terrain, so 3D relies on stronger shading.
  const shadeOpacity = isTilted ? Math.sqrt(opacity.bathymetry) : opacity.bathymetry;
  return createRasterLayer("hillshade", { "raster-opacity": shadeOpacity });
}

export function buildHatchLayer({ theme }: ThemedChartState): LayerSpecification {
  return {
    id: "hatching",
    type: "fill",
    source: "hatching",
    // Antialiasing would outline each tile of a hatched area.
    paint: { "fill-pattern": getHatchImageId(theme.isDark), "fill-antialias": false },
  };
}

export function buildArrowLayer({ opacity }: ThemedChartState): LayerSpecification {
  return {
    id: "current-arrows",
    type: "symbol",
    source: "arrows",
    layout: {
      "icon-image": ARROW_IMAGE_ID,
      "icon-rotate": ["get", "directionDeg"],
      "icon-rotation-alignment": "map",
      "icon-size": ["interpolate", ["linear"], ["get", "speedMs"], 0, 0.5, 1, 1.1],
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
    paint: { "icon-opacity": opacity.overlay },
  };
}

export const CONTOUR_LINE_LAYER: LayerSpecification = {
  id: "contour-lines",
  type: "line",
  source: "contours",
  filter: ["!", ["has", "label"]],
  layout: { "line-join": "round", "line-cap": "round" },
  paint: {
    "line-color": "#FFFFFF",
    "line-opacity": ["interpolate", ["linear"], ["zoom"], 1, 0.4, 6, 0.75],
    "line-width": ["interpolate", ["linear"], ["zoom"], 1, 0.5, 6, 0.9, 11, 1.4],
  },
};

export const CONTOUR_LABEL_LAYER: LayerSpecification = {
  id: "contour-labels",
  type: "symbol",
  source: "contours",
  minzoom: 2.5,
  filter: ["has", "label"],
  layout: {
    "text-field": ["get", "label"],
    "text-font": getFontStack("Semibold"),
    "text-size": 12,
    "text-padding": 30,
  },
  paint: {
    "text-color": "#FFFFFF",
    "text-halo-color": WATER_LABEL_HALO,
    "text-halo-width": 1.2,
    "text-halo-blur": 0.4,
  },
};
