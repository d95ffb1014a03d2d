import { randomUUID } from "node:crypto";
import { createSiteStore } from "@/sites/siteStore";
import { createRecordStorage } from "@/storage/recordStorage";
import { STORAGE_KEY_PREFIX, writeRecords } from "@tests/src/support/storedRecords";

/** Without `savedSites`, the store loads whatever AsyncStorage holds. */
export async function openSiteStore(savedSites = undefined) {
  if (savedSites) await writeRecords({ sites: { sites: savedSites } });
  const onLoadFailure = jest.fn();
  const storage = createRecordStorage(STORAGE_KEY_PREFIX, onLoadFailure);
  return { ...(await createSiteStore(storage, randomUUID)), onLoadFailure };
}
