import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRegionPlan } from "@/offline/hooks/useRegionPlan";
import { useRegions } from "@/offline/hooks/useRegions";
import { Button } from "@/ui/Button";
import { InlineNotice } from "@/ui/InlineNotice";
import { ListGroup } from "@/ui/ListGroup";
import { ModalSheet } from "@/ui/Sheet";
import { DownloadForm } from "./DownloadForm";
import { RegionRow } from "./RegionRow";

/** "Download this view" over the chart. It follows the download until the user closes it. */
export function DownloadSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const plan = useRegionPlan();
  const [regionId, setRegionId] = useState<string | null>(null);
  const region = useRegions().find(({ id }) => id === regionId);

  function openOfflineRegions(): void {
    onClose();
    router.push("/offline");
  }

  return (
    <ModalSheet title={t("offline.download.title")} onClose={onClose}>
      {region ? (
        <ListGroup>
          <RegionRow region={region} />
        </ListGroup>
      ) : (
        <DownloadForm plan={plan} onQueued={setRegionId} onZoomIn={onClose} />
      )}
      {region?.state === "downloading" && (
        <InlineNotice icon="info">{t("offline.download.runningNotice")}</InlineNotice>
      )}
      {region?.state === "complete" && (
        <InlineNotice icon="checked">{t("offline.download.readyNotice")}</InlineNotice>
      )}
      <Button variant="plain" label={t("offline.download.manage")} onPress={openOfflineRegions} />
    </ModalSheet>
  );
}
