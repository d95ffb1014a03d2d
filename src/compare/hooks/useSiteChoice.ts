import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import { useSites } from "@/sites/hooks/useSites";
import { selectComparedSites } from "../comparison";

export function useSiteChoice() {
  const { sitePreferences } = useStores();
  const { comparedSiteIds } = useSnapshot(sitePreferences.state);
  return {
    chosenSites: selectComparedSites(useSites(), comparedSiteIds),
    chooseSites: sitePreferences.setComparedSiteIds,
  };
}
