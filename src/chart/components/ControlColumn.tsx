import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/ui/theme";
import { CONTROL_SIZE, MIN_VISIBLE_CHART_HEIGHT } from "../chartLayout";

const COLUMN_HEIGHT = 4 * CONTROL_SIZE + 3 * SPACING.md;
const OFF_SCREEN_DISTANCE = 2 * CONTROL_SIZE;

interface ControlColumnProps extends PropsWithChildren {
  side: "left" | "right";
  /** The screen position of the edge that the column rests on when no sheet is higher. */
  restingY: number;
  sheetY: SharedValue<number>;
}

/** Rises with a sheet, and slides off the side of the screen when the sheet leaves it no room. */
export function ControlColumn({ side, restingY, sheetY, children }: ControlColumnProps) {
  const minSheetY = useSafeAreaInsets().top + MIN_VISIBLE_CHART_HEIGHT + COLUMN_HEIGHT;
  const offScreenX = side === "left" ? -OFF_SCREEN_DISTANCE : OFF_SCREEN_DISTANCE;
  const hasRoom = useDerivedValue(() => sheetY.get() >= minSheetY);
  const translateX = useDerivedValue(() => withTiming(hasRoom.get() ? 0 : offScreenX));
  // A fade is no alternative: iOS does not draw glass under a translucent ancestor.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: Math.min(sheetY.get() - restingY, 0) },
    ],
  }));

  return <Animated.View style={[styles.column, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md, paddingBottom: SPACING.md },
});
