import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";
import type { ComparedSite } from "@/compare/hooks/useComparedSites";
import { GraphMarker } from "@/sites/components/graphs/GraphMarker";
import { ListGroup } from "@/ui/ListGroup";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

const MARKER_BOX_SIZE = 20;

/** Widths at a font scale of 1. The figures wrap below a name that has less room. */
const CELL_WIDTH = 52;
const MIN_NAME_WIDTH = 136;

/** Three cells must fit a 320 pt screen. */
const MAX_CELL_FONT_SCALE = 1.6;

interface TableRow extends Pick<ComparedSite, "site" | "marker"> {
  subtitle?: string;
  /** One figure per column. Null means no data. */
  cells: (string | null)[];
}

interface ComparisonTableProps {
  title: string;
  columnTitles: string[];
  rows: TableRow[];
}

/** The figures of each site. Its markers are also the legend of the graph. */
export function ComparisonTable({ title, columnTitles, rows }: ComparisonTableProps) {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CELL_FONT_SCALE);
  const nameStyle = [styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }];
  const cellProps = {
    isTabular: true,
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    style: { width: CELL_WIDTH * fontScale, textAlign: "right" },
  } as const;

  function renderRow({ site, marker, subtitle, cells }: TableRow) {
    const figures = cells.map(
      (cell, index) => `${columnTitles[index]} ${cell ?? t("sites.noData")}`,
    );
    const label = compact([site.name, subtitle, ...figures]).join("; ");
    return (
      <View key={site.id} accessible role="row" aria-label={label} style={styles.row}>
        <View style={nameStyle}>
          <Svg width={MARKER_BOX_SIZE} height={MARKER_BOX_SIZE}>
            <GraphMarker x={MARKER_BOX_SIZE / 2} y={MARKER_BOX_SIZE / 2} size="large" {...marker} />
          </Svg>
          <View style={styles.titles}>
            <Text>{site.name}</Text>
            {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
          </View>
        </View>
        <View style={styles.cells}>
          {cells.map((cell, index) => (
            <Text
              key={columnTitles[index]}
              variant={index === 0 ? "headline" : "body"}
              {...cellProps}
            >
              {cell ?? "–"}
            </Text>
          ))}
        </View>
      </View>
    );
  }

  return (
    <View role="table" aria-label={title}>
      <ListGroup>
        <View style={styles.row}>
          <Text role="heading" variant="caption">
            {title}
          </Text>
          <View aria-hidden style={styles.cells}>
            {columnTitles.map((columnTitle) => (
              <Text key={columnTitle} variant="caption" {...cellProps}>
                {columnTitle}
              </Text>
            ))}
          </View>
        </View>
        {rows.map(renderRow)}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: SPACING.md,
  },
  name: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  titles: { flex: 1 },
  cells: { flexDirection: "row", marginLeft: "auto" },
});
