import { getTileZoom } from "@core/tileKey";
import { getCellWindow, listWindowTiles } from "../cellWindow";
import { incrementLayerRevision } from "../chartState";
import type { SampleGrid } from "../sampleGrid";
import { TileStore } from "./tileStore";
import type { AvailableTile, FieldRequest, ResolvedTile, ValueLayer } from "./tileTypes";
import { requestValidTile } from "./tileValidation";
import { enqueueWorkerJob } from "./tileWorker";

/** Where a job samples its layer, and the signal that cancels it. */
export interface JobArea {
  grid: SampleGrid;
  chartZoom: number;
  signal: AbortSignal;
}

export const tileStore = new TileStore(requestValidTile, incrementLayerRevision);

export function isAvailable<Key>(tile: ResolvedTile<Key>): tile is AvailableTile<Key> {
  return tile.response.status !== "unavailable";
}

/** Loads the value tiles under `grid` and runs a worker job on them. Returns null if none is available. */
export async function runFieldJob<Result>(
  { layerId, date, maxZoom }: ValueLayer,
  { grid, chartZoom, signal }: JobArea,
  postJob: (request: FieldRequest) => Promise<Result>,
): Promise<Result | null> {
  const window = getCellWindow(grid, getTileZoom({ id: layerId, maxZoom }, chartZoom));
  const keys = listWindowTiles(window).map((tile) => ({ ...tile, layerId, date }));
  const tiles = (await tileStore.loadTiles(keys, signal)).filter(isAvailable);
  if (tiles.length === 0) return null;
  return enqueueWorkerJob(signal, () => postJob({ grid, window, tiles }));
}
