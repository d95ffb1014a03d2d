import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";
import { SPACING } from "./theme";

interface InlineNoticeProps {
  icon: IconName;
  color?: "textSecondary" | "warning" | "danger";
  children: string;
}

/** One remark with an icon. */
export function InlineNotice({ icon, color = "textSecondary", children }: InlineNoticeProps) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={20} color={color} />
      <Text
        role={color === "danger" ? "alert" : undefined}
        variant="secondary"
        color={color}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.sm },
  text: { flexShrink: 1 },
});
