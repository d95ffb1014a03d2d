import { withTimeout } from "es-toolkit";
import { getGlobalDispatcher } from "maplibre-gl";
import { postToApp } from "./appBridge";
import { tileWorker } from "./tiles/tileWorker";

const PING_TIMEOUT_MS = 5000;

let hasFailed = false;

export function hasPageFailed(): boolean {
  return hasFailed;
}

/** Asks the app, once, to reload the page. */
export function reportFailure(reason: string): void {
  if (hasFailed) return;
  hasFailed = true;

  const postFailure = () => postToApp({ type: "pageFailed", reason });
  // A page that is reloaded in the background can lose its resources again before it is seen.
  if (document.hidden) document.addEventListener("visibilitychange", postFailure, { once: true });
  else postFailure();
}

/** iOS can end a backgrounded page's workers without any event. */
export async function checkWorkers(): Promise<void> {
  const [isMapWorkerAlive, isTileWorkerAlive] = await Promise.all([
    getGlobalDispatcher().ping(PING_TIMEOUT_MS),
    withTimeout(() => tileWorker.answerPing(), PING_TIMEOUT_MS).catch(() => false),
  ]);
  if (!isMapWorkerAlive || !isTileWorkerAlive) {
    reportFailure(`a worker did not answer within ${PING_TIMEOUT_MS} ms`);
  }
}
