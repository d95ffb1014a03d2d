import { attempt } from "es-toolkit";
import { router } from "expo-router";
import { proxy } from "valtio";
import { logger } from "@/services/logger";
import { playHapticTick } from "@/ui/haptics";
import { pageMessageSchema, type PageMessage } from "@core/chartMessages";
import type { ValueRange } from "@core/colorRamps";
import type { CameraStore } from "./cameraStore";
import type { SheetStore } from "./sheetStore";
import { createTileRequests, type TileRequestDependencies } from "./tileRequests";

interface BridgeDependencies extends TileRequestDependencies {
  chart: CameraStore;
  chartSheet: SheetStore;
}

/** Validates the chart page's messages and passes each to the store that it concerns. */
export function createChartBridge(dependencies: BridgeDependencies) {
  const { chartPage, chart, chartSheet, tileLoader } = dependencies;
  const state = proxy<{ temperatureRange: ValueRange | null }>({ temperatureRange: null });
  const tileRequests = createTileRequests(dependencies);

  function dispatchMessage(message: PageMessage): void {
    switch (message.type) {
      case "pageReady":
        // A new page reuses request ids, and must not receive the previous page's tiles.
        tileRequests.cancelAllRequests();
        chartPage.markReady();
        return chart.restoreCamera();
      case "pageFailed":
        return chartPage.handleFailure(message.reason);
      case "viewChanged":
        return chart.recordView(message.camera, message.bounds, message.isSettled);
      case "temperatureRangeChanged":
        state.temperatureRange = message.range;
        return;
      case "longPress":
        playHapticTick();
        return chartSheet.openReadout(message.position);
      case "centerPress":
        // The crosshair is hidden while a sheet is open.
        if (chartSheet.state.sheet) return chartSheet.closeSheet();
        return chartSheet.openReadout(message.position);
      case "backgroundPress":
        return chartSheet.closeSheet();
      case "sitePress":
        return router.navigate({ pathname: "/sites/[id]", params: { id: message.siteId } });
      case "requestTile":
        return void tileRequests.serveRequest(message.requestId, message.tile);
      case "cancelTileRequest":
        return tileRequests.cancelRequest(message.requestId);
      case "tileRejected":
        return void tileLoader.discardTile(message.tile);
    }
  }

  function handlePageMessage(json: string): void {
    const [, message] = attempt(() => pageMessageSchema.parse(JSON.parse(json)));
    if (message) return dispatchMessage(message);

    // The message is not logged, because it can hold coordinates.
    logger.warn("the chart page sent a message that does not match pageMessageSchema");
  }

  return { state, handlePageMessage };
}
