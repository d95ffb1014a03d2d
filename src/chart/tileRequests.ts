import { fromByteArray } from "base64-js";
import { logger } from "@/services/logger";
import type { DataStores } from "@/services/stores";
import type { RequestedTile, TileResponse } from "@core/chartMessages";
import type { Basemap } from "./basemap";
import type { PageConnection } from "./pageConnection";

export interface TileRequestDependencies extends Pick<DataStores, "tileLoader"> {
  basemap: Basemap;
  chartPage: PageConnection;
}

/** Answers each of the page's tile requests once, unless it is cancelled first. */
export function createTileRequests({ tileLoader, basemap, chartPage }: TileRequestDependencies) {
  const controllersByRequestId = new Map<number, AbortController>();

  async function loadTile(tile: RequestedTile, signal: AbortSignal): Promise<TileResponse> {
    if (tile.layerId !== "basemap") return tileLoader.loadChartTile(tile, signal);

    const bytes = await basemap.readTile(tile);
    return bytes
      ? { status: "loaded", zoom: tile.z, base64: fromByteArray(bytes) }
      : { status: "empty" };
  }

  async function serveRequest(requestId: number, tile: RequestedTile): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    controllersByRequestId.set(requestId, controller);
    const response = await loadTile(tile, signal).catch((error: unknown): TileResponse => {
      if (!signal.aborted) logger.warn(`a tile of layer ${tile.layerId} failed to load`, error);
      return { status: "unavailable" };
    });
    if (signal.aborted) return;

    controllersByRequestId.delete(requestId);
    chartPage.postMessage({ type: "tileResponse", requestId, response });
  }

  function cancelRequest(requestId: number): void {
    controllersByRequestId.get(requestId)?.abort();
    controllersByRequestId.delete(requestId);
  }

  function cancelAllRequests(): void {
    for (const requestId of controllersByRequestId.keys()) cancelRequest(requestId);
  }

  return { serveRequest, cancelRequest, cancelAllRequests };
}
