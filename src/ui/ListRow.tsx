import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";
import { SPACING, type ColorRole } from "./theme";
import { Touchable } from "./Touchable";
import { WrappingRow } from "./WrappingRow";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the title and the icon, for a row that is an action. */
  color?: ColorRole;
  /** Shown at the end of the row. */
  value?: string;
  accessory?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, color, value, accessory, hasChevron, onPress } = props;
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? "accent"} />}
      <WrappingRow style={styles.body}>
        <View style={styles.titles}>
          <Text color={color}>{title}</Text>
          {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
        </View>
        {value !== undefined && <Text variant="secondary">{value}</Text>}
        {accessory}
      </WrappingRow>
      {hasChevron && <Icon name="chevronRight" size={20} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  body: { flex: 1 },
  titles: { flexShrink: 1 },
});
