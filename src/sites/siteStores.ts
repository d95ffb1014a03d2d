import { randomUUID } from "expo-crypto";
import type { BaseStores } from "@/services/baseStores";
import { createSiteStore } from "./siteStore";

export async function createSiteStores({ storage }: BaseStores) {
  return { sites: await createSiteStore(storage, randomUUID) };
}
