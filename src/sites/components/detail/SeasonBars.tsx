import { scaleLinear } from "d3-scale";
import { isNotNil } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatMonth } from "@/i18n/dates";
import { getVisibilityColor } from "@/layers/visibilityColor";
import { useUnits } from "@/settings/hooks/useUnits";
import { GraphTouchArea } from "@/sites/components/graphs/GraphTouchArea";
import { MonthAxis } from "@/sites/components/graphs/IndexAxes";
import type { Series } from "@/sites/conditions/siteConditions";
import { useGraphWidth } from "@/sites/hooks/useGraphWidth";
import { describeVisibility } from "@/sites/siteText";
import { Text } from "@/ui/Text";
import { SPACING, useTheme } from "@/ui/theme";
import { WrappingRow } from "@/ui/WrappingRow";
import { MONTH_COUNT } from "@core/apiSchemas";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 52;

export function SeasonBars({ monthlyVisM }: { monthlyVisM: Series }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useGraphWidth();
  const [monthIndex, setMonthIndex] = useState(() => new Date().getMonth());
  const halfColumnWidth = width / MONTH_COUNT / 2;
  const indexScale = scaleLinear([0, MONTH_COUNT - 1], [halfColumnWidth, width - halfColumnWidth]);
  const maximumM = Math.max(...monthlyVisM.filter(isNotNil));
  const heightScale = scaleLinear([0, maximumM], [MIN_BAR_HEIGHT, MAX_BAR_HEIGHT]);
  const monthLabel = t("sites.seasons.typical", { month: formatMonth(monthIndex) });
  const visibilityText = describeVisibility(monthlyVisM[monthIndex], useUnits());

  function renderBar(visM: number | null, index: number) {
    const backgroundColor = visM === null ? colors.divider : getVisibilityColor(visM);
    const borderColor = index === monthIndex ? colors.textPrimary : "transparent";
    return (
      <View key={index} style={[styles.column, { borderColor }]}>
        <View style={[styles.bar, { height: heightScale(visM ?? 0), backgroundColor }]} />
      </View>
    );
  }

  return (
    <GraphTouchArea
      label={t("sites.seasons.graphLabel")}
      valueText={`${monthLabel}, ${visibilityText}`}
      indexScale={indexScale}
      selectedIndex={monthIndex}
      onSelect={setMonthIndex}
    >
      <View style={styles.bars}>{monthlyVisM.map(renderBar)}</View>
      <MonthAxis scale={indexScale} selectedIndex={monthIndex} />
      <WrappingRow style={styles.selection}>
        <Text variant="secondary">{monthLabel}</Text>
        <Text variant="headline" isTabular>
          {visibilityText}
        </Text>
      </WrappingRow>
    </GraphTouchArea>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", marginBottom: SPACING.xs },
  column: { flex: 1, padding: 1, borderWidth: 1.5, borderRadius: 8 },
  bar: { borderRadius: 5.5 },
  selection: { marginTop: SPACING.sm },
});
