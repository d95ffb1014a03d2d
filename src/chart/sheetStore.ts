import { proxy, ref } from "valtio";
import type { Position } from "@core/geography";

type OpenSheet =
  { kind: "readout"; position: Position } | { kind: "layers" } | { kind: "download" };

/** The one sheet that is open over the chart. */
export function createSheetStore() {
  const state = proxy<{ sheet: OpenSheet | null }>({ sheet: null });

  function openSheet(sheet: OpenSheet): void {
    state.sheet = ref(sheet);
  }

  function openReadout(position: Position): void {
    openSheet({ kind: "readout", position });
  }

  function closeSheet(): void {
    state.sheet = null;
  }

  return { state, openSheet, openReadout, closeSheet };
}

export type SheetStore = ReturnType<typeof createSheetStore>;
