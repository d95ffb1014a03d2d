import { useSnapshot } from "valtio";
import { selectComparedSites } from "@/compare/comparison";
import { useStores } from "@/services/storesContext";
import { useSites } from "@/sites/hooks/useSites";

export function useSiteChoice() {
  const { sitePreferences } = useStores();
  const { comparedSiteIds } = useSnapshot(sitePreferences.state);
  return {
    chosenSites: selectComparedSites(useSites(), comparedSiteIds),
    chooseSites: sitePreferences.setComparedSiteIds,
  };
}
