import { groupBy, orderBy, sumBy } from "es-toolkit";
import { getBoundingBoxCenter, getLongitudeSpan, type BoundingBox } from "@core/geography";
import { getTileBounds, type TileKey } from "@core/tileKey";
import { getTileSpanDegrees, getValueTileBounds, locateCell } from "@core/valueGrid";
import type { CachedTile } from "./cache/cachedTile";

const BLOCK_ZOOM = 4;

export interface ViewedArea {
  id: string;
  /** Null for the one area that holds every tile wider than a block. */
  bounds: BoundingBox | null;
  tiles: CachedTile[];
  bytes: number;
  lastViewedAtMs: number;
}

function findBlock(key: TileKey) {
  const tileBounds = getTileBounds(key);
  if (getLongitudeSpan(tileBounds) > getTileSpanDegrees(BLOCK_ZOOM)) return null;
  return locateCell(getBoundingBoxCenter(tileBounds), BLOCK_ZOOM).tile;
}

function getAreaId({ key }: CachedTile): string {
  const block = findBlock(key);
  return block ? `${block.x}/${block.y}` : "overview";
}

/** Groups tiles by zoom-4 block. The most recently viewed area is first, and the overview last. */
export function listViewedAreas(viewedTiles: CachedTile[]): ViewedArea[] {
  const areas = Object.entries(groupBy(viewedTiles, getAreaId)).map(([id, tiles]) => {
    const block = findBlock(tiles[0].key);
    return {
      id,
      bounds: block && getValueTileBounds(block),
      tiles,
      bytes: sumBy(tiles, (tile) => tile.bytes),
      lastViewedAtMs: tiles.reduce((timeMs, tile) => Math.max(timeMs, tile.lastViewedAtMs), 0),
    };
  });
  return orderBy(
    areas.filter((area) => area.bytes > 0),
    [(area) => area.bounds !== null, "lastViewedAtMs"],
    ["desc"],
  );
}
