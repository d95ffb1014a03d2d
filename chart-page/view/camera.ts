import type { Camera, CameraTarget } from "@core/chartMessages";
import { getLongitudeSpan, wrapLongitude, type Position } from "@core/geography";
import { isUndefined, omitBy } from "es-toolkit";
import type { AnimationOptions, MapLibreMap, Point } from "maplibre-gl";

const ANIMATION_DURATION_MS = 700;
const BOUNDS_PADDING_PX = 32;

/** A revealed position keeps this distance from the edges of the visible area. */
const REVEAL_MARGIN_PX = 16;

/** Projects onto the copy of the world that is nearest to the centre of the view. */
export function projectPosition(map: MapLibreMap, { lat, lon }: Position): Point {
  const centerLon = map.getCenter().lng;
  return map.project([centerLon + wrapLongitude(lon - centerLon), lat]);
}

function moveToCamera(
  map: MapLibreMap,
  camera: Partial<Camera>,
  animation: AnimationOptions,
): void {
  const { lat = map.getCenter().lat, lon = map.getCenter().lng } = camera;
  // An option that is omitted keeps its current value.
  const definedOptions = omitBy(
    { zoom: camera.zoom, bearing: camera.bearingDeg, pitch: camera.pitchDeg },
    isUndefined,
  );
  // flyTo zooms out over a long distance, where easeTo would request every tile on the way.
  map.flyTo({ center: [lon, lat], ...definedOptions, ...animation });
}

function revealPosition(
  map: MapLibreMap,
  { position, topInsetPx, bottomInsetPx }: Extract<CameraTarget, { kind: "reveal" }>,
  animation: AnimationOptions,
): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const { x, y } = projectPosition(map, position);
  const edgeDistancePx = Math.min(
    x,
    clientWidth - x,
    y - topInsetPx,
    clientHeight - bottomInsetPx - y,
  );
  if (edgeDistancePx >= REVEAL_MARGIN_PX) return;

  // Unlike padding, an offset does not persist, so the camera's centre stays under the crosshair.
  map.easeTo({ center: position, offset: [0, (topInsetPx - bottomInsetPx) / 2], ...animation });
}

export function moveCamera(map: MapLibreMap, target: CameraTarget, isAnimated: boolean): void {
  const animation = { animate: isAnimated, duration: isAnimated ? ANIMATION_DURATION_MS : 0 };
  switch (target.kind) {
    case "camera":
      return moveToCamera(map, target.camera, animation);
    case "reveal":
      return revealPosition(map, target, animation);
    case "bounds": {
      const [west, south, , north] = target.bounds;
      map.fitBounds([west, south, west + getLongitudeSpan(target.bounds), north], {
        padding: BOUNDS_PADDING_PX,
        ...animation,
      });
    }
  }
}
