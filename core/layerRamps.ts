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
      { value: -2, color: "#14165A" },
      { value: 3, color: "#3D1E93" },
      { value: 8, color: "#7524A0" },
      { value: 13, color: "#AE308B" },
      { value: 18, color: "#DE4A62" },
      { value: 23, color: "#F97B32" },
      { value: 28, color: "#FFB52B" },
      { value: 33, color: "#FFEC8A" },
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
      { value: 10, color: "#D6F5F8" },
      { value: 50, color: "#9FE0F5" },
      { value: 200, color: "#5CBBEE" },
      { value: 1000, color: "#1F86D6" },
      { value: 3000, color: "#0A54AA" },
      { value: 6000, color: "#052C72" },
    ],
  },
};
