import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { MAX_OPACITY_PERCENT } from "@/layers/layerSelection";
import { useStores } from "@/services/storesContext";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING } from "@/ui/theme";
import type { LayerId } from "@core/layers";

const ACCESSIBILITY_STEP_PERCENT = 10;

export function OpacityControl({ layerId, isDisabled }: { layerId: LayerId; isDisabled: boolean }) {
  const { t } = useTranslation();
  const { layerSelection } = useStores();
  const percent = useSnapshot(layerSelection.state).opacityPercents[layerId];
  const percentText = t("layers.percent", { percent });
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="secondary" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
        {t("layers.opacity")}
      </Text>
      <Slider
        label={t("layers.opacityOf", { layerName: t(`common.layerNames.${layerId}`) })}
        minimumValue={0}
        maximumValue={MAX_OPACITY_PERCENT}
        step={1}
        accessibilityStep={ACCESSIBILITY_STEP_PERCENT}
        value={percent}
        valueText={percentText}
        disabled={isDisabled}
        onValueChange={(value) => layerSelection.setOpacityPercent(layerId, value)}
      />
      <Text
        aria-hidden
        variant="secondary"
        isTabular
        maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
        style={styles.percent}
      >
        {percentText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  percent: { minWidth: 44, textAlign: "right" },
});
