import pLimit from "p-limit";
import { proxy, ref } from "valtio";
import { z } from "zod";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import {
  collectNameKeys,
  createUniqueDraftSchema,
  getNameKey,
  MAX_SITE_COUNT,
  siteSchema,
  type Site,
  type SiteDraft,
} from "./siteSchema";

const SITES_RECORD: RecordDefinition<{ sites: Site[] }> = {
  name: "sites",
  subject: "sites",
  version: 1,
  schema: z.object({ sites: z.array(siteSchema) }),
};

/** Each action rejects, and changes nothing, when it breaks a rule or its write fails. */
export async function createSiteStore(storage: RecordStorage, createUuid: () => string) {
  const record = await storage.loadRecord(SITES_RECORD);
  const state = proxy({ sites: ref(record?.sites ?? []) });

  // Changes run one at a time, so that each is validated against the result of the previous one.
  const enqueueChange = pLimit(1);

  function commitChange(applyChange: (sites: Site[]) => Site[]): Promise<void> {
    return enqueueChange(async () => {
      const sites = applyChange(state.sites);
      await storage.saveRecord(SITES_RECORD, { sites });
      state.sites = ref(sites);
    });
  }

  function addSites(drafts: SiteDraft[]): Promise<void> {
    return commitChange((sites) => {
      const siteCount = sites.length + drafts.length;
      if (siteCount > MAX_SITE_COUNT) {
        throw new RangeError(`siteCount must be at most ${MAX_SITE_COUNT}, received ${siteCount}`);
      }
      const nameKeys = collectNameKeys(sites);
      const draftSchema = createUniqueDraftSchema(nameKeys);
      const createdAt = new Date().toISOString();
      const addedSites = drafts.map((draft) => {
        const fields = draftSchema.parse(draft);
        nameKeys.add(getNameKey(fields.name));
        return { ...fields, id: createUuid(), createdAt, updatedAt: createdAt };
      });
      return [...sites, ...addedSites];
    });
  }

  function updateSite(siteId: string, draft: SiteDraft): Promise<void> {
    return commitChange((sites) => {
      const otherSites = sites.filter((site) => site.id !== siteId);
      if (otherSites.length === sites.length) throw new Error(`no site has the id ${siteId}`);

      const fields = createUniqueDraftSchema(collectNameKeys(otherSites)).parse(draft);
      const updatedAt = new Date().toISOString();
      return sites.map((site) => (site.id === siteId ? { ...site, ...fields, updatedAt } : site));
    });
  }

  function deleteSite(siteId: string): Promise<void> {
    return commitChange((sites) => sites.filter((site) => site.id !== siteId));
  }

  return { state, addSites, updateSite, deleteSite };
}

export type SiteStore = Awaited<ReturnType<typeof createSiteStore>>;
