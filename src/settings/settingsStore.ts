import { z } from "zod";
import { unitSystemSchema, type UnitSystem } from "@/i18n/units";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import { loadStoredState } from "@/storage/storedState";
import { positionSchema } from "@core/geography";
import { clampToRange } from "@core/numbers";

export const MIN_CACHE_CAP_MB = 200;
export const MAX_CACHE_CAP_MB = 5000;

const chartCenterSchema = positionSchema.extend({ zoom: z.number() });
type ChartCenter = z.infer<typeof chartCenterSchema>;

const settingsSchema = z.object({
  units: unitSystemSchema,
  cacheCapMB: z.int().min(MIN_CACHE_CAP_MB).max(MAX_CACHE_CAP_MB),
  /** Null until the chart has been viewed. */
  lastCenter: chartCenterSchema.nullable(),
});
type Settings = z.infer<typeof settingsSchema>;

const SETTINGS_RECORD: RecordDefinition<Settings> = {
  name: "settings",
  subject: "settings",
  version: 1,
  schema: settingsSchema,
};

export const DEFAULT_SETTINGS: Settings = { units: "metric", cacheCapMB: 1024, lastCenter: null };

export async function createSettingsStore(storage: RecordStorage) {
  const state = await loadStoredState(storage, SETTINGS_RECORD, DEFAULT_SETTINGS);

  function setUnits(units: UnitSystem): void {
    state.units = units;
  }

  function setCacheCapMB(cacheCapMB: number): void {
    state.cacheCapMB = clampToRange(Math.round(cacheCapMB), MIN_CACHE_CAP_MB, MAX_CACHE_CAP_MB);
  }

  function setLastCenter({ lat, lon, zoom }: ChartCenter): void {
    state.lastCenter = { lat, lon, zoom };
  }

  return { state, setUnits, setCacheCapMB, setLastCenter };
}
