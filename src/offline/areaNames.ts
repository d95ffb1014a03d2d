import { minBy } from "es-toolkit";
import { getDistance } from "geolib";
import { t } from "i18next";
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
  const { lat, lon } = getBoundingBoxCenter(box);
  const decimalCount = getLongitudeSpan(box) < MIN_WHOLE_DEGREE_SPAN ? 1 : 0;
  const formatAngle = (angle: number, hemisphere: "north" | "south" | "east" | "west") =>
    t("offline.coordinate", {
      degrees: Math.abs(angle).toFixed(decimalCount),
      hemisphere: t(`common.hemispheres.${hemisphere}`),
    });
  const latitude = formatAngle(lat, lat < 0 ? "south" : "north");
  return `${latitude}, ${formatAngle(lon, lon < 0 ? "west" : "east")}`;
}

function findCentralSiteName(box: BoundingBox, sites: readonly NamedPosition[]) {
  const center = getBoundingBoxCenter(box);
  const sitesInBox = sites.filter((site) => containsPosition(box, site));
  return minBy(sitesInBox, (site) => getDistance(center, site))?.name;
}

/** "Around Alligator Reef" or "Around 6° S, 129° E" */
export function formatAreaName(box: BoundingBox, sites: readonly NamedPosition[]): string {
  return t("offline.areaName", { place: findCentralSiteName(box, sites) ?? formatBoxCenter(box) });
}

/** "Alligator Reef" or "Around 6° S, 129° E" */
export function suggestRegionName(box: BoundingBox, sites: readonly NamedPosition[]): string {
  return findCentralSiteName(box, sites) ?? formatAreaName(box, []);
}
