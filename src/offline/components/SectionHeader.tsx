import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SectionTitle } from "@/ui/SectionTitle";
import { SPACING } from "@/ui/theme";

/** A section's title with an optional button, whose touch target overlaps the gaps around the row. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
