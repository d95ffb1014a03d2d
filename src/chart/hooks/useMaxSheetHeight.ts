import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { MIN_VISIBLE_CHART_HEIGHT } from "@/chart/chartLayout";

export function useMaxSheetHeight(): number {
  return useSafeAreaFrame().height - useSafeAreaInsets().top - MIN_VISIBLE_CHART_HEIGHT;
}
