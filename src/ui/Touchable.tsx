import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role that shows its pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
      {...props}
    />
  );
}
