import { t } from "i18next";
import { formatShortDate } from "@/i18n/dates";
import { describeByteSize } from "@/i18n/quantities";
import type { TileSet } from "@/offline/tileRanges";
import { getRegionDate, isRegionOutdated, type OfflineRegion } from "./offlineRegion";

const ERROR_STATUSES = ["partial", "failed", "storageFull", "updateFailed"] as const;

/** What the user is told about a region. */
export type RegionStatus =
  | "ready"
  | "outdated"
  | "queued"
  | "awaitingConnection"
  | "downloading"
  | (typeof ERROR_STATUSES)[number];

export function getRegionStatus(
  region: OfflineRegion,
  latestLayers: readonly TileSet[],
  isOffline: boolean,
): RegionStatus {
  const { state } = region;
  if (state === "downloading") return state;
  if (state === "queued") return isOffline ? "awaitingConnection" : state;
  if (state === "complete" && !region.pendingLayers) {
    return isRegionOutdated(region, latestLayers) ? "outdated" : "ready";
  }
  if (region.isStorageFull) return "storageFull";
  return state === "complete" ? "updateFailed" : state;
}

export function isErrorStatus(status: RegionStatus): boolean {
  return ERROR_STATUSES.some((errorStatus) => errorStatus === status);
}

export function formatRegionDate(layers: readonly TileSet[]): string {
  const date = getRegionDate(layers);
  return date === null ? "" : formatShortDate(date);
}

export function formatRegionStatus(region: OfflineRegion, status: RegionStatus): string {
  return t(`offline.regions.status.${status}`, {
    date: formatRegionDate(region.layers),
    size: describeByteSize(region.bytes),
  });
}
