import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import { createActiveLayers } from "@/layers/activeLayers";
import { createLayerSelection } from "@/layers/layerSelection";
import type { DataStores } from "@/services/stores";
import { createBasemap } from "./basemap";
import { createCameraStore } from "./cameraStore";
import { createChartBridge } from "./chartBridge";
import { createPageConnection } from "./pageConnection";
import { createSheetStore } from "./sheetStore";
import { createUserLocation } from "./userLocation";

export async function createChartStores(dataStores: DataStores) {
  const { services, signal, storage, settings, tileLoader, viewCaching } = dataStores;
  const basemap = createBasemap(services.basemapSource);
  const chartPage = createPageConnection(signal);
  const chartSheet = createSheetStore();
  const [chart, layerSelection] = await Promise.all([
    createCameraStore({ storage, settings, chartPage, chartSheet }),
    createLayerSelection(storage),
  ]);
  const activeLayers = createActiveLayers(dataStores, layerSelection, chart.view);
  const chartBridge = createChartBridge({ chartPage, chart, chartSheet, basemap, tileLoader });
  const isFirstLaunch = settings.state.lastCenter === null;
  const userLocation = createUserLocation({
    location: services.location,
    chart,
    isFirstLaunch,
    signal,
  });

  function reportSettledView(): void {
    const { bounds, camera } = chart.view;
    if (bounds)
      viewCaching.setSettledView({ bounds, zoom: camera.zoom }, activeLayers.state.pickedDate);
  }
  subscribe(chart.view, reportSettledView);
  subscribeKey(activeLayers.state, "pickedDate", reportSettledView);

  return {
    basemap,
    chart,
    chartPage,
    chartSheet,
    chartBridge,
    layerSelection,
    activeLayers,
    userLocation,
  };
}
