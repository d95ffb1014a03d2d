import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { useStores } from "@/services/storesContext";

/** Why a history or a set of seasons is not stored. */
export type LoadStatus = "loading" | "offline" | "failed";

export function useLoadStatus(): LoadStatus {
  const { siteRefresher } = useStores();
  const isOffline = useIsOffline();
  const { isRefreshing } = useSnapshot(siteRefresher.state);
  if (isOffline) return "offline";
  return isRefreshing ? "loading" : "failed";
}
