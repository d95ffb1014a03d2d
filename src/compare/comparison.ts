import { compact, groupBy, range } from "es-toolkit";
import type { History, Series } from "@/sites/conditions/siteConditions";
import type { Site } from "@/sites/siteSchema";
import { HISTORY_DAY_COUNT } from "@core/apiSchemas";
import { countDaysBetween, type DataDate } from "@core/dataDates";
import { LAYER_DEFINITIONS } from "@core/layers";
import { locateCell } from "@core/valueGrid";

export const MIN_COMPARED_SITE_COUNT = 2;
export const MAX_COMPARED_SITE_COUNT = 4;

/** Returns the chosen sites that still exist. Without a usable choice, a short list is compared whole. */
export function selectComparedSites(sites: Site[], chosenIds: readonly string[]): Site[] {
  const chosenSites = compact(chosenIds.map((id) => sites.find((site) => site.id === id)));
  const isChoiceUsable = chosenSites.length >= MIN_COMPARED_SITE_COUNT;
  return isChoiceUsable || sites.length > MAX_COMPARED_SITE_COUNT ? chosenSites : sites;
}

/** Histories that were stored on different days end on different dates. */
export function findLastDate(histories: (History | undefined)[]): DataDate | undefined {
  return compact(histories)
    .map((history) => history.lastDate)
    .sort()
    .at(-1);
}

/** Returns the values of the 30 days that end on `lastDate`. */
export function alignHistory(history: History | undefined, lastDate: DataDate) {
  const offsetDays = history ? countDaysBetween(history.lastDate, lastDate) : 0;
  const alignSeries = (series: Series = []): Series =>
    range(HISTORY_DAY_COUNT).map((dayIndex) => series[dayIndex + offsetDays] ?? null);
  return { visM: alignSeries(history?.visM), sstC: alignSeries(history?.sstC) };
}

/** Returns each group of two or more sites that lie in one visibility cell. */
export function findSitesSharingCell(sites: Site[]): Site[][] {
  const sitesByCell = groupBy(sites, (site) => {
    const { tile, cellIndex } = locateCell(site, LAYER_DEFINITIONS.vis.maxZoom);
    return `${tile.x}/${tile.y}/${cellIndex}`;
  });
  return Object.values(sitesByCell).filter((group) => group.length > 1);
}
