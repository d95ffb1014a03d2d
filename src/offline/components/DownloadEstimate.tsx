import { capitalize } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatByteSize } from "@/i18n/quantities";
import { formatRegionDate } from "@/offline/regions/regionStatus";
import type { RegionPlan } from "@/offline/regions/regionStore";
import { Card } from "@/ui/Card";
import { QuantityText } from "@/ui/QuantityText";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { AreaThumbnail } from "./AreaThumbnail";

export function DownloadEstimate({ plan }: { plan: RegionPlan }) {
  const { t } = useTranslation();
  const layerNames = plan.layers.map(({ layerId }) =>
    layerId === "bathy" ? t("offline.download.depth") : t(`common.layerNames.${layerId}`),
  );
  return (
    <Card style={styles.card}>
      <AreaThumbnail bounds={plan.area.bbox} size={80} />
      <View style={styles.texts}>
        <Text variant="caption">{t("offline.download.size")}</Text>
        <QuantityText quantity={formatByteSize(plan.estimatedBytes)} />
        <Text variant="secondary">
          {t("offline.download.contents", {
            date: formatRegionDate(plan.layers),
            layers: capitalize(layerNames.join(", ")),
          })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  texts: { flex: 1 },
});
