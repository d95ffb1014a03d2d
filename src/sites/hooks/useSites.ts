import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import type { Site } from "@/sites/siteSchema";

export function useSites(): Site[] {
  return useSnapshot(useStores().sites.state).sites;
}
