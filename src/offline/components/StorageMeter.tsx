import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { formatByteSize, describeByteSize } from "@/i18n/quantities";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { QuantityText } from "@/ui/QuantityText";
import { Text } from "@/ui/Text";
import { RADII, SPACING, useTheme } from "@/ui/theme";
import { WrappingRow } from "@/ui/WrappingRow";
import { BYTES_PER_MB } from "@core/numbers";
import { CacheCapSheet } from "./CacheCapSheet";

const BAR_HEIGHT = 8;

export function StorageMeter() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { settings, tileCache } = useStores();
  const { totalBytes, pinnedBytes } = useSnapshot(tileCache.state);
  const capBytes = useSnapshot(settings.state).cacheCapMB * BYTES_PER_MB;
  const [isCapSheetOpen, setIsCapSheetOpen] = useState(false);

  const cap = describeByteSize(capBytes);
  const segments = [
    { name: "downloads", bytes: pinnedBytes, backgroundColor: colors.accent },
    { name: "viewed", bytes: totalBytes - pinnedBytes, backgroundColor: colors.accentMuted },
  ] as const;

  return (
    <Card style={styles.card}>
      <WrappingRow>
        <QuantityText
          quantity={{ ...formatByteSize(totalBytes), unit: t("offline.storage.ofCap", { cap }) }}
        />
        <Button
          variant="plain"
          label={t("offline.storage.change")}
          aria-label={t("offline.storage.changeLimit")}
          onPress={() => setIsCapSheetOpen(true)}
        />
      </WrappingRow>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.controlFill }]}>
        {segments
          .filter(({ bytes }) => bytes > 0)
          .map(({ name, bytes, backgroundColor }) => (
            <View
              key={name}
              style={[styles.segment, { width: `${(100 * bytes) / capBytes}%`, backgroundColor }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ name, bytes, backgroundColor }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" isTabular>
              {t(`offline.storage.${name}`, { size: describeByteSize(bytes) })}
            </Text>
          </View>
        ))}
      </View>
      {isCapSheetOpen && <CacheCapSheet onClose={() => setIsCapSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  bar: { height: BAR_HEIGHT, flexDirection: "row", borderRadius: RADII.pill, overflow: "hidden" },
  segment: { minWidth: SPACING.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, marginTop: SPACING.sm },
  legendItem: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
});
