import { BASEMAP_LAND_LAYER, BASEMAP_MAX_ZOOM, BASEMAP_TOWN_LAYER } from "@core/basemap";
import { WORLD_BOX } from "@core/geography";
import { getMercatorTileRange } from "@core/mercatorGrid";
import { listTilesInRange } from "@core/tileCoordinates";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import type { Feature } from "geojson";
import GeoJSONVT from "geojson-vt";
import { S2PMTilesWriter, TileType, type Writer } from "s2-pmtiles";
import { loadLandPolygons, roundRingCorners } from "./landPolygons";
import { listTowns, selectTownsForZoom } from "./towns";

/** MapLibre's own precision, which is 38 m at the highest basemap zoom. */
const TILE_EXTENT = 8192;
/** In tile units; 16 units are one pixel. */
const TILE_BUFFER = 64;
const SIMPLIFICATION_TOLERANCE = 5;

function createTileIndex(features: Feature[]): GeoJSONVT {
  return new GeoJSONVT(
    { type: "FeatureCollection", features },
    {
      maxZoom: BASEMAP_MAX_ZOOM,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: SIMPLIFICATION_TOLERANCE,
    },
  );
}

/** Replaces the library's BufferWriter, which awaits a promise for every byte. */
function createChunkWriter(chunks: Uint8Array[]): Writer {
  return {
    appendSync: (bytes) => void chunks.push(bytes),
    append: async (bytes) => void chunks.push(bytes),
    // Positioned writes only fill the header space, which is the first chunk.
    write: async (bytes, offset) => chunks[0].set(bytes, offset),
  };
}

/** Returns a PMTiles archive. Tiles of open ocean are omitted. */
export async function buildBasemap(): Promise<Uint8Array> {
  const landPolygons = loadLandPolygons().map((polygon) => polygon.map(roundRingCorners));
  const towns = listTowns(landPolygons);
  const landIndex = createTileIndex([
    {
      type: "Feature",
      geometry: { type: "MultiPolygon", coordinates: landPolygons },
      properties: {},
    },
  ]);
  const chunks: Uint8Array[] = [];
  const archive = new S2PMTilesWriter(createChunkWriter(chunks), TileType.Pbf);

  for (let zoom = 0; zoom <= BASEMAP_MAX_ZOOM; zoom += 1) {
    const townIndex = createTileIndex(selectTownsForZoom(towns, zoom));
    for (const { x, y } of listTilesInRange(getMercatorTileRange(WORLD_BOX, zoom))) {
      const landFeatures = landIndex.getTile(zoom, x, y)?.features ?? [];
      const townFeatures = townIndex.getTile(zoom, x, y)?.features ?? [];
      if (landFeatures.length + townFeatures.length === 0) continue;

      const layers = {
        [BASEMAP_LAND_LAYER]: { features: landFeatures },
        [BASEMAP_TOWN_LAYER]: { features: townFeatures },
      };
      await archive.writeTileXYZ(
        zoom,
        x,
        y,
        fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }),
      );
    }
  }
  await archive.commit({
    name: "Photic basemap",
    attribution: "© OpenStreetMap contributors, GeoNames",
  });
  return Buffer.concat(chunks);
}
