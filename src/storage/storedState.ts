import { cloneDeep } from "es-toolkit";
import { proxy, subscribe } from "valtio";
import { logger } from "@/services/logger";
import type { RecordDefinition, RecordStorage } from "./recordStorage";

/** Never rejects. For a record whose failed write the user need not be told of. */
export async function saveRecordOrLog<Value>(
  storage: RecordStorage,
  definition: RecordDefinition<Value>,
  value: Value,
): Promise<void> {
  await storage.saveRecord(definition, value).catch((error: unknown) => {
    logger.error(`record ${definition.name} failed to save`, error);
  });
}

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
  subscribe(state, () => saveRecordOrLog(storage, definition, state));
  return state;
}
