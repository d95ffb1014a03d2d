import type { Services } from "@/services/services";
import { createLoadFailureNotifier } from "@/storage/loadFailureNotice";
import { createRecordStorage } from "@/storage/recordStorage";
import { createFakeBilling } from "./billing/fakeBilling";
import { createBrowserServices } from "./browser/browserServices";

// Sample and live data share no AsyncStorage key and no tile directory.
const DATA_MODE = process.env.EXPO_PUBLIC_DATA_MODE ?? "sample";
const STORAGE_KEY_PREFIX = `photic-${DATA_MODE}:`;
const TILE_DIRECTORY_NAME = `tiles-${DATA_MODE}`;

export async function createDevServices() {
  const platformServices = createBrowserServices(TILE_DIRECTORY_NAME);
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
