import type { ApiClient } from "@/api/apiClient";
import type { LayerCatalog } from "@/layers/layerCatalog";
import type { CachedPoints } from "@/offline/tiles/cachedPoints";
import type { Site } from "@/sites/siteSchema";
import type { ConditionsStore } from "./conditionsStore";
import {
  createHistory,
  findCachedReading,
  findRecentReading,
  pickNewerReading,
} from "./siteConditions";

const SITE_LAYER_IDS = ["vis", "sst"] as const;

export interface RefreshTask {
  siteId: string;
  run(signal: AbortSignal): Promise<void>;
}

export interface RefreshTaskDependencies {
  api: Pick<ApiClient, "fetchSiteHistory" | "fetchSiteClimatology">;
  catalog: LayerCatalog;
  cachedPoints: Pick<CachedPoints, "readCachedPoint">;
  conditions: ConditionsStore;
}

/** Changes whenever the server publishes a day of either layer, an earlier day included. */
function getDataRevision(catalog: LayerCatalog): string {
  return SITE_LAYER_IDS.map(catalog.findLayer)
    .map((layer) => `${layer?.latestDate}/${layer?.publishedDates.length}`)
    .join();
}

function createTasks(
  sites: Site[],
  refreshSite: (site: Site, signal: AbortSignal) => Promise<void>,
): RefreshTask[] {
  return sites.map((site) => ({ siteId: site.id, run: (signal) => refreshSite(site, signal) }));
}

/** Lists a request for each history and each set of seasons that is not current, histories first. */
export function listServerTasks(
  { api, catalog, conditions }: RefreshTaskDependencies,
  sites: Site[],
): RefreshTask[] {
  const dataRevision = getDataRevision(catalog);

  function needsHistory(site: Site): boolean {
    return conditions.getConditions(site).history?.dataRevision !== dataRevision;
  }

  /** A month never changes once it has a value, but the server may not have built it yet. */
  function needsSeasons(site: Site): boolean {
    const { seasons } = conditions.getConditions(site);
    return !seasons || (seasons.visM.includes(null) && seasons.dataRevision !== dataRevision);
  }

  async function refreshHistory(site: Site, signal: AbortSignal): Promise<void> {
    const history = createHistory(await api.fetchSiteHistory(site, signal), dataRevision);
    conditions.updateConditions(site, {
      history,
      visibility: findRecentReading(history, "visM", catalog.findLayer("vis")?.latestDate),
      temperature: findRecentReading(history, "sstC", catalog.findLayer("sst")?.latestDate),
    });
  }

  async function refreshSeasons(site: Site, signal: AbortSignal): Promise<void> {
    const months = await api.fetchSiteClimatology(site, signal);
    const visM = months.map((month) => month.visM);
    conditions.updateConditions(site, { seasons: { dataRevision, visM } });
  }

  return [
    ...createTasks(sites.filter(needsHistory), refreshHistory),
    ...createTasks(sites.filter(needsSeasons), refreshSeasons),
  ];
}

/** Lists a read of the cached tiles for each site. */
export function listCacheTasks(
  { cachedPoints, conditions }: RefreshTaskDependencies,
  sites: Site[],
): RefreshTask[] {
  return createTasks(sites, async (site) => {
    const cachedPoint = await cachedPoints.readCachedPoint(site, { layerIds: SITE_LAYER_IDS });
    const stored = conditions.getConditions(site);
    const cachedVisibility = findCachedReading(cachedPoint, "vis", stored.history);
    const cachedTemperature = findCachedReading(cachedPoint, "sst", stored.history);

    const visibility = pickNewerReading(stored.visibility, cachedVisibility);
    const temperature = pickNewerReading(stored.temperature, cachedTemperature);
    if (visibility !== stored.visibility || temperature !== stored.temperature) {
      conditions.updateConditions(site, { visibility, temperature });
    }
  });
}
