import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSnapshot } from "valtio";
import { MAX_PANEL_WIDTH } from "@/chart/chartLayout";
import { formatWeekdayDate } from "@/i18n/dates";
import { useLayer } from "@/layers/hooks/useLayer";
import { useStores } from "@/services/storesContext";
import { Chip } from "@/ui/Chip";
import { GlassPanel } from "@/ui/GlassPanel";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/ui/theme";
import { DateScrubber } from "./DateScrubber";
import { Legend } from "./Legend";

const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FLOATING_FONT_SCALE };

/** The overlay's name, source, date and colour scale. The date chip unfolds the Date Scrubber. */
export function LegendPanel() {
  const { t } = useTranslation();
  const { activeLayers, chartBridge, connectivity } = useStores();
  const { overlayId, overlayDate, pickedDate } = useSnapshot(activeLayers.state);
  const { hasProbed } = useSnapshot(connectivity.state);
  const bridgeState = useSnapshot(chartBridge.state);
  const layer = useLayer(overlayId);
  const [isScrubberOpen, setIsScrubberOpen] = useState(false);
  const width = Math.min(useWindowDimensions().width - 2 * SPACING.lg, MAX_PANEL_WIDTH);

  return (
    <GlassPanel style={[styles.panel, { width }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="headline" adjustsFontSizeToFit {...TEXT_LIMITS}>
            {t(`common.layerNames.${overlayId}`)}
          </Text>
          {layer && (
            <Text variant="caption" adjustsFontSizeToFit {...TEXT_LIMITS}>
              {layer.sourceName}
            </Text>
          )}
        </View>
        {overlayDate && (
          <Chip
            icon={pickedDate ? "history" : "calendar"}
            label={formatWeekdayDate(overlayDate)}
            isHighlighted={pickedDate !== undefined}
            aria-label={t("layers.dateChip", { date: formatWeekdayDate(overlayDate) })}
            aria-expanded={isScrubberOpen}
            onPress={() => setIsScrubberOpen(!isScrubberOpen)}
          />
        )}
        {!overlayDate && hasProbed && (
          <Text variant="secondary" {...TEXT_LIMITS}>
            {t("layers.noDataYet")}
          </Text>
        )}
        {!overlayDate && !hasProbed && <Skeleton width={112} height={28} />}
      </View>
      {isScrubberOpen && overlayDate && <DateScrubber width={width - 2 * SPACING.lg} />}
      <Legend
        layerId={overlayId}
        fittedRange={overlayId === "sst" ? bridgeState.temperatureRange : null}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  titles: { flex: 1 },
});
