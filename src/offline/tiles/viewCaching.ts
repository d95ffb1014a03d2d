import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import type { TileCache } from "@/offline/cache/tileCache";
import { listViewKeys, type Viewport } from "@/offline/tileRanges";
import { listEntitledTileSets } from "@/offline/tileSets";
import type { BaseStores } from "@/services/baseStores";
import type { DataDate } from "@core/dataDates";
import type { TileKey } from "@core/tileKey";
import type { TileFetcher } from "./tileFetcher";
import type { TileLoader } from "./tileLoader";

interface ViewCachingDependencies extends Pick<BaseStores, "catalog" | "connectivity" | "premium"> {
  tileCache: TileCache;
  tileFetcher: TileFetcher;
  tileLoader: TileLoader;
}

interface SettledView {
  view: Viewport;
  pickedDate?: DataDate;
}

/** Protects the settled view from eviction, and caches every layer of its readout. */
export function createViewCaching(dependencies: ViewCachingDependencies) {
  const { catalog, connectivity, premium, tileCache, tileFetcher, tileLoader } = dependencies;
  let settledView: SettledView | null = null;
  let prefetchController = new AbortController();

  function listOnScreenKeys({ view, pickedDate }: SettledView): TileKey[] {
    const usesCachedDate = connectivity.state.isOffline && !pickedDate;
    return listEntitledTileSets(catalog.state.layers, premium.state.isPremium, pickedDate).flatMap(
      (tileSet) => {
        const date = usesCachedDate
          ? tileCache.findCachedDate(tileSet.layerId, view)
          : tileSet.date;
        return listViewKeys({ ...tileSet, date }, view);
      },
    );
  }

  function prefetchValueTiles(keys: TileKey[]): void {
    prefetchController.abort();
    prefetchController = new AbortController();
    for (const key of keys) {
      if (key.layerId === "truecolor" || tileCache.findTile(key)) continue;
      void tileFetcher.fetchTile(key, "prefetch", prefetchController.signal);
    }
  }

  function cacheSettledView(): void {
    if (!settledView || !tileCache.state.isLoaded) return;
    const keys = listOnScreenKeys(settledView);
    tileCache.setOnScreenTiles(keys);
    tileLoader.handleViewChange(keys);
    prefetchValueTiles(keys);
  }

  function setSettledView(view: Viewport, pickedDate?: DataDate): void {
    settledView = { view, pickedDate };
    cacheSettledView();
  }

  subscribe(catalog.state, cacheSettledView);
  subscribeKey(connectivity.state, "isOffline", cacheSettledView);
  subscribeKey(premium.state, "isPremium", cacheSettledView);
  subscribeKey(tileCache.state, "isLoaded", cacheSettledView);

  return { setSettledView };
}
