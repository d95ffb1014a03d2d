import { t } from "i18next";
import { formatPosition } from "@/i18n/coordinates";
import { formatFullDate } from "@/i18n/dates";
import { VALUE_LAYER_IDS } from "@core/layers";
import type { PointReadout } from "./pointReadout";
import { formatField, getReadoutField, type FieldOptions } from "./readoutFields";
import { formatReadoutLink } from "./readoutLink";

/** Lists only the values that the user can see. */
export function formatShareText(readout: PointReadout, options: FieldOptions): string {
  const { sample } = readout;
  const valueLines = VALUE_LAYER_IDS.flatMap((layerId) => {
    const field = getReadoutField(layerId, readout, options);
    return field.status === "value" ? [formatField(layerId, field)] : [];
  });
  return [
    formatPosition(sample),
    formatFullDate(sample.date),
    ...valueLines,
    t("readout.shareLink", { link: formatReadoutLink(sample) }),
  ].join("\n");
}
