import type { PropsWithChildren } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useMaxSheetHeight } from "@/chart/hooks/useMaxSheetHeight";
import { Sheet } from "@/ui/Sheet";

/** The lower detent shows the title and the first card. The sheet adds its content height above it. */
const SNAP_POINTS = [230];
const CONTENT_DETENT_INDEX = 1;

export interface ChartSheetProps {
  /** Receives the distance from the top of the screen to the top of the sheet. */
  animatedPosition: SharedValue<number>;
  onClose(): void;
}

/** A sheet with two detents that always leaves a strip of the chart visible. */
export function ChartSheet(props: PropsWithChildren<ChartSheetProps>) {
  return (
    <Sheet
      snapPoints={SNAP_POINTS}
      index={CONTENT_DETENT_INDEX}
      maxDynamicContentSize={useMaxSheetHeight()}
      {...props}
    />
  );
}
