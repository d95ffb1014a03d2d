import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { SPACING, useTheme } from "@/ui/theme";

/** Keeps the status bar's clock and battery level legible over any water colour. */
export function StatusBarScrim() {
  const { background } = useTheme().colors;
  const height = useSafeAreaInsets().top + SPACING.xl;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0.5} />
            <Stop offset={0.4} stopColor={background} stopOpacity={0.36} />
            <Stop offset={0.8} stopColor={background} stopOpacity={0.07} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
