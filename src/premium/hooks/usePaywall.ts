import { router } from "expo-router";
import { useCallback } from "react";
import { useStores } from "@/services/storesContext";

/** Returns a function that opens the Paywall. After a purchase it closes and calls `onUnlocked`. */
export function usePaywall(): (onUnlocked?: () => void) => void {
  const { unlockAction } = useStores().premium;
  return useCallback(
    (onUnlocked) => {
      unlockAction.setAction(onUnlocked);
      router.navigate("/paywall");
    },
    [unlockAction],
  );
}
