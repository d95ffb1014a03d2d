import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { FLOATING_SHADOW, RADII, useTheme } from "./theme";

/** A surface that floats over the chart: glass from iOS 26, a blur on older iOS, solid elsewhere. */
export function GlassPanel({ style, children, ...props }: ViewProps) {
  const { colors, isDark } = useTheme();

  if (isLiquidGlassAvailable()) {
    return (
      <GlassView tintColor={colors.glassTint} style={[styles.panel, style]} {...props}>
        {children}
      </GlassView>
    );
  }

  const isBlurred = Platform.OS === "ios";
  const backgroundColor = isBlurred ? colors.glassTint : colors.surface;
  // A shadow alone does not separate a dark panel from dark land.
  const boxShadow = isDark ? `0 0 0 1px ${colors.divider}, ${FLOATING_SHADOW}` : FLOATING_SHADOW;
  return (
    <View style={[styles.panel, { backgroundColor, boxShadow }, style]} {...props}>
      {isBlurred && (
        <BlurView tint="systemThinMaterial" style={[StyleSheet.absoluteFill, styles.blur]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.panel },
  blur: { borderRadius: RADII.panel, overflow: "hidden" },
});
