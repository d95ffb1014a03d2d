import { SymbolView } from "expo-symbols";
import { Platform, useWindowDimensions, View } from "react-native";
import { ICON_SYMBOLS, type IconName } from "./iconSymbols";
import { useTheme, type ColorRole } from "./theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export function Icon({ name, size = 24, color = "textPrimary" }: IconProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  // On Android expo-symbols draws a font glyph, which the font scale would enlarge past its box.
  const symbolSize = Platform.OS === "android" ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={symbolSize}
        tintColor={colors[color]}
        style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
      />
    </View>
  );
}
