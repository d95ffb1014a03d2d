import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useAreaActions } from "@/offline/hooks/useAreaActions";
import { useRegionDownloads } from "@/offline/hooks/useRegionDownloads";
import type { ListedRegion } from "@/offline/hooks/useRegions";
import { isRegionBusy } from "@/offline/regions/offlineRegion";
import { formatRegionStatus } from "@/offline/regions/regionStatus";
import { useStores } from "@/services/storesContext";
import { ActionMenu, type MenuAction } from "@/ui/ActionMenu";

interface RegionMenuProps {
  region: ListedRegion;
  onRename(): void;
  onClose(): void;
}

export function RegionMenu({ region, onRename, onClose }: RegionMenuProps) {
  const { t } = useTranslation();
  const { regions } = useStores();
  const { updateRegions } = useRegionDownloads();
  const { id, name, bbox, status } = region;
  const { showAction, deleteAction } = useAreaActions(name, bbox, () => regions.deleteRegion(id));
  const canUpdate = status !== "ready" && !isRegionBusy(region);

  const actions = compact<MenuAction | false>([
    showAction,
    canUpdate && {
      title: t("offline.menu.update"),
      icon: "refresh",
      onPress: () => updateRegions([id]),
    },
    { title: t("offline.menu.rename"), icon: "edit", onPress: onRename },
    deleteAction,
  ]);
  const subtitle = formatRegionStatus(region, status);
  return <ActionMenu title={name} subtitle={subtitle} actions={actions} onClose={onClose} />;
}
