import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { formatShortDate, formatShortMonth } from "@/i18n/dates";
import { getHistoryDate } from "@/sites/conditions/siteConditions";
import { VALUE_AXIS_WIDTH, type Scale } from "@/sites/graphGeometry";
import { useTheme } from "@/ui/theme";
import { HISTORY_DAY_COUNT, MONTH_COUNT } from "@core/apiSchemas";
import type { DataDate } from "@core/dataDates";
import { AxisLabel } from "./AxisLabel";

const LABELLED_DAY_INDEXES = [0, HISTORY_DAY_COUNT / 2, HISTORY_DAY_COUNT - 1];

export function DayAxis({ lastDate }: { lastDate: DataDate }) {
  return (
    <View style={styles.dayAxis}>
      {LABELLED_DAY_INDEXES.map((dayIndex) => (
        <AxisLabel key={dayIndex}>{formatShortDate(getHistoryDate(lastDate, dayIndex))}</AxisLabel>
      ))}
    </View>
  );
}

export function MonthAxis({ scale, selectedIndex }: { scale: Scale; selectedIndex: number }) {
  const { colors } = useTheme();
  const width = scale(1) - scale(0);
  const selectedStyle = { color: colors.textPrimary, fontWeight: "800" } as const;
  return (
    <View style={{ flexDirection: "row", left: scale(0) - width / 2, width: width * MONTH_COUNT }}>
      {range(MONTH_COUNT).map((monthIndex) => (
        <AxisLabel
          key={monthIndex}
          style={{ width, textAlign: "center", ...(monthIndex === selectedIndex && selectedStyle) }}
        >
          {formatShortMonth(monthIndex).charAt(0)}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dayAxis: { flexDirection: "row", justifyContent: "space-between", marginLeft: VALUE_AXIS_WIDTH },
});
