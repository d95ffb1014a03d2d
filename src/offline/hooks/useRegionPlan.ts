import { useEffect, useState } from "react";
import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import type { RegionPlan } from "@/offline/regions/regionStore";
import type { Stores } from "@/services/stores";
import { useStores } from "@/services/storesContext";

function planChartRegion({ chart, regions, tileCache }: Stores): RegionPlan | null {
  const { bounds, camera } = chart.view;
  if (!bounds || !tileCache.state.isLoaded) return null;
  return regions.planRegion({ bounds, zoom: camera.zoom });
}

/**
 * Plans the download of the chart's settled view, and is null before the first one. Planning visits
 * every pinned tile, so it repeats when one of its inputs changes and not on each render.
 */
export function useRegionPlan(): RegionPlan | null {
  const stores = useStores();
  const [plan, setPlan] = useState(() => planChartRegion(stores));

  useEffect(() => {
    const { chart, catalog, premium, settings, regions, tileCache } = stores;
    const updatePlan = () => setPlan(planChartRegion(stores));
    const inputs = [chart.view, catalog.state, premium.state, settings.state, regions.state];
    const subscriptions = [
      ...inputs.map((input) => subscribe(input, updatePlan)),
      subscribeKey(tileCache.state, "isLoaded", updatePlan),
    ];
    updatePlan();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [stores]);

  return plan;
}
