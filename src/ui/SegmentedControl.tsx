import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from "./theme";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** For a control beside a label. In Yoga, growing segments would widen it to the whole row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isCompact } = props;
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexGrow: isCompact ? 0 : 1 }]}
          >
            <View
              style={[
                styles.thumb,
                isSelected && [styles.selectedThumb, { backgroundColor: colors.selectedSegment }],
              ]}
            >
              <Text
                variant="label"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.pill },
  segment: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  selectedThumb: { boxShadow: "0 1px 3px rgba(4, 20, 36, 0.18)" },
});
