import NativeSlider, { type SliderProps } from "@react-native-community/slider";
import { Platform } from "react-native";
import { MIN_TOUCH_SIZE, useTheme } from "./theme";

/** The platform's slider in the theme's colours. It fills the free width of a row. */
export function Slider(props: Omit<SliderProps, "ref"> & { accessibilityLabel: string }) {
  const { colors } = useTheme();
  const activeColor = props.disabled ? colors.grabber : colors.accent;
  return (
    <NativeSlider
      minimumTrackTintColor={activeColor}
      maximumTrackTintColor={colors.grabber}
      thumbTintColor={Platform.OS === "ios" ? undefined : activeColor}
      tapToSeek
      style={{ flex: 1, height: MIN_TOUCH_SIZE }}
      {...props}
    />
  );
}
