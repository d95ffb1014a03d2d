import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** A shorter movement is a tap on a day. */
const ACTIVATION_DISTANCE = 8;

interface ScrubOptions {
  dayCount: number;
  dayWidth: number;
  viewportWidth: number;
  selectedIndex: number;
  /** `dayIndex` can lie beyond either end of the strip. */
  onScrub(dayIndex: number): void;
}

/**
 * Slides a strip of days under the finger and reports one step per `dayWidth`. At rest the strip
 * centres the selected day as far as its ends allow.
 */
export function useScrubGesture({
  dayCount,
  dayWidth,
  viewportWidth,
  selectedIndex,
  onScrub,
}: ScrubOptions) {
  const drag = useSharedValue<{
    startIndex: number;
    dayIndex: number;
    translationX: number;
  } | null>(null);

  const gesture = Gesture.Pan()
    .withTestId("date-scrubber")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const { startIndex, dayIndex: previousIndex } = drag.get() ?? {
        startIndex: selectedIndex,
        dayIndex: selectedIndex,
      };
      const dayIndex = startIndex - Math.round(translationX / dayWidth);
      drag.set({ startIndex, dayIndex, translationX });
      if (dayIndex !== previousIndex) scheduleOnRN(onScrub, dayIndex);
    })
    .onEnd(() => drag.set(null));

  const stripStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    const minOffset = viewportWidth - dayCount * dayWidth;
    const clampOffset = (offset: number) => Math.min(Math.max(offset, minOffset), 0);
    const centeredIndex = activeDrag?.startIndex ?? selectedIndex;
    const restOffset = clampOffset(viewportWidth / 2 - (centeredIndex + 0.5) * dayWidth);
    const translateX = activeDrag
      ? clampOffset(restOffset + activeDrag.translationX)
      : withTiming(restOffset);
    return { transform: [{ translateX }] };
  });

  return { gesture, stripStyle };
}
