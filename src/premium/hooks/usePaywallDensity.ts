import { useWindowDimensions } from "react-native";

/** Window heights at a font scale of 1. */
const MIN_REGULAR_HEIGHT = 740;
const MIN_COMPACT_HEIGHT = 560;

/** The two columns of the compact layout cannot hold larger text. */
const MAX_COMPACT_FONT_SCALE = 1.15;

/** "compact" shortens the copy so that it fits above the offer. "scrolling" scrolls both together. */
export function usePaywallDensity(): "regular" | "compact" | "scrolling" {
  const { height, fontScale } = useWindowDimensions();
  if (height >= MIN_REGULAR_HEIGHT * fontScale) return "regular";
  const canFit = height >= MIN_COMPACT_HEIGHT * fontScale && fontScale <= MAX_COMPACT_FONT_SCALE;
  return canFit ? "compact" : "scrolling";
}
