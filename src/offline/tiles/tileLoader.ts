import { fromByteArray } from "base64-js";
import { throttle } from "es-toolkit";
import { proxy, subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import type { BaseStores } from "@/services/baseStores";
import type { TileResponse } from "@core/chartMessages";
import { formatTilePath, type TileKey } from "@core/tileKey";
import type { TileCache } from "../cache/tileCache";
import type { TileFetcher } from "./tileFetcher";

/** Each revision makes the page redraw a layer, so tiles that arrive together share one. */
const REVISION_INTERVAL_MS = 250;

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
  let hasFailedRequest = false;

  function incrementRevision(): void {
    state.tileRevision += 1;
  }

  const scheduleRevision = throttle(incrementRevision, REVISION_INTERVAL_MS, {
    signal: dependencies.signal,
    edges: ["trailing"],
  });

  async function readCachedResponse(key: TileKey): Promise<TileResponse | null> {
    const tile = await tileCache.readTileBase64(key);
    if (!tile) return null;
    tileCache.markViewed(key);
    return tile.status === "empty" ? tile : { status: "loaded", zoom: key.z, base64: tile.content };
  }

  async function fetchReplacement(key: TileKey): Promise<void> {
    const path = formatTilePath(key);
    if (replacementsByPath.has(path)) return;

    const controller = new AbortController();
    replacementsByPath.set(path, controller);
    const { status } = await fetchScreenTile(key, controller.signal);
    if (controller.signal.aborted) return;
    replacementsByPath.delete(path);
    if (status === "loaded" || status === "empty") scheduleRevision();
  }

  async function fetchScreenTile(key: TileKey, signal: AbortSignal) {
    const result = await tileFetcher.fetchTile(key, "screen", signal);
    const wasSent = !signal.aborted && !connectivity.state.isOffline;
    if (result.status === "failed" && wasSent) hasFailedRequest = true;
    return result;
  }

  async function fetchResponse(key: TileKey, signal: AbortSignal): Promise<TileResponse> {
    const result = await fetchScreenTile(key, signal);
    if (result.status === "empty") return result;
    if (result.status !== "loaded") return { status: "unavailable" };

    // Reading the new file as base64 is faster than encoding its bytes in Hermes.
    const cachedResponse = await readCachedResponse(key);
    return cachedResponse ?? { status: "loaded", zoom: key.z, base64: fromByteArray(result.bytes) };
  }

  /** Never rejects. A cached ancestor is returned at once, while the tile itself is fetched. */
  async function loadChartTile(key: TileKey, signal: AbortSignal): Promise<TileResponse> {
    await tileCache.indexLoaded;
    for (const drawableKey of tileCache.listDrawableKeys(key)) {
      const response = await readCachedResponse(drawableKey);
      if (!response) continue;
      if (drawableKey.z < key.z && !signal.aborted) void fetchReplacement(key);
      return response;
    }
    return fetchResponse(key, signal);
  }

  /** Drops a tile that failed to decode. */
  async function discardTile(key: TileKey): Promise<void> {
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
