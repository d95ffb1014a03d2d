import { getRampColor, type RgbColor } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";

/** Black and white text both have a contrast of 4.58:1 on a fill of this luminance. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

const TINT_OPACITY = 0.1;

/** As defined by WCAG 2. */
function getRelativeLuminance(color: RgbColor): number {
  const [red, green, blue] = color.map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `fill` is the chart's colour for `visibilityM`, and `text` is readable on it. */
export function getVisibilityColors(visibilityM: number) {
  const color = getRampColor(LAYER_RAMPS.vis, visibilityM);
  return {
    fill: `rgb(${color.join()})`,
    tint: `rgba(${color.join()},${TINT_OPACITY})`,
    text: getRelativeLuminance(color) > EQUAL_CONTRAST_LUMINANCE ? "#000000" : "#FFFFFF",
  };
}
