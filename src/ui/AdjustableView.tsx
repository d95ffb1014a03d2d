import { View, type ViewProps } from "react-native";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface AdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  onAdjust(direction: 1 | -1): void;
}

/** One accessibility element, whose value a screen reader changes with a swipe up or down. */
export function AdjustableView({ label, valueText, onAdjust, ...props }: AdjustableViewProps) {
  return (
    <View
      accessible
      // role="slider" does not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      {...props}
    />
  );
}
