import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";

export function useIsPremium(): boolean {
  return useSnapshot(useStores().premium.state).isPremium;
}
