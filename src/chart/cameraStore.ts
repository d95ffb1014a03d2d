import { isEqual } from "es-toolkit";
import { proxy } from "valtio";
import type { BaseStores } from "@/services/baseStores";
import type { RecordDefinition } from "@/storage/recordStorage";
import { loadStoredState } from "@/storage/storedState";
import { cameraSchema, MAX_PITCH_DEG, type Camera, type CameraTarget } from "@core/chartMessages";
import type { BoundingBox, Position } from "@core/geography";
import type { PageConnection } from "./pageConnection";
import type { SheetStore } from "./sheetStore";

const WORLD_CENTER = { lat: 15, lon: -60, zoom: 1 };

/** About 110 km across a phone: a site and the water within a boat ride of it. */
const POSITION_ZOOM = 8;

const CAMERA_ANGLES_RECORD: RecordDefinition<Pick<Camera, "bearingDeg" | "pitchDeg">> = {
  name: "cameraAngles",
  subject: "settings",
  version: 1,
  schema: cameraSchema.pick({ bearingDeg: true, pitchDeg: true }),
};

interface CameraDependencies extends Pick<BaseStores, "storage" | "settings"> {
  chartPage: PageConnection;
  chartSheet: SheetStore;
}

export async function createCameraStore({
  storage,
  settings,
  chartPage,
  chartSheet,
}: CameraDependencies) {
  const storedAngles = await loadStoredState(storage, CAMERA_ANGLES_RECORD, {
    bearingDeg: 0,
    pitchDeg: 0,
  });
  const initialCamera: Camera = { ...(settings.state.lastCenter ?? WORLD_CENTER), ...storedAngles };

  /** The last settled view. `bounds` is null until the page has reported one. */
  const view = proxy<{ camera: Camera; bounds: BoundingBox | null }>({
    camera: initialCamera,
    bounds: null,
  });
  /** Changes throughout a gesture. `moveCount` leaves out the page's initial positioning. */
  const liveView = proxy({ camera: initialCamera, moveCount: 0 });
  const pendingTargets: CameraTarget[] = [];

  function moveCamera(target: CameraTarget, isAnimated = true): void {
    if (chartPage.state.status === "ready") {
      chartPage.postMessage({ type: "setCamera", target, isAnimated });
    } else {
      pendingTargets.push(target);
    }
  }

  /** Gives a newly loaded page the last camera, and then the moves requested while it loaded. */
  function restoreCamera(): void {
    moveCamera({ kind: "camera", camera: liveView.camera }, false);
    for (const target of pendingTargets.splice(0)) moveCamera(target, false);
  }

  function recordView(camera: Camera, bounds: BoundingBox, isSettled: boolean): void {
    if (view.bounds && !isEqual(camera, liveView.camera)) liveView.moveCount += 1;
    liveView.camera = camera;
    if (!isSettled) return;

    view.camera = camera;
    view.bounds = bounds;
    settings.setLastCenter(camera);
    storedAngles.bearingDeg = camera.bearingDeg;
    storedAngles.pitchDeg = camera.pitchDeg;
  }

  /** Puts a position under the crosshair. The chart zooms in if needed, and never out. */
  function showPosition({ lat, lon }: Position, { isAnimated = true } = {}): void {
    const zoom = Math.max(liveView.camera.zoom, POSITION_ZOOM);
    chartSheet.closeSheet();
    moveCamera({ kind: "camera", camera: { lat, lon, zoom } }, isAnimated);
  }

  function showBounds(bounds: BoundingBox): void {
    chartSheet.closeSheet();
    moveCamera({ kind: "bounds", bounds });
  }

  function setTilted(isTilted: boolean): void {
    moveCamera({ kind: "camera", camera: { pitchDeg: isTilted ? MAX_PITCH_DEG : 0 } });
  }

  function resetBearing(): void {
    moveCamera({ kind: "camera", camera: { bearingDeg: 0 } });
  }

  return {
    view,
    liveView,
    moveCamera,
    restoreCamera,
    recordView,
    showPosition,
    showBounds,
    setTilted,
    resetBearing,
  };
}

export type CameraStore = Awaited<ReturnType<typeof createCameraStore>>;
