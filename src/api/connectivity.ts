import { proxy } from "valtio";
import type { LayerCatalog } from "@/layers/layerCatalog";
import type { NetworkMonitor } from "@/services/services";
import type { ApiClient } from "./apiClient";

/** Used while offline, and while the server has yet to publish one of its layers. */
export const SHORT_PROBE_INTERVAL_MS = 10_000;
export const LONG_PROBE_INTERVAL_MS = 5 * 60_000;

interface ConnectivityDependencies {
  api: Pick<ApiClient, "fetchLayers">;
  catalog: LayerCatalog;
  network: NetworkMonitor;
  signal: AbortSignal;
}

/** Decides whether the app is offline by probing `GET /layers`, which also refreshes the catalog. */
export function createConnectivity({ api, catalog, network, signal }: ConnectivityDependencies) {
  const state = proxy({ isOffline: false, hasProbed: false });
  let activeProbe: { controller: AbortController; completion: Promise<void> } | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbes(): void {
    activeProbe?.controller.abort();
    activeProbe = null;
    clearTimeout(probeTimer);
  }

  function recordProbeResult(isOffline: boolean): void {
    cancelProbes();
    state.isOffline = isOffline;
    state.hasProbed = true;

    const isAwaitingData = catalog.state.layers.some(
      (layer) => layer.id !== "bathy" && layer.latestDate === null,
    );
    const intervalMs =
      isOffline || isAwaitingData ? SHORT_PROBE_INTERVAL_MS : LONG_PROBE_INTERVAL_MS;
    probeTimer = setTimeout(probeServer, intervalMs);
  }

  async function runProbe(probeSignal: AbortSignal): Promise<void> {
    const layers = await api.fetchLayers(probeSignal).catch(() => null);
    if (probeSignal.aborted) return;
    if (layers) catalog.setLayers(layers);
    recordProbeResult(layers === null);
  }

  /** Joins the probe in progress, if there is one. Never rejects. */
  async function probeServer(): Promise<void> {
    if (signal.aborted) return;
    if (!activeProbe) {
      const controller = new AbortController();
      activeProbe = { controller, completion: runProbe(controller.signal) };
    }
    await activeProbe.completion;
  }

  function handleConnectionChange(isConnected: boolean): void {
    // A probe that started on the previous interface would only end with its timeout.
    cancelProbes();
    if (isConnected) void probeServer();
    else recordProbeResult(true);
  }

  const stopWatching = network.watchConnection(handleConnectionChange);
  signal.addEventListener("abort", stopWatching);
  signal.addEventListener("abort", cancelProbes);

  return { state, probeServer };
}

export type Connectivity = ReturnType<typeof createConnectivity>;
