// Photic's mark: a disc of daylight, cut by a swell, that falls through the water as rays.

/** The width and height of every drawing, in SVG units and in pixels. */
const CANVAS_SIZE = 1024;

// The mark is drawn in a circle of radius 100 around the origin.
const MARK_RADIUS = 100;
const SWELL_PATH = "M-100,-37 Q-50,-52 0,-37 T100,-37";
const SWELL_THICKNESS = 10;
const RAY_ORIGIN_Y = -186;
const RAY_ANGLES_DEG = [-26, -13, 0, 13, 26];
const RAY_PATH = `M0,${RAY_ORIGIN_Y} l-26,300 h52 Z`;

const RAY_GRADIENT = `
  <linearGradient id="light" x2="0" y2="1">
    <stop offset="0.33" stop-color="#C9FFF4"/>
    <stop offset="0.6" stop-color="#45D6EE"/>
    <stop offset="1" stop-color="#2490E0" stop-opacity="0.55"/>
  </linearGradient>`;

export const BACKGROUND_SVG = `
  <linearGradient id="water" x2="0" y2="1">
    <stop offset="0" stop-color="#0F62B8"/>
    <stop offset="1" stop-color="#071747"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#water)"/>`;

/** `widthFraction` is the mark's diameter as a fraction of the canvas. */
export function drawMark(widthFraction: number, { isMonochrome = false } = {}): string {
  const center = CANVAS_SIZE / 2;
  const scale = (center * widthFraction) / MARK_RADIUS;
  const rays = RAY_ANGLES_DEG.map(
    (angleDeg) => `<path d="${RAY_PATH}" transform="rotate(${angleDeg} 0 ${RAY_ORIGIN_Y})"/>`,
  );
  return `
    ${RAY_GRADIENT}
    <clipPath id="aboveSurface"><path d="${SWELL_PATH} V-100 H-100 Z"/></clipPath>
    <clipPath id="belowSurface">
      <path d="${SWELL_PATH} V100 H-100 Z" transform="translate(0 ${SWELL_THICKNESS})"/>
    </clipPath>
    <clipPath id="rays">${rays.join("")}</clipPath>
    <g transform="translate(${center} ${center}) scale(${scale})">
      <circle r="${MARK_RADIUS}" fill="white" clip-path="url(#aboveSurface)"/>
      <g clip-path="url(#belowSurface)">
        <circle r="${MARK_RADIUS}" fill="${isMonochrome ? "white" : "url(#light)"}" clip-path="url(#rays)"/>
      </g>
    </g>`;
}

export function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
}
