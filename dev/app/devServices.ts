import Constants from "expo-constants";
import { NativeModules, Platform } from "react-native";
import { createPhoneServices } from "@/services/phone/phoneServices";
import type { Services } from "@/services/services";
import { createLoadFailureNotifier } from "@/storage/loadFailureNotice";
import { createRecordStorage } from "@/storage/recordStorage";
import { createFakeBilling } from "./billing/fakeBilling";
import { createBrowserServices } from "./browser/browserServices";

// Sample and live data share no AsyncStorage key and no tile directory.
const DATA_MODE = process.env.EXPO_PUBLIC_DATA_MODE ?? "sample";
const STORAGE_KEY_PREFIX = `photic-${DATA_MODE}:`;
const TILE_DIRECTORY_NAME = `tiles-${DATA_MODE}`;

/** The API runs on the same host as Metro. */
function getDevServerUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  // Expo Go gets its manifest from Metro. A debug build embeds one without hostUri.
  const metroUrl: string = hostUri
    ? `http://${hostUri}`
    : NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${new URL(metroUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export async function createDevServices() {
  const platformServices =
    Platform.OS === "web"
      ? createBrowserServices(TILE_DIRECTORY_NAME)
      : createPhoneServices(getDevServerUrl(), TILE_DIRECTORY_NAME);
  const fakeBilling = await createFakeBilling(
    createRecordStorage(STORAGE_KEY_PREFIX, createLoadFailureNotifier(platformServices.dialogs)),
  );
  const services: Services = {
    ...platformServices,
    storageKeyPrefix: STORAGE_KEY_PREFIX,
    billing: fakeBilling.billing,
  };
  return { services, fakeBilling };
}
