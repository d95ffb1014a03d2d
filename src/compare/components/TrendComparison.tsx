import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "@/api/useIsOffline";
import { alignHistory, findLastDate } from "@/compare/comparison";
import type { ComparedSite } from "@/compare/hooks/useComparedSites";
import { useTableColumns } from "@/compare/hooks/useTableColumns";
import { formatShortDate, formatWeekdayDate } from "@/i18n/dates";
import { DayAxis } from "@/sites/components/graphs/IndexAxes";
import { HistoryPlaceholder } from "@/sites/components/HistoryPlaceholder";
import { getHistoryDate } from "@/sites/conditions/siteConditions";
import { countValues, getAverage } from "@/sites/conditions/statistics";
import { createIndexScale } from "@/sites/graphGeometry";
import { useGraphWidth } from "@/sites/hooks/useGraphWidth";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Footnote } from "@/ui/Footnote";
import { InlineNotice } from "@/ui/InlineNotice";
import { HISTORY_DAY_COUNT } from "@core/apiSchemas";
import { ComparisonGraph } from "./ComparisonGraph";
import { ComparisonTable } from "./ComparisonTable";

export function TrendComparison({ comparedSites }: { comparedSites: ComparedSite[] }) {
  const { t } = useTranslation();
  const { visibility, temperature } = useTableColumns();
  const isOffline = useIsOffline();
  const indexScale = createIndexScale(HISTORY_DAY_COUNT, useGraphWidth());
  const [dayIndex, setDayIndex] = useState<number | null>(null);

  const lastDate = findLastDate(comparedSites.map(({ history }) => history));
  if (!lastDate) {
    return (
      <Card>
        <HistoryPlaceholder />
      </Card>
    );
  }

  const lines = comparedSites.map((entry) => ({
    ...entry,
    ...alignHistory(entry.history, lastDate),
  }));
  const selection =
    dayIndex === null
      ? null
      : { index: dayIndex, label: formatWeekdayDate(getHistoryDate(lastDate, dayIndex)) };

  const rows = lines.map(({ site, marker, history, visM, sstC }) => {
    const dayCount = countValues(visM);
    const noDataSubtitle = t(history ? "compare.noReadings" : "compare.notLoaded");
    const cells =
      dayIndex === null
        ? [
            visibility.formatCell(getAverage(visM)),
            temperature.formatCell(getAverage(sstC)),
            String(dayCount),
          ]
        : [visibility.formatCell(visM[dayIndex]), temperature.formatCell(sstC[dayIndex])];
    return { site, marker, cells, subtitle: dayCount === 0 ? noDataSubtitle : undefined };
  });
  const valueTitles = [visibility.title, temperature.title];

  return (
    <>
      {isOffline && (
        <InlineNotice icon="offline" color="warning">
          {t("compare.trend.offline", { date: formatShortDate(lastDate) })}
        </InlineNotice>
      )}
      <ComparisonGraph
        period="trend"
        lines={lines}
        indexScale={indexScale}
        selection={selection}
        onSelect={setDayIndex}
      >
        <DayAxis lastDate={lastDate} />
      </ComparisonGraph>
      <ComparisonTable
        title={selection?.label ?? t("compare.trend.averages")}
        columnTitles={selection ? valueTitles : [...valueTitles, t("compare.trend.days")]}
        rows={rows}
      />
      {selection ? (
        <Button
          variant="secondary"
          label={t("compare.trend.showAverages")}
          onPress={() => setDayIndex(null)}
        />
      ) : (
        <Footnote>{t("compare.trend.key")}</Footnote>
      )}
    </>
  );
}
