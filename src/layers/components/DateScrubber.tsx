import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSnapshot } from "valtio";
import { useLayer } from "@/layers/hooks/useLayer";
import { useScrubGesture } from "@/layers/hooks/useScrubGesture";
import { findNearestAvailableDay, listScrubberDays, type ScrubberDay } from "@/layers/layerDates";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useStores } from "@/services/storesContext";
import { playHapticTick } from "@/ui/haptics";
import { MIN_TOUCH_SIZE } from "@/ui/theme";
import { ScrubberDayButton } from "./ScrubberDayButton";

export function DateScrubber({ width }: { width: number }) {
  const { activeLayers } = useStores();
  const { overlayId, overlayDate, defaultDate } = useSnapshot(activeLayers.state);
  const layer = useLayer(overlayId);
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const days = layer ? listScrubberDays(layer, defaultDate, isPremium) : [];
  const dayWidth = width / Math.floor(width / MIN_TOUCH_SIZE);

  function pickDay({ date }: ScrubberDay): void {
    playHapticTick();
    activeLayers.pickDate(date);
  }

  function handleScrub(dayIndex: number): void {
    const day = findNearestAvailableDay(days, dayIndex);
    if (day && day.date !== activeLayers.state.overlayDate) pickDay(day);
  }

  const { gesture, stripStyle } = useScrubGesture({
    dayCount: days.length,
    dayWidth,
    viewportWidth: width,
    selectedIndex: days.findIndex(({ date }) => date === overlayDate),
    onScrub: handleScrub,
  });

  function handleDayPress(day: ScrubberDay): void {
    if (day.availability === "locked") openPaywall(() => pickDay(day));
    else pickDay(day);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.strip, { width: days.length * dayWidth }, stripStyle]}>
          {days.map((day) => (
            <ScrubberDayButton
              key={day.date}
              day={day}
              width={dayWidth}
              isSelected={day.date === overlayDate}
              onPress={() => handleDayPress(day)}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  strip: { flexDirection: "row" },
});
