import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { useStores } from "@/services/storesContext";

/** Asks before the back button, the back gesture or a link closes a screen with unsaved text. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useStores().services;
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("sites.form.discardTitle"),
      message: t("sites.form.discardMessage"),
      confirmLabel: t("sites.form.discard"),
      cancelLabel: t("sites.form.keepEditing"),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
