import type { ValueRange } from "@core/colorRamps";
import { postToApp } from "../appBridge";
import { getChartState, updateChartState, type ChartState } from "../chartState";
import { createBoxGrid } from "../sampleGrid";
import { runFieldJob } from "../tiles/tileLoading";
import type { ValueLayer } from "../tiles/tileTypes";
import { tileWorker } from "../tiles/tileWorker";
import type { ChartView } from "./chartView";
import { createLatestTask } from "./latestTask";
import { fitTemperatureRange } from "./temperatureFit";

interface SpreadInput {
  layer: ValueLayer;
  view: ChartView;
  revision: number | undefined;
}

const MAX_SAMPLES_PER_SIDE = 96;

async function measureSpread(input: SpreadInput, signal: AbortSignal): Promise<ValueRange | null> {
  const { bounds, camera } = input.view;
  const area = {
    grid: createBoxGrid(bounds, MAX_SAMPLES_PER_SIDE),
    chartZoom: camera.zoom,
    signal,
  };
  return runFieldJob(input.layer, area, (request) => tileWorker.measureSpread(request));
}

function applySpread(spread: ValueRange | null): void {
  const { layers, temperatureRange } = getChartState();
  if (!spread || layers.overlay?.layerId !== "sst") return;

  const range = fitTemperatureRange(spread, temperatureRange);
  if (range === temperatureRange) return;
  updateChartState({ temperatureRange: range });
  postToApp({ type: "temperatureRangeChanged", range });
}

const updateSpread = createLatestTask(measureSpread, applySpread);

export function updateTemperatureRange(
  { layers: { overlay }, layerRevisions }: ChartState,
  view: ChartView,
): void {
  const isTemperatureShown = overlay?.layerId === "sst" && overlay.date !== null;
  void updateSpread(
    isTemperatureShown
      ? { layer: { ...overlay, layerId: "sst" }, view, revision: layerRevisions.sst }
      : null,
  );
}
