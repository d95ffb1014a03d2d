import { useCallback, useSyncExternalStore } from "react";
import { subscribe } from "valtio";
import { useStores } from "@/services/storesContext";
import type { Camera } from "@core/chartMessages";

/** Renders again only when the result of `predicate` changes, not on every camera move. */
export function useCameraCondition(predicate: (camera: Camera) => boolean): boolean {
  const { liveView } = useStores().chart;
  return useSyncExternalStore(
    useCallback((onChange) => subscribe(liveView, onChange), [liveView]),
    () => predicate(liveView.camera),
  );
}
