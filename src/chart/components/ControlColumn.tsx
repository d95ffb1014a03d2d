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

interface ControlColumnProps extends PropsWithChildren {
  /** The screen position of the edge that the column rests on when no sheet is higher. */
  restingY: number;
  sheetY: SharedValue<number>;
}

/** Rises with a sheet, and disappears when the sheet leaves it no room. */
export function ControlColumn({ restingY, sheetY, children }: ControlColumnProps) {
  const minSheetY = useSafeAreaInsets().top + MIN_VISIBLE_CHART_HEIGHT + COLUMN_HEIGHT;
  const hasRoom = useDerivedValue(() => sheetY.get() >= Math.min(minSheetY, restingY));
  // The column shrinks instead of fading: iOS does not draw glass under a translucent ancestor.
  const scale = useDerivedValue(() => withTiming<number>(hasRoom.get() ? 1 : 0));
  const positionStyle = useAnimatedStyle(() => ({
    display: scale.get() === 0 ? "none" : "flex",
    transform: [{ translateY: Math.min(sheetY.get() - restingY, 0) }, { scale: scale.get() }],
  }));

  return <Animated.View style={[styles.column, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md, paddingBottom: SPACING.md },
});
