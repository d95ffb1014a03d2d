import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSnapshot } from "valtio";
import { MAX_PANEL_WIDTH } from "@/chart/chartLayout";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useCrosshairReadout } from "@/readout/hooks/useCrosshairReadout";
import { useFieldOptions } from "@/readout/hooks/useFieldOptions";
import { formatFieldValue, getFieldLabel, getReadoutField } from "@/readout/readoutFields";
import { useStores } from "@/services/storesContext";
import { GlassPanel } from "@/ui/GlassPanel";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING, TEXT_STYLES } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { DatedLayerId, ValueLayerId } from "@core/layers";
import { FieldValue } from "./FieldValue";

const DEFAULT_COLUMNS = ["vis", "sst", "bathy"] as const;

/** The bar always includes the overlay's own value. Long units leave no room for a third column. */
const COLUMNS_BY_OVERLAY: Record<DatedLayerId, readonly ValueLayerId[]> = {
  vis: DEFAULT_COLUMNS,
  sst: DEFAULT_COLUMNS,
  truecolor: DEFAULT_COLUMNS,
  chl: ["vis", "chl"],
  currents: ["vis", "currents"],
};

/** Each column's share of the width, from its longest value. */
const COLUMN_FLEX: Record<ValueLayerId, number> = {
  vis: 1,
  sst: 1.1,
  bathy: 1.15,
  chl: 1.5,
  currents: 1.5,
};

/** The narrowest screen on which three figures fit at full size. */
const FULL_SIZE_SCREEN_WIDTH = 390;

/** The loss of screen width that makes the figures 1 pt smaller. */
const SCREEN_POINTS_PER_FONT_POINT = 12;

/** The values under the crosshair. It is the only component that renders during a pan. */
export function DataBar() {
  const { t } = useTranslation();
  const { activeLayers, chart, chartSheet } = useStores();
  const layerIds = COLUMNS_BY_OVERLAY[useSnapshot(activeLayers.state).overlayId];
  const readout = useCrosshairReadout(layerIds);
  const fieldOptions = useFieldOptions();
  const openPaywall = usePaywall();
  const missingWidth = Math.max(FULL_SIZE_SCREEN_WIDTH - useWindowDimensions().width, 0);
  const fontSize = Math.round(
    TEXT_STYLES.value.fontSize - missingWidth / SCREEN_POINTS_PER_FONT_POINT,
  );

  function openCenterReadout(): void {
    const { lat, lon } = chart.liveView.camera;
    chartSheet.openReadout({ lat, lon });
  }

  return (
    <GlassPanel style={styles.bar}>
      {layerIds.map((layerId) => {
        const field = getReadoutField(layerId, readout, fieldOptions);
        const label = getFieldLabel(layerId);
        return (
          <Touchable
            key={layerId}
            aria-label={t("readout.crosshairField", { label, value: formatFieldValue(field) })}
            onPress={field.status === "locked" ? () => openPaywall() : openCenterReadout}
            style={[styles.column, { flex: COLUMN_FLEX[layerId] }]}
          >
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
            >
              {label}
            </Text>
            <FieldValue field={field} isCompact fontSize={fontSize} />
          </Touchable>
        );
      })}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: MAX_PANEL_WIDTH,
    flexDirection: "row",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  column: { paddingTop: 10, paddingBottom: SPACING.sm },
});
