import { useSnapshot } from "valtio";
import { useStores } from "@/services/storesContext";
import type { LayerId } from "@core/layers";

/** Returns undefined until the server has answered once. */
export function useLayer(layerId: LayerId) {
  return useSnapshot(useStores().catalog.state).layers.find(({ id }) => id === layerId);
}
