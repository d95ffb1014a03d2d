import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ComparedSite } from "@/compare/hooks/useComparedSites";
import { useTableColumns } from "@/compare/hooks/useTableColumns";
import { formatMonth } from "@/i18n/dates";
import { MonthAxis } from "@/sites/components/graphs/IndexAxes";
import { HistoryPlaceholder } from "@/sites/components/HistoryPlaceholder";
import type { Series } from "@/sites/conditions/siteConditions";
import { countValues, getAverage } from "@/sites/conditions/statistics";
import { createIndexScale } from "@/sites/graphGeometry";
import { useGraphWidth } from "@/sites/hooks/useGraphWidth";
import { describeClearestMonths } from "@/sites/siteText";
import { Card } from "@/ui/Card";
import { Footnote } from "@/ui/Footnote";
import { MONTH_COUNT } from "@core/apiSchemas";
import { ComparisonGraph } from "./ComparisonGraph";
import { ComparisonTable } from "./ComparisonTable";
import { MonthPicker } from "./MonthPicker";

const EMPTY_YEAR: Series = Array.from({ length: MONTH_COUNT }, () => null);

export function SeasonComparison({ comparedSites }: { comparedSites: ComparedSite[] }) {
  const { t } = useTranslation();
  const { visibility } = useTableColumns();
  const indexScale = createIndexScale(MONTH_COUNT, useGraphWidth());
  const [monthIndex, setMonthIndex] = useState(() => new Date().getMonth());

  if (!comparedSites.some(({ seasons }) => seasons)) {
    return (
      <Card>
        <HistoryPlaceholder />
      </Card>
    );
  }

  const title = t("sites.seasons.typical", { month: formatMonth(monthIndex) });
  const lines = comparedSites.map((entry) => ({
    ...entry,
    visM: entry.seasons?.visM ?? EMPTY_YEAR,
  }));
  const rows = lines.map(({ site, marker, seasons, visM }) => {
    const noDataSubtitle = t(seasons ? "compare.seasons.noRecord" : "compare.notLoaded");
    const subtitle = countValues(visM) > 0 ? describeClearestMonths(visM) : noDataSubtitle;
    const cells = [visM[monthIndex], getAverage(visM)].map(visibility.formatCell);
    return { site, marker, subtitle, cells };
  });

  return (
    <>
      <ComparisonGraph
        period="seasons"
        lines={lines}
        indexScale={indexScale}
        selection={{ index: monthIndex, label: title }}
        onSelect={setMonthIndex}
      >
        <MonthAxis scale={indexScale} selectedIndex={monthIndex} />
      </ComparisonGraph>
      <MonthPicker selectedIndex={monthIndex} onSelect={setMonthIndex} />
      <ComparisonTable
        title={title}
        columnTitles={[visibility.title, t("compare.seasons.year")]}
        rows={rows}
      />
      <Footnote>{t("compare.seasons.key")}</Footnote>
    </>
  );
}
