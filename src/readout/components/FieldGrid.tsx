import { StyleSheet, useWindowDimensions, View } from "react-native";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useFieldOptions } from "@/readout/hooks/useFieldOptions";
import type { PointReadout } from "@/readout/pointReadout";
import {
  formatField,
  formatObservationDate,
  getFieldLabel,
  getReadoutField,
} from "@/readout/readoutFields";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { MAX_FONT_SCALE, SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { ValueLayerId } from "@core/layers";
import { FieldValue } from "./FieldValue";

const GRID_LAYER_IDS = ["sst", "bathy", "currents", "chl"] as const;

/** At the default font scale. Larger text wraps the grid into one column. */
const MIN_CARD_WIDTH = 130;

interface FieldGridProps {
  readout: PointReadout | null;
}

function FieldCard({ layerId, readout }: FieldGridProps & { layerId: ValueLayerId }) {
  const openPaywall = usePaywall();
  const { fontScale } = useWindowDimensions();
  const field = getReadoutField(layerId, readout, useFieldOptions());
  const cellProps = {
    "aria-label": formatField(layerId, field),
    style: [styles.cell, { minWidth: MIN_CARD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }],
  };
  const card = (
    <Card style={styles.card}>
      <Text variant="caption">{getFieldLabel(layerId)}</Text>
      <FieldValue field={field} />
      {field.status === "value" && field.observationDate && (
        <Text variant="caption">{formatObservationDate(field.observationDate)}</Text>
      )}
    </Card>
  );

  return field.status === "locked" ? (
    <Touchable onPress={() => openPaywall()} {...cellProps}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" {...cellProps}>
      {card}
    </View>
  );
}

export function FieldGrid({ readout }: FieldGridProps) {
  return (
    <View style={styles.grid}>
      {GRID_LAYER_IDS.map((layerId) => (
        <FieldCard key={layerId} layerId={layerId} readout={readout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: "40%" },
  card: { flexGrow: 1, paddingVertical: 10, paddingRight: 0 },
});
