import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/ui/theme";

/** Puts two children at opposite ends of a row, or on two lines when they do not fit. */
export function WrappingRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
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
