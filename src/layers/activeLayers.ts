import { proxy, subscribe } from "valtio";
import type { CameraStore } from "@/chart/cameraStore";
import { canPickDate, canUseLayer } from "@/premium/accessRules";
import type { DataStores } from "@/services/stores";
import type { DataDate } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import { findPublishedDate } from "./layerDates";
import type { LayerSelection } from "./layerSelection";

export interface ActiveLayersState {
  overlayId: DatedLayerId;
  /** The day that the user picked, while the entitlement allows it. */
  pickedDate: DataDate | undefined;
  /** The overlay's date when no day is picked. */
  defaultDate: DataDate | null;
  overlayDate: DataDate | null;
  /** The date of the contours, whichever overlay is active. */
  visibilityDate: DataDate | null;
}

/** Derives the drawn overlay and dates from the selection, the entitlement and the connection. */
export function createActiveLayers(
  { catalog, premium, connectivity, tileCache }: DataStores,
  selection: LayerSelection,
  view: CameraStore["view"],
) {
  function getDefaultDate(layerId: DatedLayerId): DataDate | null {
    const latestDate = catalog.findLayer(layerId)?.latestDate ?? null;
    if (connectivity.isServerReachable() || !view.bounds) return latestDate;

    const viewport = { bounds: view.bounds, zoom: view.camera.zoom };
    return tileCache.findCachedDate(layerId, viewport) ?? latestDate;
  }

  function getPickedDate(overlayId: DatedLayerId): DataDate | undefined {
    const { pickedDate } = selection.session;
    const layer = catalog.findLayer(overlayId);
    if (!pickedDate || !layer?.latestDate) return undefined;

    const hasData = findPublishedDate(layer, pickedDate) !== null;
    const isEntitled = canPickDate(pickedDate, layer.latestDate, premium.state.isPremium);
    return hasData && isEntitled ? pickedDate : undefined;
  }

  function deriveState(): ActiveLayersState {
    const selectedId = selection.state.overlayId;
    const overlayId = canUseLayer(selectedId, premium.state.isPremium) ? selectedId : "vis";
    const pickedDate = getPickedDate(overlayId);
    const getLayerDate = (layerId: DatedLayerId) => {
      const layer = catalog.findLayer(layerId);
      return pickedDate && layer ? findPublishedDate(layer, pickedDate) : getDefaultDate(layerId);
    };
    return {
      overlayId,
      pickedDate,
      defaultDate: getDefaultDate(overlayId),
      overlayDate: getLayerDate(overlayId),
      visibilityDate: getLayerDate("vis"),
    };
  }

  const state = proxy(deriveState());
  const inputs = [
    selection.state,
    selection.session,
    view,
    catalog.state,
    premium.state,
    connectivity.state,
    tileCache.state,
  ];
  // valtio ignores the assignment of an equal value, so a pan that changes no date renders nothing.
  for (const input of inputs) subscribe(input, () => Object.assign(state, deriveState()));

  /** Picking the default date clears the pick, so that the chart follows new days again. */
  function pickDate(date: DataDate): void {
    selection.setPickedDate(date === state.defaultDate ? undefined : date);
  }

  return { state, pickDate };
}
