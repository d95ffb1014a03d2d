import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { MIN_TOUCH_SIZE, RADII, useTheme, type ColorRole } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorRole;
  fill?: ColorRole;
}

export function IconButton({ icon, label, color, fill, style, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
