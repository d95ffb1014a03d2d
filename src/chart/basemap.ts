import { gunzipSync } from "fflate";
import { PMTiles, ResolvedValueCache, type Source } from "pmtiles";
import { BASEMAP_MAX_ZOOM } from "@core/basemap";
import { readLandRings, type LandTile } from "@core/basemapLand";
import type { BoundingBox } from "@core/geography";
import { getMercatorTileRange } from "@core/mercatorGrid";
import { listTilesInRange, type TileCoordinates } from "@core/tileCoordinates";

const MAX_CACHED_DIRECTORY_COUNT = 100;

async function decompressGzip(buffer: ArrayBuffer): Promise<ArrayBuffer> {
  return gunzipSync(new Uint8Array(buffer)).buffer;
}

export function createBasemap(source: Source) {
  // The default cache keeps a rejected header promise, so one failed read would fail all later ones.
  const cache = new ResolvedValueCache(MAX_CACHED_DIRECTORY_COUNT, true, decompressGzip);
  const archive = new PMTiles(source, cache, decompressGzip);

  /** Resolves to an uncompressed vector tile, or to null for open ocean. */
  async function readTile({ z, x, y }: TileCoordinates): Promise<Uint8Array | null> {
    const entry = await archive.getZxy(z, x, y);
    return entry ? new Uint8Array(entry.data) : null;
  }

  /** Reads the land polygons over `box` at the finest zoom. */
  function readLandTiles(box: BoundingBox): Promise<LandTile[]> {
    const tiles = listTilesInRange(getMercatorTileRange(box, BASEMAP_MAX_ZOOM));
    return Promise.all(
      tiles.map(async (tile) => {
        const bytes = await readTile(tile);
        return { ...tile, rings: bytes ? readLandRings(bytes) : [] };
      }),
    );
  }

  return { readTile, readLandTiles };
}

export type Basemap = ReturnType<typeof createBasemap>;
