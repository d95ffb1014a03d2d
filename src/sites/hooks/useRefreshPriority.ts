import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStores } from "@/services/storesContext";
import type { Site } from "@/sites/siteSchema";

/** Has `sites` refreshed first while the calling screen is focused. */
export function useRefreshPriority(sites: Site[]): void {
  const { setVisibleSites } = useStores().siteRefresher;
  // `sites` is a new array on each render, so the effect depends on a string of its ids.
  const joinedIds = sites.map((site) => site.id).join();
  useFocusEffect(
    useCallback(() => setVisibleSites(joinedIds.split(",")), [setVisibleSites, joinedIds]),
  );
}
