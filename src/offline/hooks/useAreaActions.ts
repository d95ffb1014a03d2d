import { useTranslation } from "react-i18next";
import { returnToChart } from "@/navigation/returnToChart";
import { useStores } from "@/services/storesContext";
import type { MenuAction } from "@/ui/ActionMenu";
import type { BoundingBox } from "@core/geography";

/** The menu actions that downloaded regions and viewed areas have in common. */
export function useAreaActions(name: string, bounds: BoundingBox, deleteArea: () => Promise<void>) {
  const { t } = useTranslation();
  const { chart, services } = useStores();

  const showAction: MenuAction = {
    title: t("offline.menu.showOnChart"),
    icon: "map",
    onPress() {
      chart.showBounds([...bounds]);
      returnToChart();
    },
  };

  const deleteAction: MenuAction = {
    title: t("common.actions.delete"),
    icon: "delete",
    color: "danger",
    async onPress() {
      const isConfirmed = await services.dialogs.requestConfirmation({
        title: t("offline.regions.deleteTitle", { name }),
        message: t("offline.regions.deleteMessage"),
        confirmLabel: t("common.actions.delete"),
        cancelLabel: t("common.actions.cancel"),
      });
      if (isConfirmed) await deleteArea();
    },
  };

  return { showAction, deleteAction };
}
