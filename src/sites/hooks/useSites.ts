import { useLocalSearchParams } from "expo-router";
import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import type { Site } from "../siteSchema";

export function useSites(): Site[] {
  return useSnapshot(useStores().sites.state).sites;
}

/** Returns the site that the route's `id` parameter names. */
export function useRouteSite(): Site | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSites().find((site) => site.id === id);
}
