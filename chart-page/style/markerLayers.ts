import type {
  CircleLayerSpecification,
  FilterSpecification,
  LayerSpecification,
} from "maplibre-gl";
import type { ThemedChartState } from "../chartState";
import { getFontStack } from "./fonts";
import { SITE_IMAGE_ID } from "./images";
import { WATER_LABEL_HALO } from "./waterLayers";

function createKindFilter(kind: string): FilterSpecification {
  return ["==", ["get", "kind"], kind];
}

function createCircleLayer(
  id: string,
  kind: string,
  paint: CircleLayerSpecification["paint"],
): LayerSpecification {
  return {
    id,
    type: "circle",
    source: "markers",
    filter: createKindFilter(kind),
    paint: { ...paint, "circle-pitch-scale": "viewport" },
  };
}

export function buildMarkerLayers({ theme }: ThemedChartState): LayerSpecification[] {
  const whiteRing = { "circle-stroke-color": "#FFFFFF", "circle-stroke-width": 3 };
  return [
    createCircleLayer("user-halo", "user", {
      "circle-radius": 19,
      "circle-color": "#FFFFFF",
      "circle-opacity": 0.3,
    }),
    createCircleLayer("user-position", "user", {
      "circle-radius": 7,
      "circle-color": theme.accent,
      ...whiteRing,
    }),
    {
      id: "site-names",
      type: "symbol",
      source: "markers",
      filter: createKindFilter("site"),
      layout: {
        "text-field": ["get", "name"],
        "text-font": getFontStack("Semibold"),
        "text-size": 13,
        "text-variable-anchor": ["top", "bottom", "left", "right"],
        "text-radial-offset": 1.2,
        "text-padding": 0,
        "text-justify": "auto",
      },
      paint: {
        "text-color": "#FFFFFF",
        "text-halo-color": WATER_LABEL_HALO,
        "text-halo-width": 1.6,
      },
    },
    // MapLibre places a higher layer first, so no name covers the icon of a neighbouring site.
    {
      id: "site-icons",
      type: "symbol",
      source: "markers",
      filter: createKindFilter("site"),
      layout: {
        "icon-image": SITE_IMAGE_ID,
        "icon-size": ["interpolate", ["linear"], ["zoom"], 2, 0.7, 6, 1],
        "icon-allow-overlap": true,
        // A name may overlap the image's shadow.
        "icon-padding": -5,
      },
    },
    createCircleLayer("selection-shadow", "selection", {
      "circle-radius": 19,
      "circle-opacity": 0.5,
      "circle-blur": 0.8,
      "circle-translate": [0, 1],
      "circle-translate-anchor": "viewport",
    }),
    createCircleLayer("selected-position", "selection", {
      "circle-radius": 8,
      "circle-color": theme.selection,
      ...whiteRing,
    }),
  ];
}
