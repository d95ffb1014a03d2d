import { debounce, minBy } from "es-toolkit";
import type { MapLibreMap, Point } from "maplibre-gl";
import { postToApp } from "./appBridge";
import { getChartState } from "./chartState";
import { projectPosition } from "./view/camera";
import { convertToPosition } from "./view/chartView";

/** Half of a 44 pt touch target. */
const TAP_RADIUS_PX = 22;

/** The first tap of a double tap, which zooms, also fires `click`. */
const DOUBLE_TAP_TIMEOUT_MS = 250;

function reportTap(map: MapLibreMap, point: Point): void {
  const siteDistances = getChartState().markers.sites.map((site) => ({
    siteId: site.id,
    distancePx: projectPosition(map, site).dist(point),
  }));
  const nearestSite = minBy(siteDistances, ({ distancePx }) => distancePx);
  const { clientWidth, clientHeight } = map.getContainer();

  if (nearestSite && nearestSite.distancePx <= TAP_RADIUS_PX) {
    postToApp({ type: "sitePress", siteId: nearestSite.siteId });
  } else if (Math.hypot(point.x - clientWidth / 2, point.y - clientHeight / 2) <= TAP_RADIUS_PX) {
    postToApp({ type: "centerPress", position: convertToPosition(map.getCenter()) });
  } else {
    postToApp({ type: "backgroundPress" });
  }
}

export function reportGestures(map: MapLibreMap): void {
  const reportSingleTap = debounce((point: Point) => reportTap(map, point), DOUBLE_TAP_TIMEOUT_MS);
  let isLongPress = false;

  map.getCanvasContainer().addEventListener("pointerdown", () => {
    isLongPress = false;
    reportSingleTap.cancel();
  });
  // MapLibre fires this from its own timer on iOS and Android alike, and cancels the timer when the
  // touch moves beyond `clickTolerance` or a second finger lands.
  map.on("contextmenu", ({ lngLat }) => {
    isLongPress = true;
    postToApp({ type: "longPress", position: convertToPosition(lngLat) });
  });
  map.on("click", ({ point }) => {
    if (!isLongPress) reportSingleTap(point);
  });
}
