import { useMemo } from "react";
import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import { sortByDistance, sortByName, sortByVisibility } from "@/sites/siteOrder";
import type { Site } from "@/sites/siteSchema";
import type { Position } from "@core/geography";
import { useConditionsLookup } from "./useConditionsLookup";
import { useSites } from "./useSites";

interface OrderedSites {
  sites: Site[];
  /** Where distances are measured from. Present only in the "nearest" order. */
  origin?: { position: Position; isChartCenter: boolean };
}

/** Returns the sites in the user's chosen order, with ties in name order. */
export function useOrderedSites(): OrderedSites {
  const { sitePreferences, userLocation, chart } = useStores();
  const { order } = useSnapshot(sitePreferences.state);
  const location = useSnapshot(userLocation.state);
  const chartView = useSnapshot(chart.view);
  const getConditions = useConditionsLookup();
  const savedSites = useSites();
  const sites = useMemo(() => sortByName(savedSites), [savedSites]);

  if (order === "name") return { sites };
  if (order === "clearest") return { sites: sortByVisibility(sites, getConditions) };

  const { lat, lon } = location.position ?? chartView.camera;
  const origin = { position: { lat, lon }, isChartCenter: !location.position };
  return { sites: sortByDistance(sites, origin.position), origin };
}
