import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getLegendScale } from "@/layers/legends";
import { useUnits } from "@/settings/hooks/useUnits";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING, TEXT_STYLES } from "@/ui/theme";
import type { ValueRange } from "@core/colorRamps";
import type { LayerId } from "@core/layers";
import { RampImage } from "./RampImage";

/** A label this close to an end of the ramp is aligned to it, because it would overhang if centred. */
const END_FRACTION = 0.07;
const LABEL_WIDTH = 120;

interface LegendProps {
  layerId: LayerId;
  fittedRange?: ValueRange | null;
}

function getLabelPosition(fraction: number) {
  if (fraction < END_FRACTION) return styles.firstLabel;
  if (fraction > 1 - END_FRACTION) return styles.lastLabel;
  return [styles.centeredLabel, { left: `${fraction * 100}%` as const }];
}

export function Legend({ layerId, fittedRange }: LegendProps) {
  const { t } = useTranslation();
  const { ramp, ticks } = getLegendScale(layerId, useUnits(), fittedRange);
  const labels = ticks.map(({ label }) => label).join(", ");
  return (
    <View accessible role="img" aria-label={t("layers.legend", { labels })}>
      <RampImage ramp={ramp} />
      <View style={styles.labels}>
        {ticks.map(({ fraction, label }) => (
          <Text
            key={label}
            variant="caption"
            maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
            style={[styles.label, getLabelPosition(fraction)]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { height: TEXT_STYLES.caption.lineHeight, marginTop: SPACING.xs },
  label: { position: "absolute" },
  firstLabel: { left: 0 },
  lastLabel: { right: 0 },
  centeredLabel: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: "center" },
});
