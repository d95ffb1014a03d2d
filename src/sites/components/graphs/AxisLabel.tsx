import type { TextStyle } from "react-native";
import { Text } from "@/ui/Text";

/** An axis has fixed room. Its values are also given in text that follows the font scale. */
const MAX_AXIS_FONT_SCALE = 1.15;

export function AxisLabel({ style, children }: { style?: TextStyle; children: string }) {
  return (
    <Text variant="caption" isTabular maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} style={style}>
      {children}
    </Text>
  );
}
