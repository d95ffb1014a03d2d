import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLength, joinQuantity } from "@/i18n/quantities";
import { getVisibilityColor } from "@/layers/visibilityColor";
import {
  formatReportRange,
  LOWER_REPORT_RATIO,
  MIN_REPORT_RANGE_VISIBILITY_M,
} from "@/readout/visibilityNotes";
import { useUnits } from "@/settings/hooks/useUnits";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { RADII, SPACING, useTheme } from "@/ui/theme";

const EXAMPLE_VISIBILITY_M = 24;

interface RangeBarProps {
  label: string | null;
  startFraction: number;
  color: string;
}

function RangeBar({ label, startFraction, color }: RangeBarProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.range}>
      <Text variant="secondary" color="textPrimary">
        {label}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.controlFill }]}>
        <View
          style={[styles.bar, { marginLeft: `${startFraction * 100}%`, backgroundColor: color }]}
        />
      </View>
    </View>
  );
}

export function ReportRange() {
  const { t } = useTranslation();
  const units = useUnits();
  const visibility = joinQuantity(formatLength(EXAMPLE_VISIBILITY_M, units));
  const minimum = joinQuantity(formatLength(MIN_REPORT_RANGE_VISIBILITY_M, units));
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {t("settings.visibility.reports.title")}
      </Text>
      <RangeBar
        label={t("settings.visibility.reports.estimate", { visibility })}
        startFraction={0}
        color={getVisibilityColor(EXAMPLE_VISIBILITY_M)}
      />
      <RangeBar
        label={formatReportRange(EXAMPLE_VISIBILITY_M, units)}
        startFraction={LOWER_REPORT_RATIO}
        color={getVisibilityColor(EXAMPLE_VISIBILITY_M * LOWER_REPORT_RATIO)}
      />
      <Text variant="secondary">{t("settings.visibility.reports.source", { minimum })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  range: { gap: SPACING.xs },
  bar: { height: SPACING.md, borderRadius: RADII.pill },
});
