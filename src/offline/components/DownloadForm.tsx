import { useTranslation } from "react-i18next";
import { useIsOffline } from "@/api/useIsOffline";
import { suggestRegionName } from "@/offline/areaNames";
import type { RegionPlan } from "@/offline/regions/regionStore";
import { useStores } from "@/services/storesContext";
import { useSites } from "@/sites/hooks/useSites";
import { playHapticTick } from "@/ui/haptics";
import { InlineNotice } from "@/ui/InlineNotice";
import { Skeleton } from "@/ui/Skeleton";
import { DownloadEstimate } from "./DownloadEstimate";
import { DownloadRefusalMessage } from "./DownloadRefusalMessage";
import { RegionNameForm } from "./RegionNameForm";

interface DownloadFormProps {
  plan: RegionPlan | null;
  onQueued(regionId: string): void;
  /** Called after the user has accepted the prompt to zoom in. */
  onZoomIn(): void;
}

/** The estimate and the button that starts a download, or the reason why it is refused. */
export function DownloadForm({ plan, onQueued, onZoomIn }: DownloadFormProps) {
  const { t } = useTranslation();
  const { regions } = useStores();
  const isOffline = useIsOffline();
  const sites = useSites();

  if (!plan) return <Skeleton height={240} />;
  if (plan.refusal) {
    return <DownloadRefusalMessage plan={plan} refusal={plan.refusal} onZoomIn={onZoomIn} />;
  }
  return (
    <>
      <DownloadEstimate plan={plan} />
      {isOffline && (
        <InlineNotice icon="offline" color="warning">
          {t("offline.download.offlineNotice")}
        </InlineNotice>
      )}
      <RegionNameForm
        defaultName={suggestRegionName(plan.area.bbox, sites)}
        submitLabel={isOffline ? t("offline.download.startLater") : t("offline.download.start")}
        submitIcon="download"
        onSubmit={(name) => {
          playHapticTick();
          onQueued(regions.addRegion(plan, name));
        }}
      />
    </>
  );
}
