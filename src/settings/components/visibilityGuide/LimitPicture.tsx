import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";
import type { settings } from "@/i18n/en/settings";
import { getVisibilityColor } from "@/layers/visibilityColor";
import { RADII } from "@/ui/theme";
import { Fish } from "./Fish";

export type LimitName = keyof typeof settings.visibility.limits;

const PICTURE_SIZE = 60;
const CELL_SIZE = PICTURE_SIZE / 3;
const SAND_COLOR = "#EADFC0";
const CELL_VISIBILITIES_M = [
  [12, 17, 22],
  [16, 23, 28],
  [21, 27, 33],
];

const OUTLINE = {
  fill: "none",
  stroke: "white",
  strokeWidth: 2,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

function CellGrid() {
  return CELL_VISIBILITIES_M.map((row, rowIndex) =>
    row.map((visibilityM, columnIndex) => (
      <Rect
        key={visibilityM}
        x={columnIndex * CELL_SIZE}
        y={rowIndex * CELL_SIZE}
        width={CELL_SIZE}
        height={CELL_SIZE}
        fill={getVisibilityColor(visibilityM)}
      />
    )),
  );
}

function Water({ visibilityM }: { visibilityM: number }) {
  return <Rect width={PICTURE_SIZE} height={PICTURE_SIZE} fill={getVisibilityColor(visibilityM)} />;
}

const PICTURES: Record<LimitName, ReactNode> = {
  surface: (
    <>
      <Water visibilityM={19} />
      <Path d="M0,27 q15,-6 30,0 t30,0 V60 H0 Z" fill={getVisibilityColor(31)} />
      <Path d="M0,44 q15,-6 30,0 t30,0 V60 H0 Z" fill={getVisibilityColor(39)} />
      <Fish x={33} y={14} scale={0.7} color="white" />
    </>
  ),
  cells: (
    <>
      <CellGrid />
      <Rect x={CELL_SIZE} y={CELL_SIZE} width={CELL_SIZE} height={CELL_SIZE} {...OUTLINE} />
    </>
  ),
  shore: (
    <>
      <CellGrid />
      <Path d="M0,0 H34 Q30,12 19,15 T9,32 T0,46 Z" fill={SAND_COLOR} />
      <Path d="M24,28 q3,-4 6,-1 t6,-1 M24,34 q3,-4 6,-1 t6,-1" {...OUTLINE} />
    </>
  ),
  cloud: (
    <>
      <CellGrid />
      <Path d="M19,41 a8,8 0 0 1 -1,-16 a11.5,11.5 0 0 1 22,1 a7.5,7.5 0 0 1 2,15 Z" fill="white" />
    </>
  ),
  shallows: (
    <>
      <Water visibilityM={16} />
      <Fish x={18} y={22} scale={0.6} color="white" />
      <Path
        d="M38,40 q-4,-5 -1,-9 t-1,-8 M44,38 q-3,-6 0,-12 t0,-12 M50,37 q-2,-4 1,-8 t1,-8"
        {...OUTLINE}
      />
      <Path d="M0,52 Q14,50 26,43 T60,36 V60 H0 Z" fill={SAND_COLOR} />
    </>
  ),
  tides: (
    <>
      <Water visibilityM={40} />
      <Path d="M30,9 a10,10 0 1 0 10,13 a9,9 0 0 1 -10,-13 Z" fill="white" />
      <Path d="M0,39 q7.5,-6 15,0 t15,0 t15,0 t15,0 V60 H0 Z" fill={getVisibilityColor(29)} />
      <Path d="M0,49 q7.5,6 15,0 t15,0 t15,0 t15,0 V60 H0 Z" fill={getVisibilityColor(21)} />
    </>
  ),
};

export function LimitPicture({ name }: { name: LimitName }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE}>
        {PICTURES[name]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.control, overflow: "hidden" } });
