import { proxy } from "valtio";
import { z } from "zod";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import { loadStoredState } from "@/storage/storedState";
import type { DataDate } from "@core/dataDates";
import { datedLayerIdSchema, layerIdSchema, type DatedLayerId, type LayerId } from "@core/layers";

export const MAX_OPACITY_PERCENT = 100;

const selectionSchema = z.object({
  overlayId: datedLayerIdSchema,
  isBathymetryShaded: z.boolean(),
  hasContours: z.boolean(),
  opacityPercents: z.record(layerIdSchema, z.int().min(0).max(MAX_OPACITY_PERCENT)),
});
type StoredSelection = z.infer<typeof selectionSchema>;

const SELECTION_RECORD: RecordDefinition<StoredSelection> = {
  name: "layerSelection",
  subject: "settings",
  version: 1,
  schema: selectionSchema,
};

export const DEFAULT_SELECTION: StoredSelection = {
  overlayId: "vis",
  isBathymetryShaded: true,
  hasContours: true,
  opacityPercents: { vis: 90, sst: 90, chl: 90, truecolor: 100, currents: 90, bathy: 60 },
};

/** What the user chose. `activeLayers` derives from it what the chart may and can show. */
export async function createLayerSelection(storage: RecordStorage) {
  const state = await loadStoredState(storage, SELECTION_RECORD, DEFAULT_SELECTION);
  /** Not stored, so that every start shows the newest data. */
  const session = proxy<{ pickedDate: DataDate | undefined }>({ pickedDate: undefined });

  function selectOverlay(layerId: DatedLayerId): void {
    state.overlayId = layerId;
  }

  function setBathymetryShaded(isShaded: boolean): void {
    state.isBathymetryShaded = isShaded;
  }

  function toggleContours(): void {
    state.hasContours = !state.hasContours;
  }

  function setOpacityPercent(layerId: LayerId, opacityPercent: number): void {
    state.opacityPercents[layerId] = Math.round(opacityPercent);
  }

  function setPickedDate(date: DataDate | undefined): void {
    session.pickedDate = date;
  }

  return {
    state,
    session,
    selectOverlay,
    setBathymetryShaded,
    toggleContours,
    setOpacityPercent,
    setPickedDate,
  };
}

export type LayerSelection = Awaited<ReturnType<typeof createLayerSelection>>;
