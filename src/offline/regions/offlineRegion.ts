import { z } from "zod";
import type { TileSet } from "@/offline/tileRanges";
import type { RecordDefinition } from "@/storage/recordStorage";
import type { DataDate } from "@core/dataDates";
import { boundingBoxSchema } from "@core/geography";
import { tileKeySchema } from "@core/tileKey";

export const MAX_REGION_NAME_LENGTH = 60;

const tileSetsSchema = z
  .array(
    tileKeySchema.pick({ layerId: true, date: true }).extend({ maxZoom: z.int().nonnegative() }),
  )
  .readonly();

const offlineRegionSchema = z.object({
  id: z.string(),
  name: z.string(),
  bbox: boundingBoxSchema,
  /** Chart zooms. Each layer clamps them to its own range. */
  zooms: z.array(z.int().nonnegative()).min(1).readonly(),
  /** Each layer has its own date, because the providers publish at different times. */
  layers: tileSetsSchema,
  /** The target of an unfinished update. It replaces `layers` once all of its tiles are cached. */
  pendingLayers: tileSetsSchema.nullable(),
  bytes: z.int().nonnegative(),
  /** `partial` has some of the tiles of `layers`, and `failed` has none. */
  state: z.enum(["queued", "downloading", "complete", "failed", "partial"]),
  /** True until the first download attempt has ended. */
  isNew: z.boolean(),
  /** The last attempt stopped because a fetched tile could not be stored. */
  isStorageFull: z.boolean(),
});
export type OfflineRegion = z.infer<typeof offlineRegionSchema>;

export interface RegionList {
  regions: OfflineRegion[];
}

export const REGIONS_RECORD: RecordDefinition<RegionList> = {
  name: "regions",
  subject: "offlineData",
  version: 1,
  schema: z.object({ regions: z.array(offlineRegionSchema) }),
};

export function isRegionBusy({ state }: OfflineRegion): boolean {
  return state === "queued" || state === "downloading";
}

/** Returns the date by which a region is known, which is that of its visibility layer. */
export function getRegionDate(layers: readonly TileSet[]): DataDate | null {
  return layers.find(({ layerId }) => layerId === "vis")?.date ?? null;
}

/** True when `latestLayers` has a newer day, or a layer that the region lacks. */
export function isRegionOutdated(region: OfflineRegion, latestLayers: readonly TileSet[]): boolean {
  return !latestLayers.every((latest) =>
    region.layers.some(({ layerId, date }) => layerId === latest.layerId && date === latest.date),
  );
}
