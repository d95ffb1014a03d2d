import { cloneDeep } from "es-toolkit";
import { proxy, subscribe } from "valtio";
import { logger } from "@/services/logger";
import type { RecordDefinition, RecordStorage } from "./recordStorage";

/**
 * Loads a record into a valtio proxy and saves it after every change. A failed save is retried by
 * the next change. Call `saveRecord` instead where the user must learn of a failure.
 */
export async function loadStoredState<State extends object>(
  storage: RecordStorage,
  definition: RecordDefinition<State>,
  defaultState: State,
): Promise<State> {
  const state = proxy((await storage.loadRecord(definition)) ?? cloneDeep(defaultState));
  subscribe(state, () => {
    storage.saveRecord(definition, state).catch((error: unknown) => {
      logger.error(`record ${definition.name} failed to save`, error);
    });
  });
  return state;
}
