import * as z from "zod";

export const layerIdSchema = z.enum(["vis", "sst", "chl", "truecolor", "currents", "bathy"]);
export type LayerId = z.infer<typeof layerIdSchema>;
export const LAYER_IDS = layerIdSchema.options;

/** Layers that are published per day. One of them is the chart's overlay. */
export const datedLayerIdSchema = layerIdSchema.exclude(["bathy"]);
export type DatedLayerId = z.infer<typeof datedLayerIdSchema>;
export const DATED_LAYER_IDS = datedLayerIdSchema.options;

/** Layers whose tiles hold numbers on the latitude/longitude grid. */
export const valueLayerIdSchema = layerIdSchema.exclude(["truecolor"]);
export type ValueLayerId = z.infer<typeof valueLayerIdSchema>;
export const VALUE_LAYER_IDS = valueLayerIdSchema.options;

interface LayerDefinition {
  name: string;
  unit: string;
  premium: boolean;
  minZoom: number;
  /** The zoom of the real providers' data. A server reports its own value in `GET /layers`. */
  maxZoom: number;
}

export const LAYER_DEFINITIONS: Record<LayerId, LayerDefinition> = {
  vis: { name: "Visibility", unit: "m", premium: false, minZoom: 0, maxZoom: 4 },
  sst: { name: "Sea surface temperature", unit: "°C", premium: true, minZoom: 0, maxZoom: 4 },
  chl: { name: "Chlorophyll", unit: "mg/m³", premium: true, minZoom: 0, maxZoom: 4 },
  truecolor: { name: "True colour", unit: "", premium: true, minZoom: 0, maxZoom: 9 },
  currents: { name: "Currents", unit: "m/s", premium: true, minZoom: 0, maxZoom: 3 },
  bathy: { name: "Bathymetry", unit: "m", premium: false, minZoom: 0, maxZoom: 7 },
};
