import { useTranslation } from "react-i18next";
import { useStores } from "@/services/storesContext";

/** Queues updates and retries, and tells the user when one does not fit within the cap. */
export function useRegionDownloads() {
  const { t } = useTranslation();
  const { regions, services } = useStores();

  function showCapNotice(): void {
    services.dialogs.showNotice({
      title: t("offline.download.refusal.exceedsCap.title"),
      message: t("offline.regions.exceedsCapMessage"),
    });
  }

  function updateRegions(regionIds: string[]): void {
    const queueResults = regionIds.map(regions.updateRegion);
    if (queueResults.includes(false)) showCapNotice();
  }

  function retryRegion(regionId: string): void {
    if (!regions.retryRegion(regionId)) showCapNotice();
  }

  return { updateRegions, retryRegion };
}
