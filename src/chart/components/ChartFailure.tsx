import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import { StatusMessage } from "@/ui/StatusMessage";
import { useTheme } from "@/ui/theme";

/** Replaces the chart after its automatic reloads have failed. The other screens stay reachable. */
export function ChartFailure() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chartPage } = useStores();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          icon="map"
          title={t("chart.pageFailed.title")}
          message={t("chart.pageFailed.message")}
        >
          <Button label={t("common.actions.retry")} icon="refresh" onPress={chartPage.reloadPage} />
          <Button
            label={t("chart.controls.sites")}
            variant="secondary"
            onPress={() => router.navigate("/sites")}
          />
          <Button
            label={t("chart.controls.settings")}
            variant="plain"
            onPress={() => router.navigate("/settings")}
          />
        </StatusMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
