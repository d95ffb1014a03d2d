import { getRampColor } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";

/** Returns the chart's colour for `visibilityM`. */
export function getVisibilityColor(visibilityM: number, opacity = 1): string {
  return `rgba(${getRampColor(LAYER_RAMPS.vis, visibilityM).join(", ")}, ${opacity})`;
}
