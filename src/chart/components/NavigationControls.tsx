import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStores } from "@/services/storesContext";
import { GlassPanel } from "@/ui/GlassPanel";
import { Icon } from "@/ui/Icon";
import { ControlButton } from "./ControlButton";

export function NavigationControls() {
  const { t } = useTranslation();
  const { openSheet } = useStores().chartSheet;
  return (
    <>
      <GlassPanel>
        <ControlButton label={t("chart.controls.sites")} onPress={() => router.navigate("/sites")}>
          <Icon name="sites" />
        </ControlButton>
        <ControlButton
          label={t("chart.controls.settings")}
          onPress={() => router.navigate("/settings")}
        >
          <Icon name="settings" />
        </ControlButton>
      </GlassPanel>
      <GlassPanel>
        <ControlButton
          label={t("chart.controls.download")}
          onPress={() => openSheet({ kind: "download" })}
        >
          <Icon name="download" />
        </ControlButton>
        <ControlButton
          label={t("chart.controls.layers")}
          onPress={() => openSheet({ kind: "layers" })}
        >
          <Icon name="layers" />
        </ControlButton>
      </GlassPanel>
    </>
  );
}
