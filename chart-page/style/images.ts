import type { MapLibreMap } from "maplibre-gl";

export const ARROW_IMAGE_ID = "arrow";
export const SITE_IMAGE_ID = "site";

const PIXEL_RATIO = 3;
const HATCH_SIZE_PX = 12;
const ICON_SIZE_PX = 30;
const DIVE_FLAG_RED = "#E5383B";

export function getHatchImageId(isDark: boolean): string {
  return isDark ? "hatch-dark" : "hatch-light";
}

function drawHatch(context: CanvasRenderingContext2D, background: string, stripe: string): void {
  context.fillStyle = background;
  context.fillRect(0, 0, HATCH_SIZE_PX, HATCH_SIZE_PX);
  context.strokeStyle = stripe;
  context.lineWidth = 1.1;
  // The diagonal, and the corners of its neighbours in the adjacent repeats.
  context.stroke(new Path2D("M-1 13 13 -1 M-1 1 1 -1 M11 13 13 11"));
}

function drawArrow(context: CanvasRenderingContext2D): void {
  context.strokeStyle = "#FFFFFF";
  context.lineWidth = 2;
  context.lineCap = "round";
  context.lineJoin = "round";
  context.stroke(new Path2D("M15 26V4 M10 10 15 4 20 10"));
}

/** The diver-down flag in a white ring. */
function drawSiteIcon(context: CanvasRenderingContext2D): void {
  const fillDisc = (radiusPx: number, color: string) => {
    context.beginPath();
    context.arc(ICON_SIZE_PX / 2, ICON_SIZE_PX / 2, radiusPx, 0, 2 * Math.PI);
    context.fillStyle = color;
    context.fill();
  };
  context.shadowColor = "rgba(0, 0, 0, 0.45)";
  context.shadowBlur = 3 * PIXEL_RATIO;
  fillDisc(10.5, "#FFFFFF");
  context.shadowColor = "transparent";
  context.fillStyle = DIVE_FLAG_RED;
  context.fill(new Path2D("M11.2 10.5H21V17.9Z M9 12.1 18.8 19.5H9Z"));
}

export function addStyleImages(map: MapLibreMap): void {
  const addImage = (
    id: string,
    sizePx: number,
    drawImage: (context: CanvasRenderingContext2D) => void,
  ) => {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = sizePx * PIXEL_RATIO;
    const context = canvas.getContext("2d", { willReadFrequently: true });
    if (!context) throw new Error(`no 2D canvas context for image ${id}`);

    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    drawImage(context);
    map.addImage(id, context.getImageData(0, 0, canvas.width, canvas.height), {
      pixelRatio: PIXEL_RATIO,
    });
  };
  addImage(getHatchImageId(false), HATCH_SIZE_PX, (context) =>
    drawHatch(context, "#DCE4EAD9", "#93A4B2"),
  );
  addImage(getHatchImageId(true), HATCH_SIZE_PX, (context) =>
    drawHatch(context, "#2A3945D9", "#566A7A"),
  );
  addImage(ARROW_IMAGE_ID, ICON_SIZE_PX, drawArrow);
  addImage(SITE_IMAGE_ID, ICON_SIZE_PX, drawSiteIcon);
}
