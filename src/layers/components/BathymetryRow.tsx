import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";
import { useSnapshot } from "valtio";
import { useLayer } from "@/layers/hooks/useLayer";
import { useStores } from "@/services/storesContext";
import { SPACING, useTheme } from "@/ui/theme";
import { LayerSummary } from "./LayerSummary";
import { Legend } from "./Legend";
import { OpacityControl } from "./OpacityControl";

export function BathymetryRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { layerSelection } = useStores();
  const { isBathymetryShaded } = useSnapshot(layerSelection.state);
  const layer = useLayer("bathy");
  return (
    <View style={styles.row}>
      <LayerSummary layerId="bathy" details={layer?.sourceName ?? t("layers.noDataYet")}>
        <Switch
          accessibilityLabel={t("common.layerNames.bathy")}
          value={isBathymetryShaded}
          onValueChange={layerSelection.setBathymetryShaded}
          trackColor={{ true: colors.accent, false: colors.grabber }}
          thumbColor={colors.marker}
          style={styles.switch}
        />
      </LayerSummary>
      <OpacityControl layerId="bathy" isDisabled={!isBathymetryShaded} />
      <Legend layerId="bathy" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  switch: { alignSelf: "center" },
});
