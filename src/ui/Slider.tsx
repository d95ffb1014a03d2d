import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from "@react-native-community/slider";
import { Platform, StyleSheet } from "react-native";
import { clampToRange } from "@core/numbers";
import { AdjustableView } from "./AdjustableView";
import { MIN_TOUCH_SIZE, useTheme } from "./theme";

interface SliderProps extends Omit<NativeSliderProps, "ref"> {
  /** The accessibility label. */
  label: string;
  value: number;
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  /** The change for each swipe of a screen reader. */
  accessibilityStep: number;
  onValueChange(value: number): void;
}

/** The platform's slider in the theme's colours. It fills the free width of a row. */
export function Slider({ label, valueText, accessibilityStep, ...props }: SliderProps) {
  const { value, minimumValue, maximumValue, disabled, onValueChange } = props;
  const { colors } = useTheme();
  const activeColor = disabled ? colors.grabber : colors.accent;

  function adjustValue(direction: number): void {
    if (disabled) return;
    onValueChange(clampToRange(value + direction * accessibilityStep, minimumValue, maximumValue));
  }

  // On iOS the library's container view hides its UISlider from VoiceOver.
  return (
    <AdjustableView
      label={label}
      valueText={valueText}
      aria-disabled={disabled}
      onAdjust={adjustValue}
      style={styles.container}
    >
      <NativeSlider
        importantForAccessibility="no"
        minimumTrackTintColor={activeColor}
        maximumTrackTintColor={colors.grabber}
        thumbTintColor={Platform.OS === "ios" ? undefined : activeColor}
        tapToSeek
        style={styles.slider}
        {...props}
      />
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
