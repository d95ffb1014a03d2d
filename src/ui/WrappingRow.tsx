import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "./theme";

/** Puts two children at opposite ends of a row, or on two lines when they do not fit. */
export function WrappingRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
