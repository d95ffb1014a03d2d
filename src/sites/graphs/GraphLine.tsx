import { G, Path } from "react-native-svg";
import { createLinePaths, type GraphPoint } from "./graphGeometry";

interface GraphLineProps {
  points: GraphPoint[];
  color: string;
  strokeWidth: number;
}

/** A line that is dotted where it crosses indexes without a value. */
export function GraphLine({ points, color, strokeWidth }: GraphLineProps) {
  const { solidPath, gapPath } = createLinePaths(points);
  return (
    <G fill="none" stroke={color} strokeLinecap="round">
      <Path d={solidPath} strokeWidth={strokeWidth} />
      <Path d={gapPath} strokeWidth={strokeWidth * 0.8} strokeDasharray={[0.1, strokeWidth * 2]} />
    </G>
  );
}
