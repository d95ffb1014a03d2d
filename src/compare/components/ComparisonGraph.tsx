import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { ComparedSite } from "@/compare/hooks/useComparedSites";
import { formatVisibility } from "@/i18n/quantities";
import { useUnits } from "@/settings/hooks/useUnits";
import { GraphTouchArea } from "@/sites/components/graphs/GraphTouchArea";
import { LineGraph } from "@/sites/components/graphs/LineGraph";
import type { Series } from "@/sites/conditions/siteConditions";
import { convertVisibilitySeries, type Scale } from "@/sites/graphGeometry";
import { describeVisibility } from "@/sites/siteText";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

/** Fractions of the window's height, so that the table below stays in view on a small phone. */
const HEIGHT_FRACTIONS = { trend: 0.29, seasons: 0.2 };

export type Period = keyof typeof HEIGHT_FRACTIONS;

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
  const height = Math.round(useWindowDimensions().height * HEIGHT_FRACTIONS[period]);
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
          height={height}
          startsAtZero
          selectedIndex={selectedIndex}
        />
        {children}
      </GraphTouchArea>
    </Card>
  );
}
