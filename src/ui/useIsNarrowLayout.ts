import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and at a font scale that leaves as little room for text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
