import { useLocalSearchParams } from "expo-router";
import type { Site } from "@/sites/siteSchema";
import { useSites } from "./useSites";

/** Returns the site that the route's `id` parameter names. */
export function useRouteSite(): Site | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSites().find((site) => site.id === id);
}
