import { pick, throttle } from "es-toolkit";
import { proxy, ref } from "valtio";
import { z } from "zod";
import type { SiteStore } from "@/sites/siteStore";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import { saveRecordOrLog } from "@/storage/storedState";
import type { Position } from "@core/geography";
import { getPositionKey, siteConditionsSchema, type SiteConditions } from "./siteConditions";

const COMMIT_INTERVAL_MS = 300;

type ConditionsByPosition = Record<string, SiteConditions>;

const CONDITIONS_RECORD: RecordDefinition<ConditionsByPosition> = {
  name: "siteConditions",
  subject: "offlineData",
  version: 1,
  schema: z.record(z.string(), siteConditionsSchema),
};

/** The stored histories, latest values and seasons. They load after the first frame. */
export function createConditionsStore(
  storage: RecordStorage,
  sites: SiteStore,
  signal: AbortSignal,
) {
  const state = proxy({ byPosition: ref<ConditionsByPosition>({}) });
  let pendingChanges: ConditionsByPosition = {};

  const loadCompletion = storage.loadRecord(CONDITIONS_RECORD).then((byPosition) => {
    if (byPosition) state.byPosition = ref(byPosition);
  });

  function getConditions(position: Position): SiteConditions {
    const positionKey = getPositionKey(position);
    return pendingChanges[positionKey] ?? state.byPosition[positionKey] ?? {};
  }

  /** Publishes and saves the pending changes, and drops the positions that no site has. */
  function commitChanges(): void {
    const positionKeys = sites.state.sites.map(getPositionKey);
    const byPosition = pick({ ...state.byPosition, ...pendingChanges }, positionKeys);
    const hasRemovals = Object.keys(state.byPosition).some((key) => !(key in byPosition));
    if (!hasRemovals && Object.keys(pendingChanges).length === 0) return;

    pendingChanges = {};
    state.byPosition = ref(byPosition);
    void saveRecordOrLog(storage, CONDITIONS_RECORD, byPosition);
  }

  const scheduleCommit = throttle(commitChanges, COMMIT_INTERVAL_MS, { signal });

  /** Requires `loadCompletion` to have resolved. */
  function updateConditions(position: Position, changes: SiteConditions): void {
    pendingChanges[getPositionKey(position)] = { ...getConditions(position), ...changes };
    scheduleCommit();
  }

  return { state, loadCompletion, getConditions, updateConditions, commitChanges };
}

export type ConditionsStore = ReturnType<typeof createConditionsStore>;
