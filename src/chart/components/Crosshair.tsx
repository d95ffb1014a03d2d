import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MIN_TOUCH_SIZE, useTheme } from "@/ui/theme";

const RING_PATH = "M11 22a11 11 0 1 0 22 0a11 11 0 1 0-22 0";
const TICKS_PATH = "M22 3v8M22 33v8M3 22h8M33 22h8";
const DOT_PATH = "M21.9 22h.2";
const CROSSHAIR_PATH = RING_PATH + TICKS_PATH + DOT_PATH;

/** Touches pass through to the page, which reports a tap here as `centerPress`. */
export function Crosshair() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="0 0 44 44" fill="none">
        <Path
          d={CROSSHAIR_PATH}
          stroke={colors.markerOutline}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Path d={CROSSHAIR_PATH} stroke={colors.marker} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
