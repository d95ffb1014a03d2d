import { t } from "i18next";
import { formatShortDate } from "@/i18n/dates";
import { describeByteSize } from "@/i18n/quantities";
import type { TileSet } from "../tileRanges";
import { getRegionDate, isRegionOutdated, type OfflineRegion } from "./offlineRegion";

const PROBLEM_STATUSES = ["partial", "failed", "storageFull", "updateFailed"] as const;

/** What the user is told about a region. */
export type RegionStatus =
  | "ready"
  | "outdated"
  | "queued"
  | "awaitingSignal"
  | "downloading"
  | (typeof PROBLEM_STATUSES)[number];

export function getRegionStatus(
  region: OfflineRegion,
  latestLayers: readonly TileSet[],
  isOffline: boolean,
): RegionStatus {
  const { state } = region;
  if (state === "downloading") return state;
  if (state === "queued") return isOffline ? "awaitingSignal" : state;
  if (state === "complete" && !region.pendingLayers) {
    return isRegionOutdated(region, latestLayers) ? "outdated" : "ready";
  }
  if (region.isStorageFull) return "storageFull";
  return state === "complete" ? "updateFailed" : state;
}

export function isProblemStatus(status: RegionStatus): boolean {
  return PROBLEM_STATUSES.some((problemStatus) => problemStatus === status);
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
