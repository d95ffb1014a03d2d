import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";
import { RADII, SPACING, useTheme } from "./theme";

interface StatusMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty or error state. `children` are the buttons that lead out of it. */
export function StatusMessage({ icon, title, message, children }: StatusMessageProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.accentFill }]}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <Text role="heading" variant="value" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: 20, marginBottom: SPACING.sm, borderRadius: RADII.pill },
  text: { maxWidth: 320, textAlign: "center" },
  actions: { width: "100%", maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.lg },
});
