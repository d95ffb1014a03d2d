import { StyleSheet, View } from "react-native";
import { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";
import { getVisibilityColor } from "@/layers/visibilityColor";
import { useTheme } from "@/ui/theme";
import { Fish } from "./Fish";

const WIDTH = 360;
const HEIGHT = 200;
const WATER_PATH = "M0,62 q30,-9 60,0 t60,0 t60,0 t60,0 t60,0 t60,0 V200 H0 Z";
const RAY_PATHS = [
  "M40,58 L-24,200 h44 L54,60 Z",
  "M62,63 L44,200 h50 L78,66 Z",
  "M86,67 L122,200 h34 L96,66 Z",
];
const SHADOW_COLOR = "#0A1C5C";

/** One Secchi disc, shown at four depths as it sinks out of sight. */
const DISCS = [
  { x: 160, y: 86, opacity: 1 },
  { x: 212, y: 114, opacity: 0.7 },
  { x: 264, y: 143, opacity: 0.38 },
  { x: 316, y: 172, opacity: 0.14 },
];

function SecchiDisc({ x, y, opacity }: (typeof DISCS)[number]) {
  return (
    <G opacity={opacity}>
      <G transform={`translate(${x} ${y}) scale(1 0.42) rotate(25)`}>
        <Circle r={22} fill="white" />
        <Path d="M0,0 H20 A20,20 0 0 1 0,20 Z M0,0 H-20 A20,20 0 0 1 0,-20 Z" fill={SHADOW_COLOR} />
      </G>
      <Line x1={x} x2={x} y1={60} y2={y} stroke="white" strokeWidth={1.25} />
    </G>
  );
}

function Satellite() {
  const { colors } = useTheme();
  return (
    <G transform="translate(68 22) rotate(-12)">
      <Rect x={-31} y={-6} width={21} height={12} rx={2} fill={colors.accent} />
      <Rect x={10} y={-6} width={21} height={12} rx={2} fill={colors.accent} />
      <Path d="M-24,-6 v12 M-17,-6 v12 M17,-6 v12 M24,-6 v12" stroke={colors.accentFill} />
      <Path d="M-10,0 h20" stroke={colors.textPrimary} strokeWidth={2} />
      <Rect x={-6} y={-9} width={12} height={18} rx={3.5} fill={colors.textPrimary} />
    </G>
  );
}

export function WaterColumnPicture() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentFill }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="waterColumn" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={getVisibilityColor(18)} />
            <Stop offset="0.5" stopColor={getVisibilityColor(29)} />
            <Stop offset="1" stopColor={getVisibilityColor(40)} />
          </LinearGradient>
          <LinearGradient id="lightRay" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="white" stopOpacity={0.45} />
            <Stop offset="1" stopColor="white" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d="M69,30 L34,68 H98 Z" fill={colors.accent} opacity={0.16} />
        <Satellite />
        <Path d={WATER_PATH} fill="url(#waterColumn)" />
        {RAY_PATHS.map((path) => (
          <Path key={path} d={path} fill="url(#lightRay)" />
        ))}
        <G opacity={0.5}>
          <Fish x={92} y={142} scale={0.8} color={SHADOW_COLOR} />
          <Fish x={62} y={128} scale={0.55} color={SHADOW_COLOR} />
          <Fish x={56} y={155} scale={0.62} color={SHADOW_COLOR} />
        </G>
        {DISCS.map((disc) => (
          <SecchiDisc key={disc.x} {...disc} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: "100%", aspectRatio: WIDTH / HEIGHT } });
