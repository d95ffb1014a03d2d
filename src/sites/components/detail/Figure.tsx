import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatShortDate } from "@/i18n/dates";
import type { Quantity } from "@/i18n/quantities";
import { QuantityText } from "@/ui/QuantityText";
import { Text } from "@/ui/Text";
import { SPACING, type ColorRole } from "@/ui/theme";
import type { DataDate } from "@core/dataDates";

interface FigureProps {
  label: string;
  date?: DataDate;
  /** "No data" is shown without it. */
  quantity?: Quantity;
  captionColor?: ColorRole;
}

/** A value below its caption. */
export function Figure({ label, date, quantity, captionColor }: FigureProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color={captionColor}>
        {date ? t("sites.trend.datedCaption", { label, date: formatShortDate(date) }) : label}
      </Text>
      {quantity ? (
        <QuantityText quantity={quantity} />
      ) : (
        <Text variant="value" color="textSecondary">
          {t("sites.noData")}
        </Text>
      )}
    </View>
  );
}

export function FigureRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md, marginBottom: SPACING.xs },
  figure: { flex: 1 },
});
