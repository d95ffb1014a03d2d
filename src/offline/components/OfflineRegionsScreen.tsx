import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSnapshot } from "valtio";
import { describeByteSize } from "@/i18n/quantities";
import { returnToChart } from "@/navigation/returnToChart";
import { useRegionPlan } from "@/offline/hooks/useRegionPlan";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import { ScrollScreen } from "@/ui/Screen";
import { ModalSheet } from "@/ui/Sheet";
import { Skeleton } from "@/ui/Skeleton";
import { StatusMessage } from "@/ui/StatusMessage";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";
import { DownloadForm } from "./DownloadForm";
import { RegionSection } from "./RegionSection";
import { StorageMeter } from "./StorageMeter";
import { ViewedAreaSection } from "./ViewedAreaSection";

function DownloadViewButton() {
  const { t } = useTranslation();
  const plan = useRegionPlan();
  const isNarrow = useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const label =
    plan && plan.refusal !== "noData"
      ? t("offline.download.titleWithSize", { size: describeByteSize(plan.estimatedBytes) })
      : t("offline.download.title");

  return (
    <>
      <Button
        icon={isNarrow ? undefined : "download"}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={t("offline.download.title")} onClose={closeSheet}>
          <DownloadForm plan={plan} onQueued={closeSheet} onZoomIn={returnToChart} />
        </ModalSheet>
      )}
    </>
  );
}

function StoredAreas() {
  const { t } = useTranslation();
  const { regions, tileCache } = useStores();
  const { totalBytes } = useSnapshot(tileCache.state);
  const regionCount = useSnapshot(regions.state).regions.length;

  if (totalBytes === 0 && regionCount === 0) {
    return (
      <StatusMessage
        icon="offline"
        title={t("offline.empty.title")}
        message={t("offline.empty.message")}
      />
    );
  }
  return (
    <>
      <RegionSection />
      <ViewedAreaSection />
    </>
  );
}

export function OfflineRegionsScreen() {
  const { t } = useTranslation();
  const { isLoaded } = useSnapshot(useStores().tileCache.state);
  return (
    <ScrollScreen title={t("offline.title")} footer={<DownloadViewButton />}>
      {isLoaded ? <StorageMeter /> : <Skeleton height={102} />}
      {isLoaded ? <StoredAreas /> : <Skeleton height={240} />}
    </ScrollScreen>
  );
}
