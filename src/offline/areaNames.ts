import { minBy } from "es-toolkit";
import { getDistance } from "geolib";
import { t } from "i18next";
import { formatRoundedPosition } from "@/i18n/coordinates";
import {
  containsPosition,
  getBoundingBoxCenter,
  getLongitudeSpan,
  type BoundingBox,
  type Position,
} from "@core/geography";

/** A narrower box is named to a tenth of a degree, so that its name is a position inside it. */
const MIN_WHOLE_DEGREE_SPAN = 2;

type NamedPosition = Position & { name: string };

function formatBoxCenter(box: BoundingBox): string {
  const decimalCount = getLongitudeSpan(box) < MIN_WHOLE_DEGREE_SPAN ? 1 : 0;
  return formatRoundedPosition(getBoundingBoxCenter(box), decimalCount);
}

function findCentralSiteName(box: BoundingBox, sites: readonly NamedPosition[]) {
  const center = getBoundingBoxCenter(box);
  const sitesInBox = sites.filter((site) => containsPosition(box, site));
  return minBy(sitesInBox, (site) => getDistance(center, site))?.name;
}

/** "Around Alligator Reef" or "Around 6° S, 129° E" */
export function formatAreaName(box: BoundingBox, sites: readonly NamedPosition[]): string {
  const location = findCentralSiteName(box, sites) ?? formatBoxCenter(box);
  return t("offline.areaName", { location });
}

/** "Alligator Reef" or "Around 6° S, 129° E" */
export function suggestRegionName(box: BoundingBox, sites: readonly NamedPosition[]): string {
  return findCentralSiteName(box, sites) ?? formatAreaName(box, []);
}
