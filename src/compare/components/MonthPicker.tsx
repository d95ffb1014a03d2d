import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatMonth, formatShortMonth } from "@/i18n/dates";
import { Text } from "@/ui/Text";
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { MONTH_COUNT } from "@core/apiSchemas";

interface MonthPickerProps {
  selectedIndex: number;
  onSelect(monthIndex: number): void;
}

export function MonthPicker({ selectedIndex, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderMonth(monthIndex: number) {
    const isSelected = monthIndex === selectedIndex;
    return (
      <Touchable
        key={monthIndex}
        role="radio"
        aria-label={formatMonth(monthIndex)}
        aria-checked={isSelected}
        onPress={() => onSelect(monthIndex)}
        style={[styles.month, isSelected && { backgroundColor: colors.accent }]}
      >
        <Text
          variant="label"
          color={isSelected ? "textOnAccent" : "textPrimary"}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {formatShortMonth(monthIndex)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("compare.seasons.monthLabel")}
      style={[styles.grid, { backgroundColor: colors.controlFill }]}
    >
      {range(MONTH_COUNT).map(renderMonth)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs, borderRadius: RADII.card },
  // Six months fill a row.
  month: {
    flexBasis: "16%",
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
});
