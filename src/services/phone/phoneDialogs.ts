import { t } from "i18next";
import { Alert } from "react-native";
import type { Dialogs } from "@/services/services";

export const phoneDialogs: Dialogs = {
  showNotice({ title, message }) {
    Alert.alert(title, message, [{ text: t("common.actions.ok") }]);
  },

  requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
        ],
        // Android dismisses an alert on Back, on a tap outside it, and when another one opens.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
