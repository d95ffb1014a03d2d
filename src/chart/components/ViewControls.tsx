import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { useCameraCondition } from "@/chart/hooks/useCameraCondition";
import { useStores } from "@/services/storesContext";
import { GlassPanel } from "@/ui/GlassPanel";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, RADII, SPACING, useTheme } from "@/ui/theme";
import { CompassButton } from "./CompassButton";
import { ControlButton } from "./ControlButton";

const MIN_VISIBLE_BEARING_DEG = 0.5;

export function ViewControls() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chart, layerSelection, userLocation } = useStores();
  const { hasContours } = useSnapshot(layerSelection.state);
  const isTilted = useCameraCondition(({ pitchDeg }) => pitchDeg > 0);
  const isRotated = useCameraCondition(
    ({ bearingDeg }) => Math.abs(bearingDeg) >= MIN_VISIBLE_BEARING_DEG,
  );
  return (
    <>
      {isRotated && <CompassButton />}
      <GlassPanel>
        <ControlButton
          role="switch"
          label={t("chart.controls.contours")}
          aria-checked={hasContours}
          onPress={layerSelection.toggleContours}
        >
          <View style={[styles.toggle, hasContours && { backgroundColor: colors.accentFill }]}>
            <Icon name="contours" color={hasContours ? "accent" : "textPrimary"} />
          </View>
        </ControlButton>
        <ControlButton
          label={t(isTilted ? "chart.controls.showIn2d" : "chart.controls.showIn3d")}
          onPress={() => chart.setTilted(!isTilted)}
        >
          <Text variant="headline" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
            {t(isTilted ? "chart.controls.mode2d" : "chart.controls.mode3d")}
          </Text>
        </ControlButton>
      </GlassPanel>
      <GlassPanel>
        <ControlButton label={t("chart.controls.locate")} onPress={userLocation.centerOnUser}>
          <Icon name="locate" />
        </ControlButton>
      </GlassPanel>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { padding: SPACING.sm, borderRadius: RADII.pill, overflow: "hidden" },
});
