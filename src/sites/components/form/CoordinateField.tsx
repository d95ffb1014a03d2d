import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { coordinateErrorSchema, type Axis } from "@/sites/form/coordinateParser";
import { splitPosition } from "@/sites/form/positionSplitter";
import type { SiteFormValues } from "@/sites/form/siteFormSchema";
import { TextField } from "@/ui/TextField";

/** The numeric keypads lack letters, and on iOS the minus. These two open with digits and have both. */
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "visible-password";

const USER_EDIT = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

interface CoordinateFieldProps {
  axis: Axis;
  onSubmitEditing(): void;
}

export function CoordinateField({ axis, onSubmitEditing }: CoordinateFieldProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<SiteFormValues>();
  const { field, fieldState } = useController({ control, name: axis });
  const { ref, value, onChange, onBlur } = field;

  /** Fills both fields when `text` is a whole position. */
  function distributePosition(text: string): void {
    const position = splitPosition(text);
    if (!position) return;
    setValue("lat", position.lat, USER_EDIT);
    setValue("lon", position.lon, USER_EDIT);
  }

  function handleChange(text: string): void {
    // A typed position is split on blur. Split earlier, its last digits would go to the wrong field.
    const isPaste = text.length > getValues(axis).length + 1;
    onChange(text);
    if (isPaste) distributePosition(text);
  }

  function handleBlur(): void {
    distributePosition(getValues(axis));
    onBlur();
  }

  // A leading "-" or "N" is not an error while the user is still typing.
  const isErrorVisible = fieldState.isTouched || !/^[-+NSEW] ?$/i.test(value);
  const errorCode = coordinateErrorSchema.safeParse(fieldState.error?.message).data;
  const errorMessage = errorCode && t(`sites.form.coordinateErrors.${axis}.${errorCode}`);
  return (
    <TextField
      ref={ref}
      label={t(`sites.form.labels.${axis}`)}
      placeholder={t(`sites.form.placeholders.${axis}`)}
      errorMessage={isErrorVisible ? errorMessage : undefined}
      value={value}
      onChangeText={handleChange}
      onBlur={handleBlur}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
