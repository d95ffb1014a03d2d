import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColorRole, type TextVariant } from "./theme";

/** Text that is already large grows less with the system font scale, as it does in iOS. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  value: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants. */
  color?: ColorRole;
  /** Gives every digit one width, so that a changing figure does not shift. */
  isTabular?: boolean;
}

export function Text({ variant = "body", color, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isSupportingText = variant === "secondary" || variant === "caption";
  const colorRole = color ?? (isSupportingText ? "textSecondary" : "textPrimary");
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[colorRole] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
