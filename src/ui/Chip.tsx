import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";
import { MAX_FLOATING_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  /** Marks a chip that opens another screen. */
  hasChevron?: boolean;
}

/** A small pill button inside a full-size touch target. */
export function Chip({ icon, label, isHighlighted, hasChevron, ...props }: ChipProps) {
  const { colors } = useTheme();
  const color = isHighlighted ? "textOnAccent" : "textPrimary";
  const backgroundColor = isHighlighted ? colors.accent : colors.controlFill;
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.chip, hasChevron && styles.chevronPadding, { backgroundColor }]}>
        <Icon name={icon} size={18} color={color} />
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {hasChevron && <Icon name="chevronRight" size={16} color="textSecondary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  chevronPadding: { paddingRight: 6 },
  label: { marginLeft: SPACING.xs },
});
