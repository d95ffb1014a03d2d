import { MAX_PITCH_DEG } from "@core/chartMessages";
import { config, MapLibreMap, setMaxParallelImageRequests, setWorkerUrl } from "maplibre-gl";
import { registerTileProtocols } from "./tiles/tileProtocols";
import { MAP_WORKER_URL } from "./workerUrls";

const MAX_ZOOM = 13;

/** How far a finger may drift during a tap or long press, as it does on a moving boat. */
const CLICK_TOLERANCE_PX = 10;

/** Above any view's tile count, so that stalled downloads never hold up cached tiles. */
const MAX_PARALLEL_TILE_COUNT = 512;

export function createMap(): MapLibreMap {
  setWorkerUrl(MAP_WORKER_URL);
  setMaxParallelImageRequests(MAX_PARALLEL_TILE_COUNT);
  config.MAX_PARALLEL_IMAGE_REQUESTS_PER_FRAME = MAX_PARALLEL_TILE_COUNT;
  registerTileProtocols();
  return new MapLibreMap({
    container: "chart",
    style: { version: 8, sources: {}, layers: [] },
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    maxPitch: MAX_PITCH_DEG,
    clickTolerance: CLICK_TOLERANCE_PX,
    // The app's Data sources screen carries the credits.
    attributionControl: false,
    // The style is type-checked, and validating it would cost time on every state change.
    validateStyle: false,
  });
}
