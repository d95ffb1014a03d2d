import { scaleLinear, type ScaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { isNotNil, windowed } from "es-toolkit";
import { convertCelsiusToFahrenheit, convertMetresToFeet, type UnitSystem } from "@/i18n/units";
import type { Series } from "./conditions/siteConditions";

export const VALUE_AXIS_WIDTH = 32;

/** Keeps the markers and axis labels at the edges of the plot from being clipped. */
const PLOT_INSET = 9;

const MIN_VALUE_SPAN = 2;

export type Scale = ScaleLinear<number, number>;

interface GraphPoint {
  index: number;
  x: number;
  y: number;
}

export function convertVisibilitySeries(seriesM: Series, units: UnitSystem): Series {
  if (units === "metric") return seriesM;
  return seriesM.map((valueM) => (valueM === null ? null : convertMetresToFeet(valueM)));
}

export function convertTemperatureSeries(seriesC: Series, units: UnitSystem): Series {
  if (units === "metric") return seriesC;
  return seriesC.map((valueC) => (valueC === null ? null : convertCelsiusToFahrenheit(valueC)));
}

export function createIndexScale(indexCount: number, graphWidth: number): Scale {
  return scaleLinear([0, indexCount - 1], [VALUE_AXIS_WIDTH + PLOT_INSET, graphWidth - PLOT_INSET]);
}

/** Returns a scale that contains `values`, and whole-number ticks that include both of its ends. */
export function createValueAxis(values: Series, graphHeight: number, intervalCount: number) {
  const observedValues = values.filter(isNotNil);
  const minimum = Math.floor(Math.min(...observedValues));
  const maximum = Math.max(...observedValues, minimum + MIN_VALUE_SPAN);
  const scale = scaleLinear([minimum, maximum], [graphHeight - PLOT_INSET, PLOT_INSET]);
  scale.nice(intervalCount);
  return { scale, ticks: scale.ticks(intervalCount).filter(Number.isInteger) };
}

export function listPoints(series: Series, indexScale: Scale, valueScale: Scale): GraphPoint[] {
  return series.flatMap((value, index) =>
    value === null ? [] : [{ index, x: indexScale(index), y: valueScale(value) }],
  );
}

const drawSegment = line<GraphPoint>(
  (point) => point.x,
  (point) => point.y,
);

/** `solidPath` joins consecutive indexes, and `gapPath` crosses the indexes without a value. */
export function createLinePaths(points: GraphPoint[]) {
  const segments = windowed(points, 2);
  const isGap = ([start, end]: GraphPoint[]) => end.index - start.index > 1;
  const joinSegments = (selectedSegments: GraphPoint[][]) =>
    selectedSegments.map((segment) => drawSegment(segment)).join("");
  return {
    solidPath: joinSegments(segments.filter((segment) => !isGap(segment))),
    gapPath: joinSegments(segments.filter(isGap)),
  };
}
