import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColorRole, type TextVariant } from "./theme";

/** Text that is already large grows less with the system font scale, as it does in iOS. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  value: 1.5,
};

const DEFAULT_LINE_HEIGHT = { lineHeight: undefined };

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
  const maxFontScale =
    props.maxFontSizeMultiplier ?? VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_STYLES[variant],
        // Android limits the scale of the font, but not that of a line height.
        PixelRatio.getFontScale() > maxFontScale && DEFAULT_LINE_HEIGHT,
        // iOS shrinks the text to 4 pt when its frame is rounded to less than a line height.
        props.adjustsFontSizeToFit && DEFAULT_LINE_HEIGHT,
        { color: colors[colorRole] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
