import { StyleSheet, View } from "react-native";
import { formatFieldValue, type ReadoutField } from "@/readout/readoutFields";
import { Icon } from "@/ui/Icon";
import { QuantityText } from "@/ui/QuantityText";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING, TEXT_STYLES } from "@/ui/theme";

const COMPACT_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FLOATING_FONT_SCALE,
};

interface FieldValueProps {
  field: ReadoutField;
  /** Keeps to one line, and shows a dash in place of the reason for a missing value. */
  isCompact?: boolean;
  fontSize?: number;
}

function FieldContent({
  field,
  isCompact,
  fontSize = TEXT_STYLES.value.fontSize,
}: FieldValueProps) {
  const textProps = isCompact ? COMPACT_TEXT_PROPS : {};
  const isReduced = fontSize < TEXT_STYLES.value.fontSize;
  switch (field.status) {
    case "value":
      return (
        <QuantityText
          quantity={field.quantity}
          style={[styles.text, { fontSize }]}
          {...textProps}
        />
      );
    case "loading":
      return <Skeleton width={64} height={20} />;
    case "locked":
      return (
        <>
          <Icon name="lock" size={16} color="accent" />
          <Text
            variant={isReduced ? "caption" : "label"}
            color="accent"
            style={styles.text}
            {...textProps}
          >
            {formatFieldValue(field)}
          </Text>
        </>
      );
    default:
      return (
        <Text
          variant={isCompact ? "value" : "secondary"}
          color="textSecondary"
          style={styles.text}
          {...textProps}
        >
          {isCompact ? "–" : formatFieldValue(field)}
        </Text>
      );
  }
}

export function FieldValue(props: FieldValueProps) {
  return (
    <View style={styles.row}>
      <FieldContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TEXT_STYLES.value.lineHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
