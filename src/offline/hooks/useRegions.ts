import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { useStores } from "@/services/storesContext";
import type { OfflineRegion } from "../regions/offlineRegion";
import { getRegionStatus, type RegionStatus } from "../regions/regionStatus";
import { listEntitledTileSets } from "../tileSets";

export interface ListedRegion extends OfflineRegion {
  status: RegionStatus;
}

export function useRegions(): ListedRegion[] {
  const { regions, catalog } = useStores();
  const isOffline = useIsOffline();
  const latestLayers = listEntitledTileSets(useSnapshot(catalog.state).layers, useIsPremium());
  return useSnapshot(regions.state).regions.map((region) => ({
    ...region,
    status: getRegionStatus(region, latestLayers, isOffline),
  }));
}
