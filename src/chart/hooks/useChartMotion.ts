import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import type { ChartLayers } from "@core/chartMessages";

export function useChartMotion(): ChartLayers["motion"] {
  const isFocused = useIsFocused();
  const { isForeground } = useSnapshot(useStores().chartPage.state);
  // Reanimated reads the setting once, at start.
  const [isMotionReduced, setMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  // Reduced motion has nothing to pause, and its arrows and instant camera moves must stay.
  if (isMotionReduced) return "reduced";
  return isFocused && isForeground ? "full" : "paused";
}
