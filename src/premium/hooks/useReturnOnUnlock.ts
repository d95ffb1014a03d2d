import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { subscribeKey } from "valtio/utils";
import { useStores } from "@/services/storesContext";
import { playHapticTick } from "@/ui/haptics";

/** Closes the Paywall when premium starts, and resumes what the user was opening. */
export function useReturnOnUnlock(): void {
  const { state, unlockAction } = useStores().premium;

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = subscribeKey(state, "isPremium", (isPremium) => {
        if (!isPremium) return;
        playHapticTick();
        router.back();
        unlockAction.runAction();
      });
      return () => {
        unsubscribe();
        unlockAction.setAction(undefined);
      };
    }, [state, unlockAction]),
  );
}
