import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFieldOptions } from "@/readout/hooks/useFieldOptions";
import type { PointReadout } from "@/readout/pointReadout";
import { formatShareText } from "@/readout/shareText";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import { SPACING } from "@/ui/theme";
import type { Position } from "@core/geography";

interface ReadoutActionsProps {
  position: Position;
  readout: PointReadout | null;
}

export function ReadoutActions({ position: { lat, lon }, readout }: ReadoutActionsProps) {
  const { t } = useTranslation();
  const { services, sites } = useStores();
  const fieldOptions = useFieldOptions();

  function shareReadout(): void {
    if (!readout) return;
    services.shareText(formatShareText(readout, sites.state.sites, fieldOptions)).catch(() => {
      services.dialogs.showNotice(t("readout.shareFailed", { returnObjects: true }));
    });
  }

  return (
    <View style={styles.row}>
      <Button
        label={t("readout.saveAsSite")}
        icon="saveSite"
        onPress={() => router.navigate({ pathname: "/sites/new", params: { lat, lon } })}
        style={styles.saveButton}
      />
      <Button
        label={t("readout.share")}
        icon="share"
        variant="secondary"
        disabled={!readout}
        onPress={shareReadout}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  saveButton: { flexGrow: 8 },
  shareButton: { flexGrow: 1 },
});
