import { proxy } from "valtio";
import type { LayerCatalog } from "@/layers/layerCatalog";
import type { NetworkMonitor } from "@/services/services";
import type { ApiClient } from "./apiClient";

/** Used while offline, and while the server has yet to publish one of its layers. */
const SHORT_PROBE_INTERVAL_MS = 10_000;
const LONG_PROBE_INTERVAL_MS = 5 * 60_000;

/** A probe that takes longer marks the link as stalled, well before its own timeout. */
const STALL_TIMEOUT_MS = 2000;

interface ConnectivityDependencies {
  api: Pick<ApiClient, "fetchLayers">;
  catalog: LayerCatalog;
  network: NetworkMonitor;
  signal: AbortSignal;
}

/** Decides whether the app is offline by probing `GET /layers`, which also refreshes the catalog. */
export function createConnectivity({ api, catalog, network, signal }: ConnectivityDependencies) {
  const state = proxy({ isOffline: false, hasProbed: false, isStalled: false });
  let activeProbe: { controller: AbortController; completion: Promise<void> } | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbes(): void {
    activeProbe?.controller.abort();
    activeProbe = null;
    clearTimeout(probeTimer);
    clearTimeout(stallTimer);
  }

  function recordProbeResult(isOffline: boolean): void {
    cancelProbes();
    state.isOffline = isOffline;
    state.hasProbed = true;
    state.isStalled = false;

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
      stallTimer = setTimeout(() => (state.isStalled = true), STALL_TIMEOUT_MS);
    }
    await activeProbe.completion;
  }

  function handleConnectionChange(isConnected: boolean): void {
    // A probe that started on the previous interface would only end with its timeout.
    cancelProbes();
    if (isConnected) void probeServer();
    else recordProbeResult(true);
  }

  /** Also false before the first probe ends and during a stalled one, when requests are still sent. */
  function isServerReachable(): boolean {
    return state.hasProbed && !state.isOffline && !state.isStalled;
  }

  const stopWatching = network.watchConnection(handleConnectionChange);
  signal.addEventListener("abort", stopWatching);
  signal.addEventListener("abort", cancelProbes);

  return { state, probeServer, isServerReachable };
}

export type Connectivity = ReturnType<typeof createConnectivity>;
