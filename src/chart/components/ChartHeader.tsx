import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { OfflineBadge } from "@/offline/components/OfflineBadge";
import { DataBar } from "@/readout/components/DataBar";
import { useStores } from "@/services/storesContext";
import { SPACING } from "@/ui/theme";
import { ChartNotice } from "./ChartNotice";

/** Shows at most one notice, so that a small screen keeps room for the chart. */
function CurrentNotice() {
  const { connectivity, activeLayers, userLocation } = useStores();
  const { isOffline, hasProbed } = useSnapshot(connectivity.state);
  const { overlayDate } = useSnapshot(activeLayers.state);
  const { status } = useSnapshot(userLocation.state);

  if (status === "requesting") return <ChartNotice name={status} />;
  if (status !== "idle") return <ChartNotice name={status} onDismiss={userLocation.resetStatus} />;
  if (overlayDate !== null || !hasProbed) return null;
  return <ChartNotice name={isOffline ? "nothingSaved" : "unpublished"} />;
}

export function ChartHeader({ isSheetOpen }: { isSheetOpen: boolean }) {
  const { overlayDate } = useSnapshot(useStores().activeLayers.state);
  return (
    <View style={[styles.header, { top: useSafeAreaInsets().top + SPACING.sm }]}>
      {!isSheetOpen && <DataBar />}
      <OfflineBadge date={overlayDate} />
      {!isSheetOpen && <CurrentNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
});
