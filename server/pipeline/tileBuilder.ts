import type { ValueLayerId } from "@core/layers";
import { getAncestorTile, listChildTiles, type TileCoordinates } from "@core/tileCoordinates";
import type { StoredTile } from "@server/database/schema";
import { isEqual } from "es-toolkit";
import { Piscina } from "piscina";
import { readLandMask } from "./landMask";
import type { ParentTask, PreviousDay, PyramidTask } from "./tileTasks";

/** A task builds this many zooms above `maxZoom` as well: 16 tiles, 4 parents and their parent. */
const TASK_ZOOM_SPAN = 2;

const GLOBAL_ROOTS: TileCoordinates[] = [
  { z: 0, x: 0, y: 0 },
  { z: 0, x: 1, y: 0 },
];

type PyramidInput = Omit<PyramidTask, "root" | "landMask">;

/** Builds compressed tiles in a pool of worker threads. */
export interface TileBuilder {
  /** Builds `root` and all its descendants. `root` is the last in the result. */
  buildPyramid(input: PyramidInput, root: TileCoordinates): Promise<StoredTile[]>;
  buildGlobalPyramid(input: PyramidInput): Promise<StoredTile[]>;
  /** `children` is in the order of `listChildTiles`. */
  buildParent(
    layerId: ValueLayerId,
    parent: TileCoordinates,
    children: StoredTile[],
  ): Promise<StoredTile>;
  close(): Promise<void>;
}

/** Stored tiles are copied to the worker thread, so a task receives only those under its root. */
function restrictPreviousDay(previousDay: PreviousDay, root: TileCoordinates): PreviousDay {
  const tiles = previousDay.tiles.filter(({ z, x, y }) =>
    isEqual(getAncestorTile({ z, x, y }, root.z), root),
  );
  return { ...previousDay, tiles };
}

export function createTileBuilder(threadCount: number): TileBuilder {
  const landMask = readLandMask();
  const pool = new Piscina({
    filename: new URL("./tileWorkerEntry.js", import.meta.url).href,
    name: "buildPyramid",
    minThreads: threadCount,
    maxThreads: threadCount,
  });

  async function buildParent(
    layerId: ValueLayerId,
    parent: TileCoordinates,
    children: StoredTile[],
  ) {
    const task: ParentTask = { layerId, childBodies: children.map(({ body }) => body) };
    return { ...parent, body: await pool.run(task, { name: "buildParentBody" }) };
  }

  async function buildPyramid(input: PyramidInput, root: TileCoordinates): Promise<StoredTile[]> {
    if (root.z >= input.maxZoom - TASK_ZOOM_SPAN) {
      const previousDay = input.previousDay && restrictPreviousDay(input.previousDay, root);
      return pool.run({ ...input, previousDay, root, landMask } satisfies PyramidTask);
    }

    const childPyramids = await Promise.all(
      listChildTiles(root).map((child) => buildPyramid(input, child)),
    );
    const children = childPyramids.map((tiles) => tiles[tiles.length - 1]);
    return [...childPyramids.flat(), await buildParent(input.layerId, root, children)];
  }

  async function buildGlobalPyramid(input: PyramidInput): Promise<StoredTile[]> {
    const pyramids = await Promise.all(GLOBAL_ROOTS.map((root) => buildPyramid(input, root)));
    return pyramids.flat();
  }

  return { buildPyramid, buildGlobalPyramid, buildParent, close: () => pool.destroy() };
}
