import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDistance, formatVisibility, joinQuantity } from "@/i18n/quantities";
import { getCompassPoint } from "@/readout/compassPoints";
import { useClearestNearby } from "@/readout/hooks/useClearestNearby";
import { formatObservationDate } from "@/readout/readoutFields";
import { useUnits } from "@/settings/hooks/useUnits";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { PointSample } from "@core/apiSchemas";
import type { Position } from "@core/geography";

interface ClearestNearbyRowProps {
  sample: PointSample;
  onSelect(position: Position): void;
}

/** Renders nothing unless clearer water is within reach of `sample`. */
export function ClearestNearbyRow({ sample, onSelect }: ClearestNearbyRowProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const nearby = useClearestNearby(sample);
  if (!nearby) return null;

  const title = t("readout.nearby.title", {
    visibility: joinQuantity(formatVisibility(nearby.visM, units)),
  });
  const distanceAndDirection = t("readout.nearby.distanceAndDirection", {
    distance: joinQuantity(formatDistance(nearby.distanceM, units)),
    direction: t(`readout.directions.${getCompassPoint(nearby.bearingDeg)}`),
  });
  const details = compact([
    distanceAndDirection,
    nearby.date !== sample.date && formatObservationDate(nearby.date),
  ]);
  return (
    <Touchable
      aria-label={[title, ...details].join(", ")}
      onPress={() => onSelect(nearby.position)}
    >
      <Card style={styles.row}>
        <Icon name="compass" color="accent" />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="secondary">{details.join(t("common.detailSeparator"))}</Text>
        </View>
        <Icon name="chevronRight" size={20} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1 },
});
