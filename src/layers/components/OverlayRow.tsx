import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSnapshot } from "valtio";
import { formatShortDate } from "@/i18n/dates";
import { useLayer } from "@/layers/hooks/useLayer";
import { canUseLayer } from "@/premium/accessRules";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useStores } from "@/services/storesContext";
import { Icon } from "@/ui/Icon";
import { Touchable } from "@/ui/Touchable";
import type { DatedLayerId } from "@core/layers";
import { LayerSummary } from "./LayerSummary";
import { OpacityControl } from "./OpacityControl";

export function OverlayRow({ layerId }: { layerId: DatedLayerId }) {
  const { t } = useTranslation();
  const { activeLayers, layerSelection } = useStores();
  const isActive = useSnapshot(activeLayers.state).overlayId === layerId;
  const isLocked = !canUseLayer(layerId, useIsPremium());
  const layer = useLayer(layerId);
  const openPaywall = usePaywall();

  const latestDate = layer?.latestDate ? formatShortDate(layer.latestDate) : t("layers.noDataYet");
  const details = compact([latestDate, layer?.sourceName]);
  const labels = compact([
    t(`common.layerNames.${layerId}`),
    ...details,
    isLocked && t("layers.locked"),
  ]);
  const selectLayer = () => layerSelection.selectOverlay(layerId);

  return (
    <View>
      <Touchable
        role="radio"
        aria-label={labels.join(", ")}
        aria-checked={isActive}
        onPress={isLocked ? () => openPaywall(selectLayer) : selectLayer}
      >
        <LayerSummary layerId={layerId} details={details.join(t("common.detailSeparator"))}>
          {isActive ? (
            <Icon name="checked" color="accent" />
          ) : (
            <Icon name={isLocked ? "lock" : "unchecked"} color="textSecondary" />
          )}
        </LayerSummary>
      </Touchable>
      <OpacityControl layerId={layerId} isDisabled={isLocked} />
    </View>
  );
}
