import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSiteForm } from "@/sites/hooks/useSiteForm";
import type { Site } from "@/sites/siteSchema";
import { Button } from "@/ui/Button";
import { Screen, SCREEN_SCROLL_PROPS } from "@/ui/Screen";
import { SPACING, useTheme } from "@/ui/theme";
import type { Position } from "@core/geography";
import { CoordinateField } from "./CoordinateField";
import { PositionHint } from "./PositionHint";
import { SiteTextField } from "./SiteTextField";

/** Room between the caret and the keyboard for the field's error and the Save button. */
const KEYBOARD_CLEARANCE = 140;

interface SiteFormProps {
  title: string;
  site?: Site;
  initialPosition?: Position;
}

export function SiteForm({ title, site, initialPosition }: SiteFormProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { form, saveSite, isSaving } = useSiteForm(site, initialPosition);

  return (
    <Screen title={title} hasLargeTitle={false}>
      <KeyboardAwareScrollView {...SCREEN_SCROLL_PROPS} bottomOffset={KEYBOARD_CLEARANCE}>
        <FormProvider {...form}>
          <SiteTextField
            name="name"
            autoFocus={!site}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(initialPosition ? "notes" : "lat")}
          />
          <CoordinateField axis="lat" onSubmitEditing={() => form.setFocus("lon")} />
          <CoordinateField axis="lon" onSubmitEditing={() => form.setFocus("notes")} />
          <PositionHint />
          <SiteTextField name="notes" multiline style={styles.notes} />
        </FormProvider>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.footer, { marginBottom: insets.bottom, backgroundColor: colors.background }]}
      >
        <Button
          label={t("common.actions.save")}
          disabled={!form.formState.isValid}
          isBusy={isSaving}
          onPress={() => saveSite()}
        />
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 104, textAlignVertical: "top" },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
