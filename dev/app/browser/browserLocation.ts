import type { LocationPermission, LocationProvider } from "@/services/services";
import { browserDialogs } from "./browserDialogs";

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

export const browserLocation: LocationProvider = {
  getPermission,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    await new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 1 });
    });
    return (await getPermission()) === "granted" ? "granted" : "denied";
  },
  watchPosition(onPosition) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      onPosition({ lat: coords.latitude, lon: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  async openSystemSettings() {
    browserDialogs.showNotice({
      title: "Location is blocked",
      message: "Allow location for this page in the browser’s site settings.",
    });
  },
};
