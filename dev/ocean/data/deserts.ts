import type { Vertex } from "../paths";

type Desert = [radiusDeg: number, axis: Vertex[]];

// prettier-ignore
export const DESERTS: Record<string, Desert> = {
  "Sahara and Arabia": [9, [[-20, 23], [20, 23], [48, 24], [70, 31]]],
  "Libya and the Levant": [3.5, [[8, 31], [42, 31]]],
  "Central Asia": [6, [[50, 43], [85, 38], [114, 44]]],
  "Horn of Africa": [4, [[39, 2], [51, 12]]],
  "Namib and Kalahari": [5, [[12, -18], [23, -31]]],
  "Australia": [7, [[112, -24], [145, -27]]],
  "North America": [5, [[-118, 43], [-113, 32], [-101, 25]]],
  "Atacama and Patagonia": [2.8, [[-80, -7], [-69, -20], [-68, -50]]],
};
