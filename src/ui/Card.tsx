import { StyleSheet, View, type ViewProps } from "react-native";
import { RADII, SPACING, useTheme } from "./theme";

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    borderCurve: "continuous",
  },
});
