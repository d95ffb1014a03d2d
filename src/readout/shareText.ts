import { minBy } from "es-toolkit";
import { getDistance } from "geolib";
import { t } from "i18next";
import { formatPosition } from "@/i18n/coordinates";
import { formatFullDate } from "@/i18n/dates";
import type { Site } from "@/sites/siteSchema";
import { VALUE_LAYER_IDS } from "@core/layers";
import type { PointReadout } from "./pointReadout";
import { formatField, getReadoutField, type FieldOptions } from "./readoutFields";
import { formatReadoutLink } from "./readoutLink";

const MAX_SITE_DISTANCE_M = 200;

/** Lists only the values that the user can see, under the name of a saved site at the spot. */
export function formatShareText(
  readout: PointReadout,
  sites: Site[],
  options: FieldOptions,
): string {
  const { sample } = readout;
  const nearestSite = minBy(sites, (site) => getDistance(site, sample));
  const isAtSite = nearestSite && getDistance(nearestSite, sample) <= MAX_SITE_DISTANCE_M;
  const valueLines = VALUE_LAYER_IDS.flatMap((layerId) => {
    const field = getReadoutField(layerId, readout, options);
    return field.status === "value" ? [formatField(layerId, field)] : [];
  });
  return [
    ...(isAtSite ? [nearestSite.name] : []),
    formatPosition(sample),
    formatFullDate(sample.date),
    ...valueLines,
    t("readout.shareLink", { link: formatReadoutLink(sample) }),
  ].join("\n");
}
