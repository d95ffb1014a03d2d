import { BASEMAP_MAX_ZOOM } from "@core/basemap";
import { readLandRings, type TilePoint } from "@core/basemapLand";
import { clampToRange, roundToDecimals, wrapToModulus } from "@core/numbers";
import type { TileCoordinates } from "@core/tileCoordinates";
import type { ThumbnailFrame } from "./thumbnailFrame";

/** The side of the path's view box. */
export const LAND_PATH_SIZE = 100;

type BasemapTileReader = (tile: TileCoordinates) => Promise<Uint8Array | null>;

/** Lists the basemap tiles under `frame`. Their columns are not wrapped at 180°. */
function listFrameTiles({ left, top, size }: ThumbnailFrame): TileCoordinates[] {
  // A tile has detail for 512 px, so one that is four times as wide as the frame is enough.
  const z = clampToRange(Math.round(-Math.log2(size)) - 2, 0, BASEMAP_MAX_ZOOM);
  const scale = 2 ** z;
  const endRow = Math.min(top + size, 1) * scale;
  const tiles: TileCoordinates[] = [];
  for (let y = Math.max(Math.floor(top * scale), 0); y < endRow; y += 1) {
    for (let x = Math.floor(left * scale); x < (left + size) * scale; x += 1)
      tiles.push({ z, x, y });
  }
  return tiles;
}

function isOutsideViewBox(ring: TilePoint[]): boolean {
  return (["x", "y"] as const).some(
    (axis) =>
      ring.every((point) => point[axis] < 0) || ring.every((point) => point[axis] > LAND_PATH_SIZE),
  );
}

function formatRing(ring: TilePoint[]): string {
  const points = ring.map(({ x, y }) => `${roundToDecimals(x, 1)} ${roundToDecimals(y, 1)}`);
  return `M${points.join("L")}Z`;
}

/** Returns the land inside `frame` as SVG path data. */
export async function buildLandPath(
  frame: ThumbnailFrame,
  readTile: BasemapTileReader,
): Promise<string> {
  let path = "";
  for (const tile of listFrameTiles(frame)) {
    const scale = 2 ** tile.z;
    const tileBytes = await readTile({ ...tile, x: wrapToModulus(tile.x, scale) });
    if (!tileBytes) continue;

    const projectPoint = ({ x, y }: TilePoint) => ({
      x: (((tile.x + x) / scale - frame.left) / frame.size) * LAND_PATH_SIZE,
      y: (((tile.y + y) / scale - frame.top) / frame.size) * LAND_PATH_SIZE,
    });
    path += readLandRings(tileBytes)
      .map((ring) => ring.map(projectPoint))
      .filter((ring) => !isOutsideViewBox(ring))
      .map(formatRing)
      .join("");
  }
  return path;
}
