import { useWindowDimensions } from "react-native";
import { SPACING } from "@/ui/theme";

/** The screen's margin and the card's padding, on both sides. */
const HORIZONTAL_INSETS = 4 * SPACING.lg;

/** The inner width of a `Card` on a screen. Unlike `onLayout`, it is known in the first frame. */
export function useGraphWidth(): number {
  return useWindowDimensions().width - HORIZONTAL_INSETS;
}
