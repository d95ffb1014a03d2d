import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { subscribe } from "valtio";
import { ChartSheet, type ChartSheetProps } from "@/chart/components/ChartSheet";
import { useMaxSheetHeight } from "@/chart/hooks/useMaxSheetHeight";
import { formatPosition } from "@/i18n/coordinates";
import { formatDateAge, formatWeekdayDate } from "@/i18n/dates";
import { usePointReadout } from "@/readout/hooks/usePointReadout";
import { useVisiblePosition } from "@/readout/hooks/useVisiblePosition";
import { useStores } from "@/services/storesContext";
import { SheetTitleBar } from "@/ui/SheetTitleBar";
import { SPACING } from "@/ui/theme";
import type { Position } from "@core/geography";
import { ClearestNearbyRow } from "./ClearestNearbyRow";
import { FieldGrid } from "./FieldGrid";
import { ReadoutActions } from "./ReadoutActions";
import { VisibilityCard } from "./VisibilityCard";

/** A lower sheet scrolls, so its buttons and fields swap to keep the buttons in view. */
const FULL_READOUT_HEIGHT = 620;

export function ReadoutSheet({
  position,
  ...sheetProps
}: ChartSheetProps & { position: Position }) {
  const { t } = useTranslation();
  const { chartSheet, sites } = useStores();
  const { readout, retryRequest } = usePointReadout(position);
  const [nearbyPosition, setNearbyPosition] = useState<Position | null>(null);
  const { handleContentLayout } = useVisiblePosition(position, position === nearbyPosition);
  const isShortScreen = useMaxSheetHeight() < FULL_READOUT_HEIGHT;
  const { onClose } = sheetProps;

  // Once the spot is saved, its site marker replaces the readout.
  useEffect(() => {
    const initialSiteCount = sites.state.sites.length;
    return subscribe(sites.state, () => {
      if (sites.state.sites.length > initialSiteCount) onClose();
    });
  }, [sites, onClose]);

  function selectNearbyPosition(target: Position): void {
    setNearbyPosition(target);
    chartSheet.openReadout(target);
  }

  // Without a visibility tile, the sample has neither a data date nor a figure to improve on.
  const sample = readout && !readout.uncachedLayerIds.includes("vis") ? readout.sample : null;
  const subtitle = sample
    ? t("readout.dateAndAge", {
        date: formatWeekdayDate(sample.date),
        age: formatDateAge(sample.date),
      })
    : t("readout.selectedSpot");
  const fields = <FieldGrid readout={readout} />;
  const actions = <ReadoutActions position={position} readout={readout} />;
  return (
    <ChartSheet {...sheetProps}>
      <View style={styles.content} onLayout={handleContentLayout}>
        <SheetTitleBar
          title={formatPosition(readout?.sample ?? position)}
          subtitle={subtitle}
          onClose={onClose}
        />
        <VisibilityCard readout={readout} onRetry={retryRequest} />
        {isShortScreen ? actions : fields}
        {sample && <ClearestNearbyRow sample={sample} onSelect={selectNearbyPosition} />}
        {isShortScreen ? fields : actions}
      </View>
    </ChartSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
