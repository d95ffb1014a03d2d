import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { G, Svg } from "react-native-svg";
import { formatLength, joinQuantity } from "@/i18n/quantities";
import { getVisibilityColor } from "@/layers/visibilityColor";
import { useUnits } from "@/settings/hooks/useUnits";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { RADII, SPACING } from "@/ui/theme";
import { Fish } from "./Fish";

const SWATCHES = [
  { name: "silty", visibilityM: 3, fishOpacity: 0.16 },
  { name: "murky", visibilityM: 5, fishOpacity: 0.32 },
  { name: "fair", visibilityM: 10, fishOpacity: 0.55 },
  { name: "clear", visibilityM: 20, fishOpacity: 0.8 },
  { name: "superb", visibilityM: 30, fishOpacity: 1 },
] as const;

export function ClarityScale() {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {t("settings.visibility.scale.title")}
      </Text>
      <View style={styles.row}>
        {SWATCHES.map(({ name, visibilityM, fishOpacity }) => (
          <View key={name} accessible style={styles.column}>
            <View style={[styles.swatch, { backgroundColor: getVisibilityColor(visibilityM) }]}>
              <Svg width="100%" height="100%" viewBox="0 0 56 56">
                <G opacity={fishOpacity}>
                  <Fish x={28} y={28} scale={1} color="white" />
                </G>
              </Svg>
            </View>
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {joinQuantity(formatLength(visibilityM, units))}
            </Text>
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {t(`settings.visibility.scale.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.xs },
  column: { flex: 1, alignItems: "center" },
  swatch: { width: "100%", aspectRatio: 1, marginBottom: SPACING.sm, borderRadius: RADII.control },
});
