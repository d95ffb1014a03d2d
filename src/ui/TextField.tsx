import { useState, type ComponentType, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { InlineNotice } from "./InlineNotice";
import { Text } from "./Text";
import { MAX_FONT_SCALE, RADII, SPACING, TEXT_STYLES, useTheme } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
  /** A field inside a sheet passes `BottomSheetTextInput`. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  errorMessage,
  InputComponent = TextInput,
  style,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.divider;
  const borderColor = errorMessage === undefined ? focusColor : colors.danger;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <InputComponent
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.textPrimary, backgroundColor: colors.surface, borderColor },
          style,
        ]}
        {...props}
      />
      {errorMessage !== undefined && (
        <InlineNotice icon="warning" color="danger">
          {errorMessage}
        </InlineNotice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
