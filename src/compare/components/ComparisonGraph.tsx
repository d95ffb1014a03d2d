import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { formatVisibility } from "@/i18n/quantities";
import { useUnits } from "@/settings/useUnits";
import type { Series } from "@/sites/conditions/siteConditions";
import { convertVisibilitySeries, type Scale } from "@/sites/graphs/graphGeometry";
import { GraphTouchArea } from "@/sites/graphs/GraphTouchArea";
import { LineGraph } from "@/sites/graphs/LineGraph";
import { describeVisibility } from "@/sites/siteText";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import type { ComparedSite } from "../hooks/useComparedSites";

const GRAPH_HEIGHTS = { trend: 248, seasons: 168 };

export type Period = keyof typeof GRAPH_HEIGHTS;

interface ComparisonGraphProps extends PropsWithChildren {
  period: Period;
  lines: (ComparedSite & { visM: Series })[];
  indexScale: Scale;
  /** Null while no day is selected. */
  selection: { index: number; label: string } | null;
  onSelect(index: number): void;
}

/** One visibility line per site. `children` is the horizontal axis. */
export function ComparisonGraph(props: ComparisonGraphProps) {
  const { period, lines, indexScale, selection, onSelect, children } = props;
  const { t } = useTranslation();
  const units = useUnits();
  const selectedIndex = selection?.index ?? null;
  const describeSites = (index: number) =>
    lines.map(({ site, visM }) => `${site.name} ${describeVisibility(visM[index], units)}`);

  return (
    <Card style={{ gap: SPACING.xs }}>
      <Text variant="caption">
        {t(`compare.${period}.caption`, { unit: formatVisibility(0, units).unit })}
      </Text>
      <GraphTouchArea
        label={t(`compare.${period}.graphLabel`)}
        valueText={selection ? [selection.label, ...describeSites(selection.index)].join(", ") : ""}
        indexScale={indexScale}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
      >
        <LineGraph
          series={lines.map(({ marker, visM }) => ({
            ...marker,
            values: convertVisibilitySeries(visM, units),
          }))}
          indexScale={indexScale}
          height={GRAPH_HEIGHTS[period]}
          startsAtZero
          selectedIndex={selectedIndex}
        />
        {children}
      </GraphTouchArea>
    </Card>
  );
}
