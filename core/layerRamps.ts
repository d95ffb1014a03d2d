import type { ColorRamp } from "./colorRamps";
import type { ValueLayerId } from "./layers";

/** Stop values are in the layer's `unit`: visibility for `vis` and speed for `currents`. */
export const LAYER_RAMPS: Record<ValueLayerId, ColorRamp> = {
  vis: {
    scale: "linear",
    stops: [
      { value: 0, color: "#8A5A2B" },
      { value: 3, color: "#B08D3C" },
      { value: 5, color: "#B5B04A" },
      { value: 10, color: "#6DBE7B" },
      { value: 15, color: "#35C2B4" },
      { value: 20, color: "#27B0D8" },
      { value: 25, color: "#2490E0" },
      { value: 30, color: "#226CD6" },
      { value: 35, color: "#2149B5" },
      { value: 40, color: "#1E2A85" },
    ],
  },
  sst: {
    scale: "linear",
    stops: [
      { value: -2, color: "#0B2A4A" },
      { value: 3, color: "#2C3395" },
      { value: 8, color: "#67439B" },
      { value: 13, color: "#9B5289" },
      { value: 18, color: "#D0626E" },
      { value: 23, color: "#F68447" },
      { value: 28, color: "#FBBC41" },
      { value: 33, color: "#F0F465" },
    ],
  },
  chl: {
    scale: "logarithmic",
    stops: [
      { value: 0.01, color: "#241A62" },
      { value: 0.03, color: "#2A3F92" },
      { value: 0.1, color: "#22709E" },
      { value: 0.3, color: "#1F9E90" },
      { value: 1, color: "#4DC06B" },
      { value: 3, color: "#A5DA45" },
      { value: 10, color: "#F6E84A" },
    ],
  },
  currents: {
    scale: "linear",
    stops: [
      { value: 0, color: "#14305E" },
      { value: 0.25, color: "#1C63A8" },
      { value: 0.5, color: "#1F9BB5" },
      { value: 1, color: "#63BE72" },
      { value: 1.5, color: "#E9B53C" },
      { value: 2, color: "#E2553A" },
    ],
  },
  bathy: {
    scale: "logarithmic",
    stops: [
      { value: 10, color: "#DDF1F7" },
      { value: 50, color: "#B6DFF0" },
      { value: 200, color: "#86BFE3" },
      { value: 1000, color: "#5493C9" },
      { value: 3000, color: "#3169A6" },
      { value: 6000, color: "#1B4079" },
    ],
  },
};
