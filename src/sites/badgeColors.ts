import { getRampColor, type RgbColor } from "@core/colorRamps";
import { LAYER_RAMPS } from "@core/layerRamps";

/** White text has a contrast above 4.5:1 on a fill up to this luminance. */
const MAX_WHITE_TEXT_LUMINANCE = 0.175;

/** Black text on a darker blue passes 4.5:1 too, but is hard to read in glare. */
const MIN_BLACK_TEXT_LUMINANCE = 0.29;

const APPROXIMATE_SRGB_GAMMA = 2.2;

/** As defined by WCAG 2. */
function getRelativeLuminance(color: RgbColor): number {
  const [red, green, blue] = color.map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The chart's colour, except that a mid-blue that suits neither text colour is darkened. */
export function getBadgeColors(visibilityM: number) {
  const color = getRampColor(LAYER_RAMPS.vis, visibilityM);
  const luminance = getRelativeLuminance(color);
  if (luminance >= MIN_BLACK_TEXT_LUMINANCE) {
    return { backgroundColor: `rgb(${color.join()})`, color: "#000000" };
  }
  const factor = Math.min(MAX_WHITE_TEXT_LUMINANCE / luminance, 1) ** (1 / APPROXIMATE_SRGB_GAMMA);
  const darkenedColor = color.map((channel) => Math.floor(channel * factor));
  return { backgroundColor: `rgb(${darkenedColor.join()})`, color: "#FFFFFF" };
}
