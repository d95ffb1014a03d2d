import type { DataDate } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import type { TileCoordinates } from "@core/tileCoordinates";
import type { Kysely } from "kysely";

export const RUN_STATUSES = ["pending", "running", "done", "failed"] as const;

export interface DailyRun {
  layerId: DatedLayerId;
  date: DataDate;
  status: (typeof RUN_STATUSES)[number];
  tileCount: number;
  error: string | null;
}

export interface StoredTile extends TileCoordinates {
  /** The bytes as served, or null for a published tile without data. */
  body: Uint8Array | null;
}

export interface Tables {
  dailyRuns: DailyRun;
  tiles: StoredTile & { tileSetId: string };
  imageryProducts: { date: DataDate; productId: string };
  cachedImageryTiles: TileCoordinates & { byteOffset: string; date: DataDate; body: Uint8Array };
}

/** The connection pool, one connection or a transaction. */
export type Database = Kysely<Tables>;
