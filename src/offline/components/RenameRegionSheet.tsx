import { useTranslation } from "react-i18next";
import type { OfflineRegion } from "@/offline/regions/offlineRegion";
import { useStores } from "@/services/storesContext";
import { playHapticTick } from "@/ui/haptics";
import { ModalSheet } from "@/ui/Sheet";
import { RegionNameForm } from "./RegionNameForm";

export function RenameRegionSheet({ region, onClose }: { region: OfflineRegion; onClose(): void }) {
  const { t } = useTranslation();
  const { regions } = useStores();

  function saveName(name: string): void {
    regions.renameRegion(region.id, name);
    playHapticTick();
    onClose();
  }

  return (
    <ModalSheet title={t("offline.menu.rename")} onClose={onClose}>
      <RegionNameForm
        defaultName={region.name}
        submitLabel={t("common.actions.save")}
        onSubmit={saveName}
      />
    </ModalSheet>
  );
}
