import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_REGION_NAME_LENGTH } from "@/offline/regions/offlineRegion";
import { Button } from "@/ui/Button";
import type { IconName } from "@/ui/iconSymbols";
import { TextField } from "@/ui/TextField";

interface RegionNameFormProps {
  /** Shown until the user edits the field. */
  defaultName: string;
  submitLabel: string;
  submitIcon?: IconName;
  onSubmit(name: string): void;
}

/** Must be inside a sheet, which it lifts above the keyboard. */
export function RegionNameForm(props: RegionNameFormProps) {
  const { defaultName, submitLabel, submitIcon, onSubmit } = props;
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? defaultName;
  const name = text.trim();
  return (
    <>
      <TextField
        InputComponent={BottomSheetTextInput}
        label={t("offline.name.label")}
        value={text}
        onChangeText={setEditedText}
        errorMessage={name === "" ? t("offline.name.required") : undefined}
        maxLength={MAX_REGION_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
      />
      <Button
        label={submitLabel}
        icon={submitIcon}
        disabled={name === ""}
        onPress={() => onSubmit(name)}
      />
    </>
  );
}
