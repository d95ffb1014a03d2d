import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { usePageState } from "@/chart/hooks/usePageState";
import { useStores } from "@/services/storesContext";
import { GlassPanel } from "@/ui/GlassPanel";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING, useTheme } from "@/ui/theme";

/** A page whose script never starts cannot report its own failure. */
const LOAD_TIMEOUT_MS = 30_000;

export function ChartPage() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { services, chartPage, chartBridge } = useStores();
  const { attachHost, handleFailure } = chartPage;
  const { status, hostKey, isForeground } = useSnapshot(chartPage.state);
  const isVisible = useIsFocused() && isForeground;
  usePageState();

  useEffect(() => {
    // iOS does not start a WebView until it is on screen.
    if (status !== "loading" || !isVisible) return;
    const reason = `pageReady did not arrive within ${LOAD_TIMEOUT_MS} ms`;
    const timer = setTimeout(() => handleFailure(reason), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, hostKey, isVisible, handleFailure]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <services.ChartHost
        key={hostKey}
        ref={attachHost}
        onMessage={chartBridge.handlePageMessage}
        onFailure={handleFailure}
      />
      {status === "loading" && (
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <GlassPanel style={styles.loading}>
            <ActivityIndicator color={colors.accent} />
            <Text variant="label" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
              {t("chart.loading")}
            </Text>
          </GlassPanel>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
  loading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.md },
});
