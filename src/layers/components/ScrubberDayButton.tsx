import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDayOfMonth, formatWeekday, formatWeekdayDate } from "@/i18n/dates";
import type { ScrubberDay } from "@/layers/layerDates";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { RADII, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** A lock and two digits must fit a day's fixed width. */
const MAX_DAY_FONT_SCALE = 1.2;

interface ScrubberDayButtonProps {
  day: ScrubberDay;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

export function ScrubberDayButton({ day, width, isSelected, onPress }: ScrubberDayButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { availability } = day;
  const date = formatWeekdayDate(day.date);
  const numberColor = availability === "available" ? "textPrimary" : "textSecondary";
  return (
    <Touchable
      aria-label={availability === "available" ? date : t(`layers.${availability}Day`, { date })}
      aria-selected={isSelected}
      disabled={availability === "unpublished"}
      onPress={onPress}
      style={[styles.day, { width }, isSelected && { backgroundColor: colors.accent }]}
    >
      <Text
        variant="caption"
        color={isSelected ? "textOnAccent" : "textSecondary"}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatWeekday(day.date)}
      </Text>
      <View style={styles.number}>
        {availability === "locked" && <Icon name="lock" size={12} color="textSecondary" />}
        <Text
          variant="headline"
          color={isSelected ? "textOnAccent" : numberColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          style={availability === "unpublished" && styles.unpublished}
        >
          {formatDayOfMonth(day.date)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { height: 52, alignItems: "center", justifyContent: "center", borderRadius: RADII.control },
  number: { flexDirection: "row", alignItems: "center" },
  unpublished: { textDecorationLine: "line-through" },
});
