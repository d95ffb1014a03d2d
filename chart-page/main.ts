import type { MapLibreMap } from "maplibre-gl";
import { postToApp, subscribeToApp } from "./appBridge";
import { handleAppMessage } from "./appMessages";
import { createMap } from "./createMap";
import { reportGestures } from "./gestures";
import { reportFailure } from "./recovery";
import { addStyleImages } from "./style/images";
import { startStyleUpdates } from "./style/styleUpdates";
import { tileWorkerThread } from "./tiles/tileWorker";
import { trackView } from "./view/viewTracking";

declare global {
  interface Window {
    /** Lets a web inspector or browser automation query what is drawn. */
    chartMap: MapLibreMap;
  }
}

async function startPage(): Promise<void> {
  const map = createMap();
  window.chartMap = map;
  map.on("webglcontextlost", () => reportFailure("the WebGL context was lost"));
  tileWorkerThread.addEventListener("error", () => reportFailure("the tile worker failed"));
  await map.once("style.load");

  addStyleImages(map);
  startStyleUpdates(map);
  trackView(map);
  reportGestures(map);
  subscribeToApp((message) => handleAppMessage(map, message));
  postToApp({ type: "pageReady" });
}

startPage().catch((error: unknown) => reportFailure(String(error)));
