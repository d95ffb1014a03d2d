import type { AppMessage, ChartLayers } from "@core/chartMessages";
import type { MapLibreMap } from "maplibre-gl";
import { getChartState, updateChartState } from "./chartState";
import { checkWorkers } from "./recovery";
import { tileStore } from "./tiles/tileLoading";
import { resolveTileRequest } from "./tiles/tileRequests";
import { moveCamera } from "./view/camera";

function setLayers(layers: ChartLayers): void {
  const previousState = getChartState();
  const temperatureRange =
    layers.overlay?.layerId === "sst" ? previousState.temperatureRange : null;
  updateChartState({ layers, temperatureRange });
  if (layers.tileRevision !== previousState.layers.tileRevision) tileStore.retryProvisionalTiles();
}

export function handleAppMessage(map: MapLibreMap, message: AppMessage): void {
  switch (message.type) {
    case "setLayer":
      return setLayers(message.layers);
    case "setOpacity":
      return updateChartState({
        opacity: { overlay: message.overlay, bathymetry: message.bathymetry },
      });
    case "setMarkers":
      return updateChartState({ markers: message.markers });
    case "setTheme":
      return updateChartState({ theme: message.theme });
    case "setCamera": {
      const { hasCamera, layers } = getChartState();
      if (!hasCamera) updateChartState({ hasCamera: true });
      const isAnimated = message.isAnimated && hasCamera && layers.motion !== "reduced";
      return moveCamera(map, message.target, isAnimated);
    }
    case "tileResponse":
      return resolveTileRequest(message.requestId, message.response);
    case "checkRendering":
      return void checkWorkers();
  }
}
