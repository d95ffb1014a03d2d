import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { LayerPickerSheet } from "@/layers/components/LayerPickerSheet";
import { DownloadSheet } from "@/offline/components/DownloadSheet";
import { ReadoutSheet } from "@/readout/components/ReadoutSheet";
import { useReadoutLink } from "@/readout/hooks/useReadoutLink";
import { useStores } from "@/services/storesContext";
import { useTheme } from "@/ui/theme";
import { ChartFailure } from "./ChartFailure";
import { ChartFooter } from "./ChartFooter";
import { ChartHeader } from "./ChartHeader";
import { ChartPage } from "./ChartPage";
import { Crosshair } from "./Crosshair";
import { StatusBarScrim } from "./StatusBarScrim";

export function ChartScreen() {
  const { colors } = useTheme();
  const { chartPage, chartSheet } = useStores();
  const { status } = useSnapshot(chartPage.state);
  const { sheet } = useSnapshot(chartSheet.state);
  const isSheetOpen = sheet !== null;
  const screenHeight = useSafeAreaFrame().height;
  const sheetY = useSharedValue(screenHeight);
  const sheetProps = { animatedPosition: sheetY, onClose: chartSheet.closeSheet };
  useReadoutLink();

  // An unmounted sheet no longer reports its position.
  useEffect(() => {
    if (!isSheetOpen) sheetY.set(withTiming(screenHeight));
  }, [isSheetOpen, sheetY, screenHeight]);

  if (status === "failed") return <ChartFailure />;
  return (
    <View style={[styles.screen, { backgroundColor: colors.water }]}>
      <ChartPage />
      <StatusBarScrim />
      {status === "ready" && !isSheetOpen && <Crosshair />}
      <ChartFooter isSheetOpen={isSheetOpen} sheetY={sheetY} />
      <ChartHeader isSheetOpen={isSheetOpen} />
      {sheet?.kind === "readout" && <ReadoutSheet position={sheet.position} {...sheetProps} />}
      {sheet?.kind === "layers" && <LayerPickerSheet {...sheetProps} />}
      {sheet?.kind === "download" && <DownloadSheet onClose={chartSheet.closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
