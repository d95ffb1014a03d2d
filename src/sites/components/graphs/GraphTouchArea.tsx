import { Stack } from "expo-router";
import type { PropsWithChildren } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Scale } from "@/sites/graphGeometry";
import { AdjustableView } from "@/ui/AdjustableView";
import { playHapticTick } from "@/ui/haptics";
import { clampToRange } from "@core/numbers";

/** A drag belongs to the graph or to the page, whichever axis it first moves this far along. */
const DRAG_THRESHOLD = 8;

/** From iOS 26, a rightward drag anywhere on a screen would otherwise go back. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface GraphTouchAreaProps extends PropsWithChildren {
  label: string;
  /** Announced for the selected index. */
  valueText: string;
  indexScale: Scale;
  selectedIndex: number | null;
  onSelect(index: number): void;
}

/** Selects an index by a tap, a horizontal drag or a screen reader's adjust gesture. */
export function GraphTouchArea(props: GraphTouchAreaProps) {
  const { label, valueText, indexScale, selectedIndex, onSelect, children } = props;
  const [, lastIndex] = indexScale.domain();

  function selectIndex(index: number): void {
    const clampedIndex = clampToRange(index, 0, lastIndex);
    if (clampedIndex === selectedIndex) return;
    playHapticTick();
    onSelect(clampedIndex);
  }

  const selectAtTouch = ({ x }: { x: number }) => selectIndex(Math.round(indexScale.invert(x)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectAtTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectAtTouch);

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <AdjustableView
          label={label}
          valueText={valueText}
          onAdjust={(direction) => selectIndex((selectedIndex ?? lastIndex) + direction)}
        >
          {children}
        </AdjustableView>
      </GestureDetector>
    </>
  );
}
