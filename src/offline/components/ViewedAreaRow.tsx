import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatShortDate, getLocalDate } from "@/i18n/dates";
import { describeByteSize } from "@/i18n/quantities";
import { formatAreaName } from "@/offline/areaNames";
import { useAreaActions } from "@/offline/hooks/useAreaActions";
import type { ViewedArea } from "@/offline/viewedAreas";
import { useStores } from "@/services/storesContext";
import { useSites } from "@/sites/hooks/useSites";
import { ActionMenu } from "@/ui/ActionMenu";
import type { BoundingBox } from "@core/geography";
import { AreaRow } from "./AreaRow";

/** The Atlantic stands for the zoomed-out tiles, which may lie anywhere. */
const OVERVIEW_BOUNDS: BoundingBox = [-110, -60, 50, 65];

export function ViewedAreaRow({ area }: { area: ViewedArea }) {
  const { t } = useTranslation();
  const { tileCache } = useStores();
  const sites = useSites();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const bounds = area.bounds ?? OVERVIEW_BOUNDS;
  const name = area.bounds ? formatAreaName(area.bounds, sites) : t("offline.viewed.overview");
  const viewDate = getLocalDate(area.lastViewedAtMs);
  const status = t("offline.viewed.status", {
    date: viewDate === getLocalDate() ? t("common.dates.today") : formatShortDate(viewDate),
    size: describeByteSize(area.bytes),
  });
  const { showAction, deleteAction } = useAreaActions(name, bounds, () =>
    tileCache.deleteTiles(area.tiles),
  );

  return (
    <>
      <AreaRow name={name} status={status} bounds={bounds} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionMenu
          title={name}
          subtitle={status}
          actions={[showAction, deleteAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
