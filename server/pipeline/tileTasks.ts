// The tasks that run in the worker threads.
import { gunzipSync } from "node:zlib";
import type { ValueLayerId } from "@core/layers";
import { listChildTiles, type TileCoordinates } from "@core/tileCoordinates";
import { TILE_CELL_COUNT } from "@core/valueGrid";
import { parseValueTile, type ValueTile } from "@core/valueTile";
import type { StoredTile } from "@server/database/schema";
import { compressSeekable } from "@server/seekableGzip";
import { buildBaseTile, type BaseTileInput } from "./baseTile";
import { carryForward } from "./carryForward";
import { LAYER_RULES } from "./layerRules";
import { buildParentTile } from "./parentTile";

const ZERO_PLANE = Buffer.alloc(TILE_CELL_COUNT);

type TileBody = StoredTile["body"];

export interface PreviousDay {
  elapsedDays: number;
  /** Tiles of `maxZoom`. */
  tiles: StoredTile[];
}

export interface PyramidTask extends BaseTileInput {
  root: TileCoordinates;
  maxZoom: number;
  previousDay?: PreviousDay;
}

export interface ParentTask {
  layerId: ValueLayerId;
  /** In the order of `listChildTiles`. */
  childBodies: TileBody[];
}

function compressTile(layerId: ValueLayerId, tile: ValueTile | null): TileBody {
  return tile && compressSeekable(tile.payload, LAYER_RULES[layerId].compression);
}

function decompressTile(body: TileBody): ValueTile | null {
  return body && parseValueTile(gunzipSync(body));
}

/** `Buffer.equals` compares natively, which avoids a loop over the cells. */
function isEmptyTile({ bands: [band] }: ValueTile): boolean {
  return ZERO_PLANE.equals(band.lowBytes) && ZERO_PLANE.equals(band.highBytes);
}

function buildFilledBaseTile(task: PyramidTask, coordinates: TileCoordinates): ValueTile | null {
  const tile = buildBaseTile(task, coordinates);
  if (task.previousDay) {
    const { tiles, elapsedDays } = task.previousDay;
    const storedTile = tiles.find(({ x, y }) => x === coordinates.x && y === coordinates.y);
    const previousTile = storedTile && decompressTile(storedTile.body);
    if (previousTile) carryForward(tile, previousTile, elapsedDays);
  }
  return isEmptyTile(tile) ? null : tile;
}

/** Builds `root` and all its descendants down to `maxZoom`. `root` is the last in the result. */
export function buildPyramid(task: PyramidTask): StoredTile[] {
  const storedTiles: StoredTile[] = [];

  function buildTile(coordinates: TileCoordinates): ValueTile | null {
    const tile =
      coordinates.z === task.maxZoom
        ? buildFilledBaseTile(task, coordinates)
        : buildParentTile(listChildTiles(coordinates).map(buildTile));
    storedTiles.push({ ...coordinates, body: compressTile(task.layerId, tile) });
    return tile;
  }

  buildTile(task.root);
  return storedTiles;
}

export function buildParentBody({ layerId, childBodies }: ParentTask): TileBody {
  return compressTile(layerId, buildParentTile(childBodies.map(decompressTile)));
}
