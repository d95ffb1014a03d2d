import { useTranslation } from "react-i18next";
import { describeByteSize } from "@/i18n/quantities";
import { MAX_REGION_BYTES, type DownloadRefusal } from "@/offline/regions/regionStore";
import { useStores } from "@/services/storesContext";

/** Queues updates and retries, and tells the user when one is refused. */
export function useRegionDownloads() {
  const { t } = useTranslation();
  const { regions, services } = useStores();

  function showRefusal(refusal: DownloadRefusal): void {
    services.dialogs.showNotice({
      title: t(`offline.download.refusal.${refusal}.title`),
      message: t(`offline.regions.refusalMessages.${refusal}`, {
        limit: describeByteSize(MAX_REGION_BYTES),
      }),
    });
  }

  function updateRegions(regionIds: string[]): void {
    const refusal = regionIds.map(regions.updateRegion).find(Boolean);
    if (refusal) showRefusal(refusal);
  }

  function retryRegion(regionId: string): void {
    const refusal = regions.retryRegion(regionId);
    if (refusal) showRefusal(refusal);
  }

  return { updateRegions, retryRegion };
}
