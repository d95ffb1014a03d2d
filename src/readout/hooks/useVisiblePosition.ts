import { useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useMaxSheetHeight } from "@/chart/hooks/useMaxSheetHeight";
import { useStores } from "@/services/storesContext";
import type { Position } from "@core/geography";

/** What a sheet adds to its content and the bottom inset: the grabber and the padding. */
const SHEET_FRAME_HEIGHT = 36;

/** Room for the offline badge, which stays on screen with the sheet. */
const BADGE_HEIGHT = 44;

/** Keeps `position` in the strip of chart above the sheet. `isCentered` pans even if it is in view. */
export function useVisiblePosition(position: Position, isCentered: boolean) {
  const { chart } = useStores();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const maxSheetHeight = useMaxSheetHeight();
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);

  useEffect(() => {
    if (sheetHeight === null) return;
    const stripTop = insets.top + BADGE_HEIGHT;
    // The page centres only a position outside the insets. Insets that meet leave every one outside.
    const margin = isCentered ? (screenHeight - sheetHeight - stripTop) / 2 : 0;
    chart.moveCamera({
      kind: "reveal",
      position,
      topInsetPx: stripTop + margin,
      bottomInsetPx: sheetHeight + margin,
    });
  }, [chart, position, isCentered, insets.top, screenHeight, sheetHeight]);

  function handleContentLayout({ nativeEvent }: LayoutChangeEvent): void {
    setSheetHeight(
      Math.min(nativeEvent.layout.height + insets.bottom + SHEET_FRAME_HEIGHT, maxSheetHeight),
    );
  }

  return { handleContentLayout };
}
