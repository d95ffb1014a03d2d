import { t } from "i18next";
import { proxy } from "valtio";
import type { Dialogs, DialogText } from "@/services/services";

export interface DialogButton {
  label: string;
  isDestructive?: boolean;
  onPress?(): void;
}

/** `BrowserDialogHost` shows the first dialog. React Native's `Alert` does nothing in a browser. */
export const dialogQueue = proxy<(DialogText & { buttons: DialogButton[] })[]>([]);

export const browserDialogs: Dialogs = {
  showNotice(notice) {
    dialogQueue.push({ ...notice, buttons: [{ label: t("common.actions.ok") }] });
  },
  requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
    return new Promise((resolve) => {
      const buttons = [
        { label: cancelLabel, onPress: () => resolve(false) },
        { label: confirmLabel, isDestructive: true, onPress: () => resolve(true) },
      ];
      dialogQueue.push({ title, message, buttons });
    });
  },
};
