import type { TileResponse } from "@core/chartMessages";
import type { DataDate } from "@core/dataDates";
import type { ValueLayerId } from "@core/layers";
import type { TileKey } from "@core/tileKey";
import type { CellWindow } from "../cellWindow";
import type { SampleGrid } from "../sampleGrid";

export type ValueTileKey = TileKey & { layerId: ValueLayerId };

/** One day of a value layer. `date` is null for `bathy`. */
export interface ValueLayer {
  layerId: ValueLayerId;
  date: DataDate | null;
  maxZoom: number;
}

export interface ResolvedTile<Key> {
  key: Key;
  response: TileResponse;
}

export interface AvailableTile<Key> extends ResolvedTile<Key> {
  response: Exclude<TileResponse, { status: "unavailable" }>;
}

/** What the worker needs to sample one layer on `grid`. */
export interface FieldRequest {
  grid: SampleGrid;
  window: CellWindow;
  /** At least one tile. The cells of an omitted tile have no data. */
  tiles: AvailableTile<ValueTileKey>[];
}
