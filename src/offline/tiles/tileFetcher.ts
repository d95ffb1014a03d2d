import PQueue from "p-queue";
import { subscribeKey } from "valtio/utils";
import type { FetchedTile } from "@/api/tileResponse";
import type { TileCache } from "@/offline/cache/tileCache";
import type { BaseStores } from "@/services/baseStores";
import { SharedRequests } from "@core/sharedRequests";
import { formatTilePath, type TileKey } from "@core/tileKey";

/** Android's OkHttp runs five requests per host, and would queue more without regard to priority. */
const MAX_CONCURRENT_REQUESTS = 5;

const PRIORITIES = { download: 0, prefetch: 1, screen: 2 };
type RequestPurpose = keyof typeof PRIORITIES;

/** `failed` also stands for a request that was cancelled, or not sent because the app is offline. */
type FetchResult = FetchedTile | { status: "failed" };

interface TileFetcherDependencies extends Pick<BaseStores, "api" | "connectivity" | "signal"> {
  tileCache: TileCache;
}

/** Fetches tiles from the server into the cache. */
export function createTileFetcher(dependencies: TileFetcherDependencies) {
  const { api, connectivity, tileCache, signal: appSignal } = dependencies;
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  const queuedPrioritiesByPath = new Map<string, number>();
  const sharedRequests = new SharedRequests<FetchResult>();
  const probeServer = () => void connectivity.probeServer();

  async function sendRequest(key: TileKey, signal: AbortSignal): Promise<FetchResult> {
    try {
      const tile = await api.fetchTile(key, { signal, onRetry: probeServer });
      if (tile.status === "loaded") await tileCache.storeTile(key, tile.bytes);
      if (tile.status === "empty") await tileCache.storeTile(key, new Uint8Array(0));
      return tile;
    } catch {
      if (!signal.aborted) probeServer();
      return { status: "failed" };
    }
  }

  function enqueueRequest(key: TileKey, priority: number, signal: AbortSignal) {
    const path = formatTilePath(key);
    queuedPrioritiesByPath.set(path, priority);
    const startRequest = () => {
      queuedPrioritiesByPath.delete(path);
      return sendRequest(key, signal);
    };
    // No timeout is set. The option selects the overload whose result type excludes void.
    return queue.add(startRequest, { id: path, priority, throwOnTimeout: true });
  }

  function raisePriority(path: string, priority: number): void {
    const queuedPriority = queuedPrioritiesByPath.get(path);
    if (queuedPriority === undefined || queuedPriority >= priority) return;
    queuedPrioritiesByPath.set(path, priority);
    queue.setPriority(path, priority);
  }

  /** Never rejects. Concurrent calls for one key share a request. */
  async function fetchTile(
    key: TileKey,
    purpose: RequestPurpose,
    signal: AbortSignal = appSignal,
  ): Promise<FetchResult> {
    if (connectivity.state.isOffline || signal.aborted) return { status: "failed" };

    const path = formatTilePath(key);
    raisePriority(path, PRIORITIES[purpose]);
    return sharedRequests.joinRequest(path, signal, (sharedSignal) =>
      enqueueRequest(key, PRIORITIES[purpose], sharedSignal),
    );
  }

  subscribeKey(connectivity.state, "isOffline", (isOffline) => {
    if (isOffline) sharedRequests.abortRequests();
  });
  appSignal.addEventListener("abort", () => sharedRequests.abortRequests());

  return { fetchTile };
}

export type TileFetcher = ReturnType<typeof createTileFetcher>;
