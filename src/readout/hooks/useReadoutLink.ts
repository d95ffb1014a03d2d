import { useLocalSearchParams, useNavigation } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";
import { parseLinkPosition } from "@/readout/readoutLink";
import { useStores } from "@/services/storesContext";

/** Opens the readout at the position of a shared link. */
export function useReadoutLink(): void {
  const { chart, chartSheet, services } = useStores();
  const navigation = useNavigation<{ replaceParams(parameters: object): void }>();
  const { lat, lon } = useLocalSearchParams();

  useEffect(() => {
    if (lat === undefined && lon === undefined) return;
    // Clearing the parameters lets the same link open a second time.
    navigation.replaceParams({});

    const position = parseLinkPosition({ lat, lon });
    if (position) {
      chart.showPosition(position, { isAnimated: false });
      chartSheet.openReadout(position);
    } else {
      services.dialogs.showNotice(t("readout.invalidLink", { returnObjects: true }));
    }
  }, [lat, lon, navigation, chart, chartSheet, services]);
}
