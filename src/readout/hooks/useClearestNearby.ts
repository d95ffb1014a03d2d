import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { loadClearestNearby, type ClearestNearby } from "@/readout/clearestNearby";
import { logger } from "@/services/logger";
import { useStores } from "@/services/storesContext";
import type { PointSample } from "@core/apiSchemas";

export function useClearestNearby({ lat, lon, visM }: PointSample): ClearestNearby | null {
  const stores = useStores();
  const { pickedDate, visibilityDate } = useSnapshot(stores.activeLayers.state);
  const isOffline = useIsOffline();
  const [nearby, setNearby] = useState<ClearestNearby | null>(null);

  // A change of `visibilityDate` or `isOffline` changes which tiles the search reads.
  useEffect(() => {
    let isCurrent = true;
    loadClearestNearby(stores, { lat, lon }, visM, pickedDate).then(
      (result) => {
        if (isCurrent) setNearby(result);
      },
      (error: unknown) => logger.warn("the nearby search failed", error),
    );
    return () => {
      isCurrent = false;
      setNearby(null);
    };
  }, [stores, lat, lon, visM, pickedDate, visibilityDate, isOffline]);

  return nearby;
}
