import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSnapshot } from "valtio";
import { formatByteSize, describeByteSize } from "@/i18n/quantities";
import { useRegionDownloads } from "@/offline/hooks/useRegionDownloads";
import type { ListedRegion } from "@/offline/hooks/useRegions";
import { isRegionBusy } from "@/offline/regions/offlineRegion";
import { formatRegionStatus, isErrorStatus } from "@/offline/regions/regionStatus";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { AreaRow } from "./AreaRow";
import { DownloadProgressBar } from "./DownloadProgressBar";
import { RegionMenu } from "./RegionMenu";
import { RenameRegionSheet } from "./RenameRegionSheet";

function RegionAction({ region }: { region: ListedRegion }) {
  const { t } = useTranslation();
  const { regions } = useStores();
  const { updateRegions, retryRegion } = useRegionDownloads();
  const { id, name, status } = region;

  if (isRegionBusy(region)) {
    return (
      <IconButton
        icon="close"
        color="textSecondary"
        label={t("offline.regions.cancelNamed", { name })}
        onPress={() => regions.cancelRegion(id)}
        style={styles.cancelButton}
      />
    );
  }
  const actionName = status === "outdated" ? "update" : "retry";
  return (
    <Button
      variant="plain"
      label={t(`offline.regions.${actionName}`)}
      aria-label={t(`offline.regions.${actionName}Named`, { name })}
      onPress={() => (actionName === "update" ? updateRegions([id]) : retryRegion(id))}
    />
  );
}

export function RegionRow({ region }: { region: ListedRegion }) {
  const { t } = useTranslation();
  const progress = useSnapshot(useStores().regions.progress);
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | null>(null);
  const isDownloading = region.status === "downloading";
  const status = isDownloading
    ? t("offline.regions.progress", {
        saved: formatByteSize(progress.savedBytes).value,
        expected: describeByteSize(progress.expectedBytes),
      })
    : formatRegionStatus(region, region.status);
  // A sheet reports its dismissal after its animation, when the next one may already be open.
  const closeSheet = (sheet: typeof openSheet) =>
    setOpenSheet((currentSheet) => (currentSheet === sheet ? null : currentSheet));

  return (
    <>
      <AreaRow
        name={region.name}
        status={status}
        hasError={isErrorStatus(region.status)}
        bounds={region.bbox}
        thumbnailRevision={region.bytes}
        action={region.status !== "ready" && <RegionAction region={region} />}
        onPress={() => setOpenSheet("menu")}
      >
        {isDownloading && <DownloadProgressBar name={region.name} fraction={progress.fraction} />}
      </AreaRow>
      {openSheet === "menu" && (
        <RegionMenu
          region={region}
          onRename={() => setOpenSheet("rename")}
          onClose={() => closeSheet("menu")}
        />
      )}
      {openSheet === "rename" && (
        <RenameRegionSheet region={region} onClose={() => closeSheet("rename")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, and not its touch target, with the end of the row.
  cancelButton: { marginRight: -10 },
});
