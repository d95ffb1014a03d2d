import { StyleSheet } from "react-native";
import { CONTROL_SIZE } from "@/chart/chartLayout";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

/** One button of a glass control group. `label` is its accessibility label. */
export function ControlButton({ label, ...props }: TouchableProps & { label: string }) {
  return <Touchable aria-label={label} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
