import type { DataDate } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import type { TileCoordinates } from "@core/tileCoordinates";

/** Every job is idempotent, so a duplicate or a retry is harmless. */
export type Job =
  | { type: "enqueueMissingData" }
  | { type: "publishDay"; layerId: DatedLayerId; date: DataDate }
  | { type: "importBathymetryBlock"; block: TileCoordinates }
  | { type: "buildClimatologyMonth"; month: number };

/** A higher priority runs first. Jobs of one priority run in the order that they were enqueued. */
export const JOB_PRIORITIES: Record<Job["type"], number> = {
  enqueueMissingData: 3,
  publishDay: 2,
  importBathymetryBlock: 1,
  buildClimatologyMonth: 0,
};
