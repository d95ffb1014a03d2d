import type { MapLibreMap } from "maplibre-gl";
import { postToApp } from "../appBridge";
import { getChartState, subscribeToChartState, updateChartState } from "../chartState";
import { getChartView } from "./chartView";
import { updateTemperatureRange } from "./temperatureRange";
import { updateViewFeatures } from "./viewFeatures";

const MIN_UNSETTLED_INTERVAL_MS = 100;

/** Reports the view to the app, and keeps everything that depends on the view up to date. */
export function trackView(map: MapLibreMap): void {
  let isSettled = true;
  let lastReportTimeMs = -Infinity;

  const updateViewContent = () => {
    const state = getChartState();
    if (!state.hasCamera) return;

    const view = getChartView(map);
    updateViewFeatures(state, view);
    if (isSettled) updateTemperatureRange(state, view);
  };
  const reportView = () => {
    if (!getChartState().hasCamera) return;

    lastReportTimeMs = performance.now();
    postToApp({ type: "viewChanged", ...getChartView(map), isSettled });
    updateViewContent();
  };

  map.on("move", () => {
    isSettled = false;
    const isTilted = map.getPitch() > 0;
    if (isTilted !== getChartState().isTilted) updateChartState({ isTilted });
    if (performance.now() - lastReportTimeMs >= MIN_UNSETTLED_INTERVAL_MS) reportView();
  });
  map.on("moveend", () => {
    isSettled = true;
    reportView();
  });
  subscribeToChartState(updateViewContent);
}
