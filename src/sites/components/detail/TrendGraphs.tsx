import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatShortDate } from "@/i18n/dates";
import { formatTemperature, formatVisibility, joinQuantity } from "@/i18n/quantities";
import { useUnits } from "@/settings/hooks/useUnits";
import { GraphTouchArea } from "@/sites/components/graphs/GraphTouchArea";
import { DayAxis } from "@/sites/components/graphs/IndexAxes";
import { LineGraph } from "@/sites/components/graphs/LineGraph";
import {
  findLastReading,
  getDayReading,
  getHistoryDate,
  type History,
  type HistoryColumn,
  type Reading,
  type SiteConditions,
} from "@/sites/conditions/siteConditions";
import { countValues, getAverage } from "@/sites/conditions/statistics";
import {
  convertTemperatureSeries,
  convertVisibilitySeries,
  createIndexScale,
} from "@/sites/graphGeometry";
import { useGraphWidth } from "@/sites/hooks/useGraphWidth";
import {
  describeVisibility,
  formatTemperatureReading,
  formatVisibilityReading,
} from "@/sites/siteText";
import { SPACING, useTheme } from "@/ui/theme";
import { HISTORY_DAY_COUNT } from "@core/apiSchemas";
import { Figure, FigureRow } from "./Figure";

const VISIBILITY_GRAPH_HEIGHT = 108;
const TEMPERATURE_GRAPH_HEIGHT = 64;

interface TrendGraphsProps extends SiteConditions {
  history: History;
  canShowTemperature: boolean;
}

/** The figures show the latest readings until a day is selected. */
export function TrendGraphs(props: TrendGraphsProps) {
  const { history, visibility, temperature, canShowTemperature } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const indexScale = createIndexScale(HISTORY_DAY_COUNT, useGraphWidth());
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const dayIndex = selectedIndex ?? HISTORY_DAY_COUNT - 1;
  const date = getHistoryDate(history.lastDate, dayIndex);

  function getFigureProps(column: HistoryColumn, latestReading?: Reading) {
    const formatReading = column === "visM" ? formatVisibilityReading : formatTemperatureReading;
    if (selectedIndex === null) {
      const reading = latestReading ?? findLastReading(history, column);
      return { date: reading?.date, quantity: reading && formatReading(reading, units) };
    }
    const reading = getDayReading(history, column, selectedIndex);
    const quantity = reading && formatReading(reading, units);
    return { date, quantity, captionColor: "accent" as const };
  }

  const averageM = getAverage(history.visM);
  const temperatureC = canShowTemperature ? history.sstC[dayIndex] : null;
  const announcement = compact([
    formatShortDate(date),
    describeVisibility(history.visM[dayIndex], units),
    temperatureC !== null && joinQuantity(formatTemperature(temperatureC, units)),
  ]);

  return (
    <>
      <FigureRow>
        <Figure label={t("sites.trend.visibility")} {...getFigureProps("visM", visibility)} />
        <Figure
          label={t("sites.trend.average")}
          quantity={averageM === null ? undefined : formatVisibility(averageM, units)}
        />
      </FigureRow>
      <GraphTouchArea
        label={t("sites.trend.graphLabel")}
        valueText={announcement.join(", ")}
        indexScale={indexScale}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      >
        <LineGraph
          series={[{ values: convertVisibilitySeries(history.visM, units), color: colors.accent }]}
          indexScale={indexScale}
          height={VISIBILITY_GRAPH_HEIGHT}
          startsAtZero
          selectedIndex={selectedIndex}
        />
        {canShowTemperature && countValues(history.sstC) > 0 && (
          <View style={{ marginTop: SPACING.sm }}>
            <FigureRow>
              <Figure
                label={t("sites.trend.temperature")}
                {...getFigureProps("sstC", temperature)}
              />
            </FigureRow>
            <LineGraph
              series={[
                {
                  values: convertTemperatureSeries(history.sstC, units),
                  color: colors.temperature,
                },
              ]}
              indexScale={indexScale}
              height={TEMPERATURE_GRAPH_HEIGHT}
              selectedIndex={selectedIndex}
            />
          </View>
        )}
        <DayAxis lastDate={history.lastDate} />
      </GraphTouchArea>
    </>
  );
}
