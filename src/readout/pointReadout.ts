import type { CachedPoint } from "@/offline/tiles/cachedPoints";
import type { DataStores } from "@/services/stores";
import type { DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { locateCell } from "@core/valueGrid";

export interface PointReadout extends CachedPoint {
  /** The state of `GET /point`. It is not sent while the app is offline. */
  requestStatus: "notSent" | "pending" | "succeeded" | "failed";
  /** Without a bathymetry tile, a missing depth says nothing about the distance to shore. */
  hasBathymetryTile: boolean;
}

interface ReadoutRequest {
  position: Position;
  pickedDate: DataDate | undefined;
  chartZoom: number;
  signal: AbortSignal;
  onReadout(readout: PointReadout): void;
}

export function createCachedReadout(cachedPoint: CachedPoint): PointReadout {
  const hasBathymetryTile = !cachedPoint.uncachedLayerIds.includes("bathy");
  return { ...cachedPoint, requestStatus: "notSent", hasBathymetryTile };
}

async function checkBathymetryTile(
  { catalog, valueTiles }: DataStores,
  { position, signal }: ReadoutRequest,
): Promise<boolean> {
  const { tile } = locateCell(position, catalog.getMaxZoom("bathy"));
  const result = await valueTiles.readValueTile(
    { ...tile, layerId: "bathy", date: null },
    { signal },
  );
  return result !== "unavailable";
}

/** Reports the cached sample at once, and then the server's. */
export async function loadPointReadout(stores: DataStores, request: ReadoutRequest): Promise<void> {
  const { cachedPoints, api, connectivity } = stores;
  const { position, pickedDate, chartZoom, signal, onReadout } = request;
  let readout = createCachedReadout(
    await cachedPoints.readCachedPoint(position, { pickedDate, chartZoom }),
  );

  function updateReadout(changes: Partial<PointReadout>): void {
    readout = { ...readout, ...changes };
    if (!signal.aborted) onReadout(readout);
  }

  if (connectivity.state.isOffline) return updateReadout({ requestStatus: "notSent" });

  updateReadout({ requestStatus: "pending" });
  const sample = await api.fetchPoint(position, pickedDate, signal).catch(() => null);
  if (signal.aborted) return;
  if (!sample) {
    void connectivity.probeServer();
    return updateReadout({ requestStatus: "failed" });
  }

  updateReadout({ sample, coarseLayerIds: [], uncachedLayerIds: [], requestStatus: "succeeded" });
  if (sample.depthM === null && !readout.hasBathymetryTile) {
    updateReadout({ hasBathymetryTile: await checkBathymetryTile(stores, request) });
  }
}
