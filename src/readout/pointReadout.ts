import type { CachedPoint } from "@/offline/tiles/cachedPoints";
import type { DataStores } from "@/services/stores";
import type { DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";

export interface PointReadout extends CachedPoint {
  /** The state of `GET /point`. It is not sent while the app is offline. */
  requestStatus: "notSent" | "pending" | "succeeded" | "failed";
  /** Without a bathymetry tile, a missing depth says nothing about the distance to shore. */
  hasBathymetryTile: boolean;
}

interface ReadoutRequest {
  position: Position;
  pickedDate: DataDate | undefined;
  signal: AbortSignal;
  onReadout(readout: PointReadout): void;
}

export function createCachedReadout(cachedPoint: CachedPoint): PointReadout {
  const hasBathymetryTile = !cachedPoint.uncachedLayerIds.includes("bathy");
  return { ...cachedPoint, requestStatus: "notSent", hasBathymetryTile };
}

/** Reports the cached sample at once, and then the server's. */
export async function loadPointReadout(
  { cachedPoints, api, connectivity }: DataStores,
  { position, pickedDate, signal, onReadout }: ReadoutRequest,
): Promise<void> {
  const cachedReadout = createCachedReadout(
    await cachedPoints.readCachedPoint(position, { pickedDate }),
  );
  if (signal.aborted) return;
  if (connectivity.state.isOffline) return onReadout(cachedReadout);

  onReadout({ ...cachedReadout, requestStatus: "pending" });
  const sample = await api.fetchPoint(position, pickedDate, signal).catch(() => null);
  if (signal.aborted) return;

  if (sample) {
    onReadout({
      ...cachedReadout,
      sample,
      coarseLayerIds: [],
      uncachedLayerIds: [],
      requestStatus: "succeeded",
    });
  } else {
    onReadout({ ...cachedReadout, requestStatus: "failed" });
    void connectivity.probeServer();
  }
}
