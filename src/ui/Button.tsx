import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme, type ColorRole } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "plain";

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorRole; content: ColorRole }> = {
  primary: { fill: "accent", content: "textOnAccent" },
  secondary: { fill: "accentFill", content: "accent" },
  plain: { content: "accent" },
};

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={content} />}
      <Text variant="headline" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
