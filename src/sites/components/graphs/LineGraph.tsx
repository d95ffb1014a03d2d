import { View } from "react-native";
import Svg, { G, Line, Path } from "react-native-svg";
import { formatNumber } from "@/i18n/quantities";
import type { Series } from "@/sites/conditions/siteConditions";
import {
  createLinePaths,
  createValueAxis,
  listPoints,
  VALUE_AXIS_WIDTH,
  type Scale,
} from "@/sites/graphGeometry";
import { useGraphWidth } from "@/sites/hooks/useGraphWidth";
import { TEXT_STYLES, useTheme } from "@/ui/theme";
import { AxisLabel } from "./AxisLabel";
import { GraphMarker, type MarkerStyle } from "./GraphMarker";

const TICK_SPACING = 56;
const MIN_INTERVAL_COUNT = 2;
const LINE_WIDTH = 2;
const DOT_PATTERN = [0.1, 4.5];

interface GraphSeries extends MarkerStyle {
  /** In the user's units. */
  values: Series;
}

interface LineGraphProps {
  series: GraphSeries[];
  indexScale: Scale;
  height: number;
  startsAtZero?: boolean;
  selectedIndex: number | null;
}

export function LineGraph(props: LineGraphProps) {
  const { series, indexScale, height, startsAtZero = false, selectedIndex } = props;
  const { colors } = useTheme();
  const width = useGraphWidth();
  const axisValues = [startsAtZero ? 0 : null, ...series.flatMap(({ values }) => values)];
  const intervalCount = Math.max(Math.round(height / TICK_SPACING), MIN_INTERVAL_COUNT);
  const { scale, ticks } = createValueAxis(axisValues, height, intervalCount);
  const cursorX = selectedIndex === null ? null : indexScale(selectedIndex);

  function renderSeries({ values, ...markerStyle }: GraphSeries) {
    const points = listPoints(values, indexScale, scale);
    if (points.length === 0) return null;

    const { solidPath, gapPath } = createLinePaths(points);
    const emphasizedIndex = selectedIndex ?? points[points.length - 1].index;
    return (
      <G key={markerStyle.color} testID="graph-line">
        <G fill="none" stroke={markerStyle.color} strokeWidth={LINE_WIDTH} strokeLinecap="round">
          <Path d={solidPath} />
          <Path d={gapPath} strokeDasharray={DOT_PATTERN} />
        </G>
        {points.map(({ index, x, y }) => {
          const size = index === emphasizedIndex ? "large" : "small";
          return <GraphMarker key={index} x={x} y={y} size={size} {...markerStyle} />;
        })}
      </G>
    );
  }

  return (
    <View>
      <Svg width={width} height={height}>
        {ticks.map(scale).map((y) => (
          <Line key={y} x1={VALUE_AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.divider} />
        ))}
        {cursorX !== null && (
          <Line x1={cursorX} x2={cursorX} y1={0} y2={height} stroke={colors.textSecondary} />
        )}
        {series.map(renderSeries)}
      </Svg>
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          style={{ position: "absolute", top: scale(tick) - TEXT_STYLES.caption.lineHeight / 2 }}
        >
          {formatNumber(tick, 0)}
        </AxisLabel>
      ))}
    </View>
  );
}
