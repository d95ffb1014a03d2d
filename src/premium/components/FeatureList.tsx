import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

/** Each is the name of an icon and of a string. */
const FEATURES = [
  "temperature",
  "chlorophyll",
  "satellite",
  "currents",
  "history",
  "compare",
] as const;

export function FeatureList({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {FEATURES.map((feature) => (
        <View
          key={feature}
          role="listitem"
          style={[styles.feature, isCompact && styles.compactFeature]}
        >
          <Icon name={feature} size={isCompact ? 20 : 24} color="accent" />
          <Text variant={isCompact ? "secondary" : "body"} color="textPrimary" style={styles.name}>
            {t(isCompact ? `premium.shortFeatures.${feature}` : `premium.features.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  compactFeature: { width: "50%", gap: SPACING.sm },
  feature: { width: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.md },
  name: { flexShrink: 1 },
});
