import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";

/** Why a history or a set of seasons is not stored. */
export type LoadStatus = "loading" | "offline" | "failed";

export function useLoadStatus(): LoadStatus {
  const { connectivity, siteRefresher } = useStores();
  const { isOffline } = useSnapshot(connectivity.state);
  const { isRefreshing } = useSnapshot(siteRefresher.state);
  if (isOffline) return "offline";
  return isRefreshing ? "loading" : "failed";
}
