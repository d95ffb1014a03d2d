import { isEqual } from "es-toolkit";
import { z } from "zod";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import { loadStoredState } from "@/storage/storedState";
import { layerListSchema, type Layer } from "@core/apiSchemas";
import { LAYER_DEFINITIONS, type LayerId } from "@core/layers";

const LAYER_CATALOG_RECORD: RecordDefinition<{ layers: Layer[] }> = {
  name: "layers",
  subject: "offlineData",
  version: 1,
  schema: z.object({ layers: layerListSchema }),
};

/** The server's `maxZoom`, or the layer table's until the server has answered. */
export function findMaxZoom(
  layers: readonly Pick<Layer, "id" | "maxZoom">[],
  layerId: LayerId,
): number {
  return (layers.find(({ id }) => id === layerId) ?? LAYER_DEFINITIONS[layerId]).maxZoom;
}

/** The last response of `GET /layers`. It is empty until the server has answered once. */
export async function createLayerCatalog(storage: RecordStorage) {
  const state = await loadStoredState(storage, LAYER_CATALOG_RECORD, { layers: [] });

  function findLayer(layerId: LayerId): Layer | undefined {
    return state.layers.find((layer) => layer.id === layerId);
  }

  function getMaxZoom(layerId: LayerId): number {
    return findMaxZoom(state.layers, layerId);
  }

  function setLayers(layers: Layer[]): void {
    if (!isEqual(layers, state.layers)) state.layers = layers;
  }

  return { state, findLayer, getMaxZoom, setLayers };
}

export type LayerCatalog = Awaited<ReturnType<typeof createLayerCatalog>>;
