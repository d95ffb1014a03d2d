import { fromByteArray } from "base64-js";
import { throttle } from "es-toolkit";
import { LRUCache } from "lru-cache";
import { proxy, subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import type { TileCache } from "@/offline/cache/tileCache";
import type { BaseStores } from "@/services/baseStores";
import type { TileResponse } from "@core/chartMessages";
import { formatTilePath, type TileKey } from "@core/tileKey";
import type { TileFetcher } from "./tileFetcher";

/** Each revision makes the page redraw a layer, so tiles that arrive together share one. */
const REVISION_INTERVAL_MS = 250;
const MAX_RECENT_TILE_COUNT = 32;

/** A tile that fails to decode this often is corrupt on the server, and its ancestor stays drawn. */
const MAX_DISCARD_COUNT = 2;

interface TileLoaderDependencies extends Pick<BaseStores, "catalog" | "connectivity" | "signal"> {
  tileCache: TileCache;
  tileFetcher: TileFetcher;
}

/** Answers the chart page's tile requests. */
export function createTileLoader(dependencies: TileLoaderDependencies) {
  const { catalog, connectivity, tileCache, tileFetcher } = dependencies;
  /** `tileRevision` changes when an unavailable or substituted tile may have a better response. */
  const state = proxy({ tileRevision: 0 });
  /** The requests for tiles that the page is drawing from an ancestor. */
  const replacementsByPath = new Map<string, AbortController>();
  /** A fetched tile is drawn from here when the cache had no room for it. */
  const recentTiles = new LRUCache<string, Uint8Array>({ max: MAX_RECENT_TILE_COUNT });
  const discardCountsByPath = new Map<string, number>();
  const getDiscardCount = (path: string) => discardCountsByPath.get(path) ?? 0;
  let hasFailedRequest = false;

  function incrementRevision(): void {
    state.tileRevision += 1;
  }

  const scheduleRevision = throttle(incrementRevision, REVISION_INTERVAL_MS, {
    signal: dependencies.signal,
    edges: ["trailing"],
  });

  async function readLocalResponse(key: TileKey): Promise<TileResponse | null> {
    const tile = await tileCache.readTileBase64(key);
    if (tile) tileCache.markViewed(key);
    if (tile?.status === "empty") return tile;

    const fetchedBytes = recentTiles.get(formatTilePath(key));
    const base64 = tile?.content ?? (fetchedBytes && fromByteArray(fetchedBytes));
    return base64 === undefined ? null : { status: "loaded", zoom: key.z, base64 };
  }

  /** Resolves to true when `readLocalResponse` now has the tile. */
  async function fetchScreenTile(key: TileKey, signal: AbortSignal): Promise<boolean> {
    const result = await tileFetcher.fetchTile(key, "screen", signal);
    const wasSent = !signal.aborted && !connectivity.state.isOffline;
    if (result.status === "failed" && wasSent) hasFailedRequest = true;
    if (result.status === "loaded") recentTiles.set(formatTilePath(key), result.bytes);
    return result.status === "loaded" || result.status === "empty";
  }

  async function fetchReplacement(key: TileKey): Promise<void> {
    const path = formatTilePath(key);
    if (replacementsByPath.has(path) || getDiscardCount(path) >= MAX_DISCARD_COUNT) return;

    const controller = new AbortController();
    replacementsByPath.set(path, controller);
    const isFetched = await fetchScreenTile(key, controller.signal);
    if (controller.signal.aborted) return;
    replacementsByPath.delete(path);
    if (isFetched) scheduleRevision();
  }

  /** Never rejects. A cached ancestor is returned at once, while the tile itself is fetched. */
  async function loadChartTile(key: TileKey, signal: AbortSignal): Promise<TileResponse> {
    const response = await readLocalResponse(key);
    if (response) return response;

    for (const ancestorKey of tileCache.listDrawableKeys(key).filter(({ z }) => z < key.z)) {
      const ancestorResponse = await readLocalResponse(ancestorKey);
      if (!ancestorResponse) continue;
      if (!signal.aborted) void fetchReplacement(key);
      return ancestorResponse;
    }
    await fetchScreenTile(key, signal);
    return (await readLocalResponse(key)) ?? { status: "unavailable" };
  }

  /** Drops a tile that failed to decode. */
  async function discardTile(key: TileKey): Promise<void> {
    const path = formatTilePath(key);
    discardCountsByPath.set(path, getDiscardCount(path) + 1);
    recentTiles.delete(path);
    const tile = tileCache.findTile(key);
    if (tile) await tileCache.deleteTiles([tile]);
  }

  /** Cancels the replacements that left the screen, and gives failed tiles another attempt. */
  function handleViewChange(onScreenKeys: TileKey[]): void {
    const onScreenPaths = new Set(onScreenKeys.map(formatTilePath));
    for (const [path, controller] of replacementsByPath) {
      if (onScreenPaths.has(path)) continue;
      controller.abort();
      replacementsByPath.delete(path);
      // Otherwise the page would keep the ancestor when the tile returns to the screen.
      scheduleRevision();
    }
    if (hasFailedRequest) scheduleRevision();
    hasFailedRequest = false;
  }

  subscribe(catalog.state, incrementRevision);
  subscribeKey(connectivity.state, "isOffline", (isOffline) => {
    if (!isOffline) incrementRevision();
  });

  return { state, loadChartTile, discardTile, handleViewChange, incrementRevision };
}

export type TileLoader = ReturnType<typeof createTileLoader>;
