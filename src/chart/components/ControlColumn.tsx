import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTROL_SIZE, MIN_VISIBLE_CHART_HEIGHT } from "@/chart/chartLayout";
import { SPACING } from "@/ui/theme";

const COLUMN_HEIGHT = 4 * CONTROL_SIZE + 3 * SPACING.md;

interface ControlColumnProps extends PropsWithChildren {
  /** The y coordinate of the column's bottom edge when no sheet is higher. */
  anchorY: number;
  sheetY: SharedValue<number>;
}

/** Rises with a sheet, and disappears when the sheet leaves it no room. */
export function ControlColumn({ anchorY, sheetY, children }: ControlColumnProps) {
  const minSheetY = useSafeAreaInsets().top + MIN_VISIBLE_CHART_HEIGHT + COLUMN_HEIGHT;
  const fitsAboveSheet = useDerivedValue(() => sheetY.get() >= Math.min(minSheetY, anchorY));
  // The column shrinks instead of fading: iOS does not draw glass under a translucent ancestor.
  const scale = useDerivedValue(() => withTiming<number>(fitsAboveSheet.get() ? 1 : 0));
  const positionStyle = useAnimatedStyle(() => ({
    display: scale.get() === 0 ? "none" : "flex",
    transform: [{ translateY: Math.min(sheetY.get() - anchorY, 0) }, { scale: scale.get() }],
  }));

  return <Animated.View style={[styles.column, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md, paddingBottom: SPACING.md },
});
