import * as Haptics from "expo-haptics";

/** The tick of a long press, a save and a scrubber step. */
export function playHapticTick(): void {
  // A device without a vibrator rejects, and the tick is optional.
  Haptics.selectionAsync().catch(() => undefined);
}
