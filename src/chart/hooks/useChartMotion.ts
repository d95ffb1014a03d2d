import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import type { ChartLayers } from "@core/chartMessages";

export function useChartMotion(): ChartLayers["motion"] {
  const isFocused = useIsFocused();
  const { isForeground } = useSnapshot(useStores().chartPage.state);
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  // Reduced motion has nothing to pause, and its arrows and instant camera moves must stay.
  if (isMotionReduced) return "reduced";
  return isFocused && isForeground ? "full" : "paused";
}
