import { symbol, symbolCircle, type SymbolType } from "d3-shape";
import { Path } from "react-native-svg";
import { useTheme } from "@/ui/theme";

/** Areas in square points. */
const MARKER_AREAS = { small: 24, large: 110 };

export interface MarkerStyle {
  color: string;
  shape?: SymbolType;
}

interface GraphMarkerProps extends MarkerStyle {
  x: number;
  y: number;
  size: keyof typeof MARKER_AREAS;
}

export function GraphMarker({ x, y, size, color, shape = symbolCircle }: GraphMarkerProps) {
  const { colors } = useTheme();
  return (
    <Path
      d={symbol(shape, MARKER_AREAS[size])() ?? ""}
      transform={`translate(${x} ${y})`}
      fill={color}
      stroke={size === "large" ? colors.surface : "none"}
      strokeWidth={1.5}
    />
  );
}
