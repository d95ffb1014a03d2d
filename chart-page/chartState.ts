import type { ChartLayers, ChartMarkers, ChartTheme } from "@core/chartMessages";
import type { ValueRange } from "@core/colorRamps";
import type { Feature } from "geojson";
import type { ParticleMesh } from "./particles/particleMesh";
import type { StoredLayerId } from "./tiles/tileStore";

/** Everything that the chart draws, apart from the camera, which MapLibre holds. */
export interface ChartState {
  theme: ChartTheme | null;
  hasCamera: boolean;
  isTilted: boolean;
  layers: ChartLayers;
  opacity: { overlay: number; bathymetry: number };
  markers: ChartMarkers;
  /** Null unless the overlay is temperature and its ramp has been fitted. */
  temperatureRange: ValueRange | null;
  /** Changes for a layer when better tiles than the drawn ones may be available. */
  layerRevisions: Partial<Record<StoredLayerId, number>>;
  contourFeatures: Feature[];
  arrowFeatures: Feature[];
  particleMesh: ParticleMesh | null;
  hatchFeatures: Feature[];
}

export type ThemedChartState = ChartState & { theme: ChartTheme };

let state: ChartState = {
  theme: null,
  hasCamera: false,
  isTilted: false,
  layers: { overlay: null, contours: null, bathymetry: null, motion: "full", tileRevision: 0 },
  opacity: { overlay: 1, bathymetry: 1 },
  markers: { sites: [], selectedPosition: null, userPosition: null },
  temperatureRange: null,
  layerRevisions: {},
  contourFeatures: [],
  arrowFeatures: [],
  particleMesh: null,
  hatchFeatures: [],
};

const listeners: (() => void)[] = [];

export function getChartState(): ChartState {
  return state;
}

export function subscribeToChartState(listener: () => void): void {
  listeners.push(listener);
}

/** Listeners run in a microtask, after the caller has finished changing the state and the camera. */
export function updateChartState(changes: Partial<ChartState>): void {
  state = { ...state, ...changes };
  for (const listener of listeners) queueMicrotask(listener);
}

export function incrementLayerRevision(layerId: StoredLayerId): void {
  const { layerRevisions } = state;
  updateChartState({
    layerRevisions: { ...layerRevisions, [layerId]: (layerRevisions[layerId] ?? 0) + 1 },
  });
}

/** Particles are drawn on a flat sea, so 3D uses arrows, which follow the terrain. */
export function getCurrentSymbol({ layers, isTilted }: ChartState): "particles" | "arrows" | null {
  if (layers.overlay?.layerId !== "currents" || layers.motion === "paused") return null;
  return layers.motion === "reduced" || isTilted ? "arrows" : "particles";
}
