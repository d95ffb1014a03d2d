import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";
import { RADII, SPACING, useTheme } from "./theme";

interface IconHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The heading of a card, beside an icon in a tinted circle. */
export function IconHeading({ icon, title, subtitle }: IconHeadingProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={[styles.iconCircle, { backgroundColor: colors.accentFill }]}>
        <Icon name={icon} color="accent" />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  iconCircle: { padding: SPACING.md, borderRadius: RADII.pill },
  texts: { flex: 1, gap: 2 },
});
