import { z } from "zod";
import type { RecordStorage } from "@/storage/recordStorage";
import { loadStoredState } from "@/storage/storedState";
import { siteOrderSchema, type SiteOrder } from "./siteOrder";

const preferencesSchema = z.object({
  order: siteOrderSchema,
  comparedSiteIds: z.array(z.string()),
});

/** The list's order and the sites in Compare, kept across restarts. */
export async function createSitePreferences(storage: RecordStorage) {
  const state = await loadStoredState(
    storage,
    { name: "sitePreferences", subject: "settings", version: 1, schema: preferencesSchema },
    { order: "clearest", comparedSiteIds: [] },
  );

  function setOrder(order: SiteOrder): void {
    state.order = order;
  }

  function setComparedSiteIds(siteIds: string[]): void {
    state.comparedSiteIds = [...siteIds];
  }

  return { state, setOrder, setComparedSiteIds };
}
