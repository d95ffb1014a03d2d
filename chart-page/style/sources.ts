import { BASEMAP_MAX_ZOOM } from "@core/basemap";
import type { ChartMarkers } from "@core/chartMessages";
import type { Position } from "@core/geography";
import type { Feature } from "geojson";
import type { SourceSpecification } from "maplibre-gl";
import type { ChartState } from "../chartState";
import { createPointFeature } from "../geojson";
import { RASTER_TILE_SIZE_PX } from "../sampleGrid";
import type { StoredLayerId } from "../tiles/tileStore";

export type TiledSourceId = "basemap" | "overlay" | "depth" | "hillshade" | "terrain";

/** Zoom levels that are resampled beyond a layer's maxZoom. A cell is then 30 px wide. */
const RESAMPLED_ZOOM_COUNT = 6;
const TERRAIN_MAX_ZOOM = 10;

/**
 * MapLibre rounds a raster source's zoom. Declaring tiles √2 times as large makes it round down, as
 * `getTileZoom` does, which halves the tiles of a view. A smooth field does not show the difference.
 */
const FLOORED_ZOOM_TILE_SIZE_PX = Math.floor(RASTER_TILE_SIZE_PX * Math.SQRT2);

/** The URL names the layer, so another overlay replaces the source and never shows the old tiles. */
function getTileUrls(sourceId: TiledSourceId, layerId: StoredLayerId): string[] {
  return [`${sourceId}://${layerId}/{z}/{x}/{y}`];
}

function createRasterSource(
  sourceId: TiledSourceId,
  layerId: StoredLayerId,
  maxZoom: number,
): SourceSpecification {
  const isImagery = layerId === "truecolor";
  return {
    type: "raster",
    tiles: getTileUrls(sourceId, layerId),
    tileSize: isImagery ? RASTER_TILE_SIZE_PX : FLOORED_ZOOM_TILE_SIZE_PX,
    maxzoom: isImagery ? maxZoom : maxZoom + RESAMPLED_ZOOM_COUNT,
  };
}

function createFeatureSource(features: Feature[]): SourceSpecification {
  return { type: "geojson", data: { type: "FeatureCollection", features }, tolerance: 0 };
}

function createMarkerFeatures({ sites, selectedPosition, userPosition }: ChartMarkers): Feature[] {
  const createMarkers = (kind: string, position: Position | null) =>
    position ? [createPointFeature([position.lon, position.lat], { kind })] : [];
  return [
    ...sites.map(({ id, name, lat, lon }) =>
      createPointFeature([lon, lat], { kind: "site", siteId: id, name }),
    ),
    ...createMarkers("selection", selectedPosition),
    ...createMarkers("user", userPosition),
  ];
}

/** Omits the source of each layer that is not drawn. */
export function buildSources(state: ChartState): Record<string, SourceSpecification> {
  const { overlay, bathymetry } = state.layers;
  const sources: Record<string, SourceSpecification> = {
    basemap: {
      type: "vector",
      tiles: getTileUrls("basemap", "basemap"),
      maxzoom: BASEMAP_MAX_ZOOM,
    },
    hatching: createFeatureSource(state.hatchFeatures),
    contours: createFeatureSource(state.contourFeatures),
    arrows: createFeatureSource(state.arrowFeatures),
    markers: createFeatureSource(createMarkerFeatures(state.markers)),
  };
  if (overlay?.date && (overlay.layerId !== "sst" || state.temperatureRange)) {
    sources.overlay = createRasterSource("overlay", overlay.layerId, overlay.maxZoom);
  }
  if (bathymetry?.isShaded) {
    sources.depth = createRasterSource("depth", "bathy", bathymetry.maxZoom);
    sources.hillshade = createRasterSource("hillshade", "bathy", bathymetry.maxZoom);
  }
  if (bathymetry) {
    sources.terrain = {
      type: "raster-dem",
      tiles: getTileUrls("terrain", "bathy"),
      tileSize: RASTER_TILE_SIZE_PX,
      maxzoom: TERRAIN_MAX_ZOOM,
      encoding: "terrarium",
    };
  }
  return sources;
}
