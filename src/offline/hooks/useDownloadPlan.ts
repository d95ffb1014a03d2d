import { useEffect, useState } from "react";
import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import type { Stores } from "@/services/stores";
import { useStores } from "@/services/storesContext";
import type { DownloadPlan } from "../regions/regionStore";

function planChartDownload({ chart, regions, tileCache }: Stores): DownloadPlan | null {
  const { bounds, camera } = chart.view;
  if (!bounds || !tileCache.state.isLoaded) return null;
  return regions.planDownload({ bounds, zoom: camera.zoom });
}

/**
 * Plans the download of the chart's settled view, and is null before the first one. Planning visits
 * every pinned tile, so it repeats when one of its inputs changes and not on each render.
 */
export function useDownloadPlan(): DownloadPlan | null {
  const stores = useStores();
  const [plan, setPlan] = useState(() => planChartDownload(stores));

  useEffect(() => {
    const { chart, catalog, premium, settings, regions, tileCache } = stores;
    const updatePlan = () => setPlan(planChartDownload(stores));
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
