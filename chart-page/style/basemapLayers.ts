import { BASEMAP_LAND_LAYER, BASEMAP_TOWN_LAYER } from "@core/basemap";
import type { LayerSpecification } from "maplibre-gl";
import type { ThemedChartState } from "../chartState";
import { getFontStack } from "./fonts";

const LAND_SOURCE = { source: "basemap", "source-layer": BASEMAP_LAND_LAYER };

// Imagery shows the land itself. A tint keeps the coast recognisable under cloud.
const IMAGERY_LAND_TINT = "rgba(24, 20, 8, 0.22)";
const IMAGERY_LABEL_COLORS = { text: "#FFFFFF", halo: "rgba(0, 0, 0, 0.6)" };

function isImageryShown({ layers, opacity }: ThemedChartState): boolean {
  return layers.overlay?.layerId === "truecolor" && opacity.overlay > 0;
}

export function buildLandLayers({ theme }: ThemedChartState): LayerSpecification[] {
  return [
    // The fill covers the inner half of the line, and all of it where polygons are cut at 180°.
    {
      id: "coastline",
      type: "line",
      ...LAND_SOURCE,
      layout: { "line-join": "round" },
      paint: {
        "line-color": theme.coastline,
        "line-width": ["interpolate", ["linear"], ["zoom"], 1, 0.8, 6, 1.5, 11, 3],
      },
    },
    { id: "land", type: "fill", ...LAND_SOURCE, paint: { "fill-color": theme.land } },
  ];
}

export function buildImageryTintLayer({ opacity }: ThemedChartState): LayerSpecification {
  return {
    id: "land-tint",
    type: "fill",
    ...LAND_SOURCE,
    paint: {
      "fill-color": IMAGERY_LAND_TINT,
      "fill-opacity": opacity.overlay,
      "fill-antialias": false,
    },
  };
}

export function buildTownLayer(state: ThemedChartState): LayerSpecification {
  const { theme } = state;
  const colors = isImageryShown(state)
    ? IMAGERY_LABEL_COLORS
    : { text: theme.townLabel, halo: theme.land };
  return {
    id: "town-labels",
    type: "symbol",
    source: "basemap",
    "source-layer": BASEMAP_TOWN_LAYER,
    layout: {
      "text-field": ["get", "name"],
      "text-font": getFontStack("Medium"),
      "text-size": ["step", ["get", "population"], 12, 300_000, 13],
      "text-max-width": 7,
      "text-padding": 20,
      "symbol-sort-key": ["-", ["get", "population"]],
    },
    paint: { "text-color": colors.text, "text-halo-color": colors.halo, "text-halo-width": 1.4 },
  };
}
