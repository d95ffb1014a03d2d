import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { z } from "zod";
import { logger } from "@/services/logger";

/** What a record holds, in the terms of the notice that reports it as unreadable. */
export type RecordSubject = "sites" | "settings" | "subscription" | "offlineData";

export interface RecordDefinition<Value> {
  name: string;
  subject: RecordSubject;
  version: number;
  schema: z.ZodType<Value>;
}

type LoadFailure = "invalid" | "newerVersion" | "readError";

export type LoadFailureHandler = (subject: RecordSubject, failure: LoadFailure) => void;

type LoadResult<Value> = { value: Value | null } | { failure: LoadFailure };

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

function parseRecord<Value>(definition: RecordDefinition<Value>, json: string): LoadResult<Value> {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(json));
    if (version > definition.version) return { failure: "newerVersion" };
    return { value: definition.schema.parse(value) };
  } catch {
    return { failure: "invalid" };
  }
}

/** Versioned, validated JSON records in AsyncStorage. Load a record before saving it. */
export function createRecordStorage(keyPrefix: string, onLoadFailure: LoadFailureHandler) {
  const failuresByKey = new Map<string, LoadFailure>();

  /** Resolves to null when the record is absent or unreadable. */
  async function loadRecord<Value>(definition: RecordDefinition<Value>): Promise<Value | null> {
    const key = keyPrefix + definition.name;
    const result: LoadResult<Value> = await AsyncStorage.getItem(key).then(
      (json) => (json === null ? { value: null } : parseRecord(definition, json)),
      () => ({ failure: "readError" }),
    );
    if ("value" in result) return result.value;

    logger.warn(`record ${definition.name} failed to load: ${result.failure}`);
    failuresByKey.set(key, result.failure);
    onLoadFailure(definition.subject, result.failure);
    return null;
  }

  /** An invalid record is copied to a backup key. One that a later start can read is kept in place. */
  async function preserveUnreadableRecord(key: string): Promise<void> {
    const failure = failuresByKey.get(key);
    if (failure === undefined) return;
    if (failure !== "invalid") throw new Error(`record ${key} is read-only after ${failure}`);

    const json = await AsyncStorage.getItem(key);
    if (json !== null) await AsyncStorage.setItem(`${key}.backup.${Date.now()}`, json);
    failuresByKey.delete(key);
  }

  // One write at a time, so that a backup completes before a later write replaces its record.
  const enqueueWrite = pLimit(1);

  /** Rejects when the record was not written. */
  function saveRecord<Value>(definition: RecordDefinition<Value>, value: Value): Promise<void> {
    const key = keyPrefix + definition.name;
    const json = JSON.stringify({ version: definition.version, value });
    return enqueueWrite(async () => {
      await preserveUnreadableRecord(key);
      await AsyncStorage.setItem(key, json);
    });
  }

  return { loadRecord, saveRecord };
}

export type RecordStorage = ReturnType<typeof createRecordStorage>;
