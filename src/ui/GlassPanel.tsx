import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { FLOATING_SHADOW, RADII, useTheme } from "./theme";

/** A surface that floats over the chart: glass from iOS 26, a blur on older iOS, solid elsewhere. */
export function GlassPanel({ style, children, ...props }: ViewProps) {
  const { colors } = useTheme();

  if (isLiquidGlassAvailable()) {
    return (
      <GlassView tintColor={colors.glassTint} style={[styles.panel, style]} {...props}>
        {children}
      </GlassView>
    );
  }

  const isBlurred = Platform.OS === "ios";
  const backgroundColor = isBlurred ? colors.glassTint : colors.surface;
  return (
    <View style={[styles.panel, styles.shadow, { backgroundColor }, style]} {...props}>
      {isBlurred && (
        <BlurView tint="systemThinMaterial" style={[StyleSheet.absoluteFill, styles.blur]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.panel },
  shadow: { boxShadow: FLOATING_SHADOW },
  blur: { borderRadius: RADII.panel, overflow: "hidden" },
});
