import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { LegendPanel } from "@/layers/components/LegendPanel";
import { SPACING } from "@/ui/theme";
import { ControlColumn } from "./ControlColumn";
import { NavigationControls } from "./NavigationControls";
import { ViewControls } from "./ViewControls";

interface ChartFooterProps {
  isSheetOpen: boolean;
  sheetY: SharedValue<number>;
}

export function ChartFooter({ isSheetOpen, sheetY }: ChartFooterProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
  const [legendHeight, setLegendHeight] = useState(0);
  const legendY = useSafeAreaFrame().height - paddingBottom - legendHeight;
  return (
    <View style={[StyleSheet.absoluteFill, styles.footer, { paddingBottom }]}>
      <View style={styles.controls}>
        <ControlColumn anchorY={legendY} sheetY={sheetY}>
          <NavigationControls />
        </ControlColumn>
        <ControlColumn anchorY={legendY} sheetY={sheetY}>
          <ViewControls />
        </ControlColumn>
      </View>
      <View
        aria-hidden={isSheetOpen}
        style={styles.legend}
        onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
      >
        <LegendPanel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { pointerEvents: "box-none" },
  // Fills the height above the legend, so that a raised column stays inside its parent's touch area.
  controls: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    pointerEvents: "box-none",
  },
  legend: { alignSelf: "center" },
});
