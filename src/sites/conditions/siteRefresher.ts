import { range } from "es-toolkit";
import { proxy } from "valtio";
import type { Connectivity } from "@/api/connectivity";
import type { LayerCatalog } from "@/layers/layerCatalog";
import type { SiteStore } from "@/sites/siteStore";
import { addDays, getUtcDate, type DataDate } from "@core/dataDates";
import {
  listCacheTasks,
  listServerTasks,
  type RefreshTask,
  type RefreshTaskDependencies,
} from "./refreshTasks";

/** Android allows five requests per host, and the chart's tiles must not queue behind these. */
const CONCURRENT_TASK_COUNT = 3;

/** The provider releases a day's data up to this long after it. */
const MAX_PUBLICATION_DELAY_DAYS = 2;

interface SiteRefresherDependencies extends RefreshTaskDependencies {
  sites: SiteStore;
  connectivity: Connectivity;
  signal: AbortSignal;
}

/** At sea the stored `latestDate` ages with the readings, so the clock sets a limit too. */
function getOldestCurrentDate(catalog: LayerCatalog): DataDate {
  const clockLimit = addDays(getUtcDate(new Date()), -MAX_PUBLICATION_DELAY_DAYS);
  const latestDate = catalog.findLayer("vis")?.latestDate ?? clockLimit;
  return latestDate > clockLimit ? latestDate : clockLimit;
}

/** Brings the conditions of every site up to date: from the server, or offline from cached tiles. */
export function createSiteRefresher(dependencies: SiteRefresherDependencies) {
  const { sites, catalog, conditions, connectivity, signal } = dependencies;
  const state = proxy({ isRefreshing: true, oldestCurrentDate: getOldestCurrentDate(catalog) });
  let visibleSiteIds = new Set<string>();
  let activeRefresh: AbortController | undefined;
  signal.addEventListener("abort", () => activeRefresh?.abort());

  function listTasks(): RefreshTask[] {
    const { hasProbed, isOffline } = connectivity.state;
    if (!hasProbed) return [];
    if (isOffline) return listCacheTasks(dependencies, sites.state.sites);
    return listServerTasks(dependencies, sites.state.sites);
  }

  /** Stops at its first failure, so that a failing server is not asked for every site. */
  async function drainQueue(queue: RefreshTask[], refreshSignal: AbortSignal): Promise<void> {
    try {
      while (queue.length > 0 && !refreshSignal.aborted) {
        const visibleIndex = queue.findIndex((task) => visibleSiteIds.has(task.siteId));
        const [task] = queue.splice(visibleIndex === -1 ? 0 : visibleIndex, 1);
        await task.run(refreshSignal);
      }
    } catch {
      if (!refreshSignal.aborted) await connectivity.probeServer();
    }
  }

  /** Replaces the refresh in progress, whose finished tasks are not repeated. Never rejects. */
  async function refreshSites(): Promise<void> {
    if (signal.aborted) return;
    activeRefresh?.abort();
    activeRefresh = new AbortController();
    const refreshSignal = activeRefresh.signal;
    state.isRefreshing = true;
    state.oldestCurrentDate = getOldestCurrentDate(catalog);

    await conditions.loadCompletion;
    conditions.commitChanges();
    const queue = listTasks();
    await Promise.all(range(CONCURRENT_TASK_COUNT).map(() => drainQueue(queue, refreshSignal)));
    if (refreshSignal.aborted) return;

    conditions.commitChanges();
    state.isRefreshing = !connectivity.state.hasProbed;
  }

  /** Asks the server for new days first. */
  async function checkForUpdates(): Promise<void> {
    state.isRefreshing = true;
    await connectivity.probeServer();
    await refreshSites();
  }

  /** Moves these sites to the front of the current refresh and of later ones. */
  function setVisibleSites(siteIds: readonly string[]): void {
    visibleSiteIds = new Set(siteIds);
  }

  return { state, refreshSites, checkForUpdates, setVisibleSites };
}
