import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";

export function useIsOffline(): boolean {
  return useSnapshot(useStores().connectivity.state).isOffline;
}
