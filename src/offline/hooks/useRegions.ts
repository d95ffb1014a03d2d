import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import type { OfflineRegion } from "@/offline/regions/offlineRegion";
import { getRegionStatus, type RegionStatus } from "@/offline/regions/regionStatus";
import { listEntitledTileSets } from "@/offline/tileSets";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { useStores } from "@/services/storesContext";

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
