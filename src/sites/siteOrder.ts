import { sortBy } from "es-toolkit";
import { getDistance } from "geolib";
import { z } from "zod";
import type { Position } from "@core/geography";
import type { SiteConditions } from "./conditions/siteConditions";
import { getNameKey, type Site } from "./siteSchema";

export const siteOrderSchema = z.enum(["clearest", "nearest", "name"]);
export type SiteOrder = z.infer<typeof siteOrderSchema>;

/** Puts "Buoy 2" before "Buoy 10", and "Île" among the names that start with I. */
const nameCollator = new Intl.Collator("en", { numeric: true });

export function sortByName(sites: readonly Site[]): Site[] {
  return [...sites].sort((left, right) => nameCollator.compare(left.name, right.name));
}

export function sortByDistance(sites: readonly Site[], origin: Position): Site[] {
  // sortBy evaluates its criterion in every comparison, so the distances are computed first.
  const distancesM = new Map(sites.map((site) => [site, getDistance(origin, site)]));
  return sortBy(sites, [(site) => distancesM.get(site)]);
}

/** Sites without a value come last. */
export function sortByVisibility(
  sites: readonly Site[],
  getConditions: (site: Site) => SiteConditions,
): Site[] {
  return sortBy(sites, [(site) => -(getConditions(site).visibility?.value ?? 0)]);
}

function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize("NFD")
    .replace(/\p{Mn}|['’]/gu, "");
}

/** Ignores case, accents and apostrophes. */
export function filterByName(sites: Site[], query: string): Site[] {
  const queryKey = getSearchKey(query);
  return queryKey ? sites.filter((site) => getSearchKey(site.name).includes(queryKey)) : sites;
}
