import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { returnToChart } from "@/navigation/returnToChart";
import { useStores } from "@/services/storesContext";
import type { Site } from "@/sites/siteSchema";

export function useSiteActions(site: Site) {
  const { t } = useTranslation();
  const { sites, chart, services } = useStores();

  function openEditor(): void {
    router.navigate(`/sites/${site.id}/edit`);
  }

  function centerOnChart(): void {
    chart.showPosition({ lat: site.lat, lon: site.lon });
    returnToChart();
  }

  /** Asks for confirmation, then calls `onConfirmed` and deletes the site. */
  async function requestDeletion(onConfirmed?: () => void): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t("sites.deletion.title", { name: site.name }),
      message: t("sites.deletion.message"),
      confirmLabel: t("common.actions.delete"),
      cancelLabel: t("common.actions.cancel"),
    });
    if (!isConfirmed) return;

    onConfirmed?.();
    await sites.deleteSite(site.id).catch(() => {
      const title = t("sites.deletion.failedTitle");
      services.dialogs.showNotice({ title, message: t("sites.writeFailed") });
    });
  }

  return { openEditor, centerOnChart, requestDeletion };
}
