import { useEffect, useState } from "react";
import { subscribe } from "valtio";
import { createCachedReadout, type PointReadout } from "@/readout/pointReadout";
import { useStores } from "@/services/storesContext";
import type { ValueLayerId } from "@core/layers";

/** Samples the cached tiles under the crosshair as the chart moves. `layerIds` must be stable. */
export function useCrosshairReadout(layerIds: readonly ValueLayerId[]): PointReadout | null {
  const stores = useStores();
  const [readout, setReadout] = useState<PointReadout | null>(null);

  useEffect(() => {
    const { chart, activeLayers, cachedPoints, tileCache, premium } = stores;
    let latestReadId = 0;

    async function readCenter(): Promise<void> {
      latestReadId += 1;
      const readId = latestReadId;
      const { pickedDate } = activeLayers.state;
      const { camera } = chart.liveView;
      const cachedPoint = await cachedPoints.readCachedPoint(camera, {
        pickedDate,
        layerIds,
        chartZoom: camera.zoom,
      });
      if (readId === latestReadId) setReadout(createCachedReadout(cachedPoint));
    }

    void readCenter();
    const inputs = [chart.liveView, activeLayers.state, tileCache.state, premium.state];
    const subscriptions = inputs.map((input) => subscribe(input, readCenter));
    return () => {
      latestReadId += 1;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [stores, layerIds]);

  return readout;
}
