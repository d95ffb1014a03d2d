import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";
import { useIsOffline } from "@/api/useIsOffline";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { loadPointReadout, type PointReadout } from "@/readout/pointReadout";
import { useStores } from "@/services/storesContext";
import type { Position } from "@core/geography";

/** Keeps the previous readout until the next one is read, so that the sheet does not flash. */
export function usePointReadout(position: Position) {
  const stores = useStores();
  const { pickedDate, overlayDate } = useSnapshot(stores.activeLayers.state);
  const isOffline = useIsOffline();
  const isPremium = useIsPremium();
  const [readout, setReadout] = useState<PointReadout | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  // The dependencies after `pickedDate` are not read here. A change of one repeats the load.
  useEffect(() => {
    const controller = new AbortController();
    void loadPointReadout(stores, {
      position,
      pickedDate,
      chartZoom: stores.chart.liveView.camera.zoom,
      signal: controller.signal,
      onReadout: setReadout,
    });
    return () => controller.abort();
  }, [stores, position, pickedDate, overlayDate, isOffline, isPremium, retryCount]);

  return { readout, retryRequest: () => setRetryCount(retryCount + 1) };
}
