import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import { getPositionKey, type SiteConditions } from "../conditions/siteConditions";
import type { Site } from "../siteSchema";

const NO_CONDITIONS: SiteConditions = {};

/** Why a history or a set of seasons is not stored. */
export type LoadStatus = "loading" | "offline" | "failed";

export function useConditionsLookup(): (site: Site) => SiteConditions {
  const { byPosition } = useSnapshot(useStores().siteConditions.state);
  return (site) => byPosition[getPositionKey(site)] ?? NO_CONDITIONS;
}

export function useLoadStatus(): LoadStatus {
  const { connectivity, siteRefresher } = useStores();
  const { isOffline } = useSnapshot(connectivity.state);
  const { isRefreshing } = useSnapshot(siteRefresher.state);
  if (isOffline) return "offline";
  return isRefreshing ? "loading" : "failed";
}

/** Has `sites` refreshed first while the calling screen is focused. */
export function useRefreshPriority(sites: Site[]): void {
  const { setVisibleSites } = useStores().siteRefresher;
  const joinedIds = sites.map((site) => site.id).join();
  useFocusEffect(
    useCallback(() => setVisibleSites(joinedIds.split(",")), [setVisibleSites, joinedIds]),
  );
}
