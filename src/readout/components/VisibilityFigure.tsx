import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { formatShortDate } from "@/i18n/dates";
import { formatVisibility, markApproximate } from "@/i18n/quantities";
import type { PointReadout } from "@/readout/pointReadout";
import { formatField } from "@/readout/readoutFields";
import {
  formatReportRange,
  getVisibilityQuality,
  isSeabedVisible,
} from "@/readout/visibilityNotes";
import { useStores } from "@/services/storesContext";
import { useUnits } from "@/settings/hooks/useUnits";
import { InlineNotice } from "@/ui/InlineNotice";
import { QuantityText } from "@/ui/QuantityText";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { WrappingRow } from "@/ui/WrappingRow";
import { QualityChip } from "./QualityChip";
import { VisibilityScale } from "./VisibilityScale";

export function VisibilityFigure({ readout, visM }: { readout: PointReadout; visM: number }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { visibilityDate } = useSnapshot(useStores().activeLayers.state);
  const { sample } = readout;
  const quality = getVisibilityQuality(readout);
  const quantity = markApproximate(formatVisibility(visM, units), quality !== "satellite");
  const reportRange = formatReportRange(visM, units);
  return (
    <>
      <WrappingRow style={styles.figure}>
        <View
          accessible
          role="group"
          aria-label={formatField("vis", { status: "value", quantity, observationDate: null })}
        >
          <Text variant="caption">{t("readout.fields.vis")}</Text>
          <QuantityText variant="display" quantity={quantity} />
        </View>
        <QualityChip quality={quality} />
      </WrappingRow>
      <VisibilityScale visM={visM} />
      {reportRange && <Text variant="secondary">{reportRange}</Text>}
      {visibilityDate && sample.date < visibilityDate && (
        <InlineNotice icon="history">
          {t("readout.olderDate", { date: formatShortDate(sample.date) })}
        </InlineNotice>
      )}
      {isSeabedVisible(sample) && (
        <InlineNotice icon="warning" color="warning">
          {t("readout.shallowWater")}
        </InlineNotice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { columnGap: SPACING.xs },
});
