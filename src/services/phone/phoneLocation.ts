import * as Location from "expo-location";
import { Linking } from "react-native";
import { logger } from "@/services/logger";
import type { LocationPermission, LocationProvider, Unsubscribe } from "@/services/services";
import type { Position } from "@core/geography";

/** An older position would place a moving boat in the wrong visibility cell. */
const MAX_LAST_KNOWN_AGE_MS = 5 * 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  // Below High, Android relies on Wi-Fi and cell towers, and there are none at sea.
  accuracy: Location.Accuracy.High,
  distanceInterval: 25,
  timeInterval: 5000,
  // Android would ask to enable network location on every start, and refuse GPS if declined.
  mayShowUserSettingsDialog: false,
};

function logFailure(error: unknown): null {
  logger.info("the position is unavailable", error);
  return null;
}

/** Reports the last known position, unless a fix arrives first, and then each fix. */
function watchPosition(onPosition: (position: Position) => void): Unsubscribe {
  let isStopped = false;
  let hasReported = false;

  function reportLocation({ coords }: Location.LocationObject): void {
    if (isStopped) return;
    hasReported = true;
    onPosition({ lat: coords.latitude, lon: coords.longitude });
  }

  Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }).then((location) => {
    if (location && !hasReported) reportLocation(location);
  }, logFailure);
  const watchStart = Location.watchPositionAsync(WATCH_OPTIONS, reportLocation).catch(logFailure);

  return () => {
    isStopped = true;
    void watchStart.then((subscription) => subscription?.remove());
  };
}

async function getPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function requestPermission(): Promise<LocationPermission> {
  // Android would prompt a user who has allowed only the approximate location again.
  if ((await getPermission()) === "granted") return "granted";
  return (await Location.requestForegroundPermissionsAsync()).status;
}

export const phoneLocation: LocationProvider = {
  getPermission,
  requestPermission,
  openSystemSettings: () => Linking.openSettings(),
  watchPosition,
};
