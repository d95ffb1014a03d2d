import { useTranslation } from "react-i18next";
import { describeByteSize } from "@/i18n/quantities";
import {
  MAX_REGION_BYTES,
  type RegionPlan,
  type DownloadRefusal,
} from "@/offline/regions/regionStore";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import type { IconName } from "@/ui/iconSymbols";
import { ListGroup } from "@/ui/ListGroup";
import { StatusMessage } from "@/ui/StatusMessage";
import { getLongitudeSpan, normalizeBoundingBox, type BoundingBox } from "@core/geography";
import { CacheCapControl } from "./CacheCapControl";

const REFUSAL_ICONS: Record<DownloadRefusal, IconName> = {
  noData: "offline",
  tooLarge: "zoomIn",
  exceedsCap: "storage",
};

function getCentralHalf(box: BoundingBox): BoundingBox {
  const [west, south, , north] = box;
  const lonInset = getLongitudeSpan(box) / 4;
  const latInset = (north - south) / 4;
  return normalizeBoundingBox(
    west + lonInset,
    south + latInset,
    west + 3 * lonInset,
    north - latInset,
  );
}

interface DownloadRefusalMessageProps {
  plan: RegionPlan;
  refusal: DownloadRefusal;
  onZoomIn(): void;
}

export function DownloadRefusalMessage({ plan, refusal, onZoomIn }: DownloadRefusalMessageProps) {
  const { t } = useTranslation();
  const { chart } = useStores();

  function zoomChartIn(): void {
    chart.showBounds(getCentralHalf(plan.area.bbox));
    onZoomIn();
  }

  return (
    <>
      <StatusMessage
        icon={REFUSAL_ICONS[refusal]}
        title={t(`offline.download.refusal.${refusal}.title`)}
        message={t(`offline.download.refusal.${refusal}.message`, {
          size: describeByteSize(plan.estimatedBytes),
          limit: describeByteSize(MAX_REGION_BYTES),
        })}
      />
      {refusal === "tooLarge" && (
        <Button label={t("offline.download.zoomIn")} onPress={zoomChartIn} />
      )}
      {refusal === "exceedsCap" && (
        <ListGroup>
          <CacheCapControl />
        </ListGroup>
      )}
    </>
  );
}
