import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import { getPositionKey, type SiteConditions } from "@/sites/conditions/siteConditions";
import type { Site } from "@/sites/siteSchema";

const NO_CONDITIONS: SiteConditions = {};

export function useConditionsLookup(): (site: Site) => SiteConditions {
  const { byPosition } = useSnapshot(useStores().siteConditions.state);
  return (site) => byPosition[getPositionKey(site)] ?? NO_CONDITIONS;
}
