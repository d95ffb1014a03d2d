import { getRampColor } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";

/** Returns the chart's colour for `visibilityM`. */
export function getWaterColor(visibilityM: number): string {
  return `rgb(${getRampColor(LAYER_RAMPS.vis, visibilityM).map(Math.round).join(", ")})`;
}
