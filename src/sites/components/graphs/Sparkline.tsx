import { scaleLinear } from "d3-scale";
import { isNotNil } from "es-toolkit";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { Series } from "@/sites/conditions/siteConditions";
import { createLinePaths, listPoints } from "@/sites/graphGeometry";
import { useTheme } from "@/ui/theme";

const WIDTH = 60;
const HEIGHT = 28;
const DOT_RADIUS = 2.5;

/** Keeps a steady site from looking as changeable as one that has cleared by 20 m. */
const MIN_SPAN_M = 8;

/** Dots are illegible at this size, so cloudy days are drawn faint. */
const GAP_OPACITY = 0.45;

export function Sparkline({ visM }: { visM: Series }) {
  const { colors } = useTheme();
  const valuesM = visM.filter(isNotNil);
  if (valuesM.length === 0) return null;

  const lowestM = Math.min(...valuesM);
  const highestM = Math.max(...valuesM);
  const paddingM = Math.max(MIN_SPAN_M - (highestM - lowestM), 0) / 2;
  const points = listPoints(
    visM,
    scaleLinear([0, visM.length - 1], [DOT_RADIUS, WIDTH - DOT_RADIUS]),
    scaleLinear([lowestM - paddingM, highestM + paddingM], [HEIGHT - DOT_RADIUS, DOT_RADIUS]),
  );
  const { solidPath, gapPath } = createLinePaths(points);
  const lastPoint = points[points.length - 1];
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <G fill="none" stroke={colors.accent} strokeWidth={1.75} strokeLinecap="round">
        <Path d={gapPath} strokeOpacity={GAP_OPACITY} />
        <Path d={solidPath} />
      </G>
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors.accent} />
    </Svg>
  );
}
