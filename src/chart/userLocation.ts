import { proxy } from "valtio";
import { watchForeground } from "@/services/appLifecycle";
import { logger } from "@/services/logger";
import type { LocationPermission, LocationProvider, Unsubscribe } from "@/services/services";
import type { Position } from "@core/geography";
import type { CameraStore } from "./cameraStore";

const FIX_TIMEOUT_MS = 20_000;

/** The stage of a request to centre the chart on the user. */
type LocateStatus = "idle" | "requesting" | "denied" | "searching" | "timedOut";

interface UserLocationDependencies {
  location: LocationProvider;
  chart: Pick<CameraStore, "liveView" | "showPosition">;
  isFirstLaunch: boolean;
  signal: AbortSignal;
}

function handlePermissionError(error: unknown): LocationPermission {
  logger.warn("location permission query failed", error);
  return "denied";
}

export function createUserLocation({
  location,
  chart,
  isFirstLaunch,
  signal,
}: UserLocationDependencies) {
  const state = proxy<{ position: Position | null; status: LocateStatus }>({
    position: null,
    status: "idle",
  });
  let unsubscribe: Unsubscribe | null = null;
  let fixTimer: ReturnType<typeof setTimeout> | undefined;
  let moveCountAtSearchStart = 0;

  function setStatus(status: LocateStatus): void {
    clearTimeout(fixTimer);
    state.status = status;
  }

  function handlePosition(position: Position): void {
    state.position = position;
    if (state.status !== "searching" && state.status !== "timedOut") return;

    setStatus("idle");
    // A late fix must not pull the chart away from where the user has since moved it.
    if (chart.liveView.moveCount === moveCountAtSearchStart) chart.showPosition(position);
  }

  function stopWatching(): void {
    unsubscribe?.();
    unsubscribe = null;
    // A boat moves on while the app is in the background, so the last fix would be wrong.
    state.position = null;
  }

  function applyPermission(permission: LocationPermission): LocationPermission {
    if (permission === "granted" && !signal.aborted) {
      if (state.status === "denied") setStatus("idle");
      unsubscribe ??= location.watchPosition(handlePosition);
    }
    return permission;
  }

  function checkPermission(): Promise<LocationPermission> {
    return location.getPermission().then(applyPermission, handlePermissionError);
  }

  /** Once permission is granted, `state.position` follows the device. */
  function requestPermission(): Promise<LocationPermission> {
    return location.requestPermission().then(applyPermission, handlePermissionError);
  }

  async function centerOnUser(): Promise<void> {
    // A watch that started while location services were off has failed and must start again.
    if (!state.position) stopWatching();
    if ((await requestPermission()) !== "granted") return setStatus("denied");

    setStatus("searching");
    moveCountAtSearchStart = chart.liveView.moveCount;
    fixTimer = setTimeout(() => setStatus("timedOut"), FIX_TIMEOUT_MS);
    if (state.position) handlePosition(state.position);
  }

  function resetStatus(): void {
    setStatus("idle");
  }

  void checkPermission().then((permission) => {
    if (!isFirstLaunch || permission === "denied") return;
    if (permission === "undetermined") setStatus("requesting");
    return centerOnUser();
  });
  watchForeground((isForeground) => {
    if (isForeground) void checkPermission();
    else stopWatching();
  }, signal);
  signal.addEventListener("abort", () => {
    unsubscribe?.();
    clearTimeout(fixTimer);
  });

  return { state, requestPermission, centerOnUser, resetStatus };
}
