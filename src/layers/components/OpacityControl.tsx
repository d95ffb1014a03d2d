import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING } from "@/ui/theme";
import type { LayerId } from "@core/layers";
import { MAX_OPACITY_PERCENT } from "../layerSelection";

export function OpacityControl({ layerId, isDisabled }: { layerId: LayerId; isDisabled: boolean }) {
  const { t } = useTranslation();
  const { layerSelection } = useStores();
  const percent = useSnapshot(layerSelection.state).opacityPercents[layerId];
  // The slider is uncontrolled: a new `value` during a drag would pull its thumb back.
  const [initialPercent] = useState(percent);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="secondary" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
        {t("layers.opacity")}
      </Text>
      <Slider
        accessibilityLabel={t("layers.opacityOf", { layerName: t(`common.layerNames.${layerId}`) })}
        maximumValue={MAX_OPACITY_PERCENT}
        step={1}
        value={initialPercent}
        disabled={isDisabled}
        onValueChange={(value) => layerSelection.setOpacityPercent(layerId, value)}
      />
      <Text
        variant="secondary"
        isTabular
        maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
        style={styles.percent}
      >
        {t("layers.percent", { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  percent: { minWidth: 44, textAlign: "right" },
});
