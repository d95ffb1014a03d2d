import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useStores } from "@/services/storesContext";
import { ActionMenu, type MenuAction } from "@/ui/ActionMenu";
import { useAreaActions } from "../hooks/useAreaActions";
import { useRegionDownloads } from "../hooks/useRegionDownloads";
import type { ListedRegion } from "../hooks/useRegions";
import { isRegionBusy } from "../regions/offlineRegion";
import { formatRegionStatus } from "../regions/regionStatus";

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
