import { Path } from "react-native-svg";

/** 32 units long, centred on the origin and facing right. */
const FISH_PATH =
  "M16,0 Q12,-6 5,-7 Q1,-11 -4,-10 L-2,-6 Q-6,-4 -9,-1.5 L-16,-7 Q-13,0 -16,7 L-9,1.5 Q-5,5 0,6.5 L-1,9.5 Q3,9 5,7 Q12,6 16,0 Z";

interface FishProps {
  x: number;
  y: number;
  scale: number;
  color: string;
}

export function Fish({ x, y, scale, color }: FishProps) {
  return <Path d={FISH_PATH} fill={color} transform={`translate(${x} ${y}) scale(${scale})`} />;
}
