import { proxy } from "valtio";
import { watchForeground } from "@/services/appLifecycle";
import { logger } from "@/services/logger";
import type { AppMessage } from "@core/chartMessages";
import type { ChartHostHandle } from "./chartHost";

const MAX_AUTOMATIC_RELOAD_COUNT = 2;

/** A page that ran this long was not in a crash loop, so its failure starts a new count. */
const STABLE_UPTIME_MS = 60_000;

interface PageState {
  status: "loading" | "ready" | "failed";
  /** The React key of the host. A new key mounts a new WebView. */
  hostKey: number;
  /** Counts `pageReady` messages. After each one the page needs the whole state again. */
  loadCount: number;
  isForeground: boolean;
}

/** Tracks the chart page's life cycle and carries the app's messages to it. */
export function createPageConnection(signal: AbortSignal) {
  const state = proxy<PageState>({
    status: "loading",
    hostKey: 0,
    loadCount: 0,
    isForeground: true,
  });
  let host: ChartHostHandle | null = null;
  let automaticReloadCount = 0;
  let readyTimeMs = 0;

  function attachHost(mountedHost: ChartHostHandle | null): void {
    host = mountedHost;
  }

  /** Drops `message` unless the page is ready. */
  function postMessage(message: AppMessage): void {
    if (state.status === "ready") host?.postMessage(JSON.stringify(message));
  }

  function markReady(): void {
    readyTimeMs = Date.now();
    state.status = "ready";
    state.loadCount += 1;
  }

  function reloadPage(): void {
    state.status = "loading";
    state.hostKey += 1;
  }

  function handleFailure(reason: string): void {
    logger.warn(`chart page failed: ${reason}`);
    const wasStable = state.status === "ready" && Date.now() - readyTimeMs >= STABLE_UPTIME_MS;
    if (wasStable) automaticReloadCount = 0;

    if (automaticReloadCount < MAX_AUTOMATIC_RELOAD_COUNT) {
      automaticReloadCount += 1;
      reloadPage();
    } else {
      state.status = "failed";
    }
  }

  watchForeground((isForeground) => {
    state.isForeground = isForeground;
    if (isForeground) postMessage({ type: "checkRendering" });
  }, signal);

  return { state, attachHost, postMessage, markReady, reloadPage, handleFailure };
}

export type PageConnection = ReturnType<typeof createPageConnection>;
