import type { Vertex } from "../paths";

/** `seasonalAmplitude` is the natural logarithm of the clearest month's ratio to `secchiM`. */
type WaterBody = [
  secchiM: number,
  clearestMonth: number,
  seasonalAmplitude: number,
  radiusDeg: number,
  axis: Vertex[],
];

/** Offshore water that differs from the mean of its latitude. Later entries cover earlier ones. */
// prettier-ignore
export const WATER_BODIES: Record<string, WaterBody> = {
  "North Atlantic Gyre": [36, 8, 0.1, 7, [[-68, 25], [-32, 25]]],
  "South Atlantic Gyre": [35, 2, 0.1, 7, [[-36, -19], [-6, -22]]],
  "North Pacific Gyre": [37, 8, 0.08, 8, [[130, 17], [180, 20], [220, 24]]],
  "South Pacific Gyre": [39, 1, 0.08, 8, [[-172, -18], [-95, -27]]],
  "Indian Ocean Gyre": [35, 1, 0.1, 6.5, [[54, -21], [104, -24]]],
  "Pacific equatorial upwelling": [20, 3, 0.08, 3.5, [[-80, -1], [-125, 0], [-175, 0]]],
  "Atlantic equatorial upwelling": [17, 3, 0.22, 3, [[10, -3], [-28, 0]]],
  "Humboldt upwelling": [7, 7, 0.25, 2, [[-74, -42], [-71, -22], [-77, -13], [-82, -4]]],
  "California upwelling": [9, 11, 0.28, 1.7, [[-126, 50], [-124, 39], [-120, 34], [-112, 24]]],
  "Southern California Bight": [18, 10, 0.2, 0.9, [[-119.6, 33.3], [-117.2, 31.8]]],
  "Canary upwelling": [6, 9, 0.25, 1.7, [[-14, 25], [-17.5, 21], [-17.5, 10]]],
  "Benguela upwelling": [6, 2, 0.15, 1.9, [[18, -35], [13.5, -23], [11, -8]]],
  "Patagonian Shelf": [8, 7, 0.35, 3, [[-65, -53], [-56, -37]]],
  "Arabian Sea": [13, 4, 0.35, 4.5, [[51, 10], [60, 20], [69, 20]]],
  "Maldives": [25, 3, 0.2, 3.5, [[73, 8], [73, -4]]],
  "Andaman Sea": [22, 3, 0.25, 3, [[95, 14], [97, 5]]],
  "Coral Triangle": [18, 11, 0.24, 5.5, [[112, -5], [138, -3]]],
  "Philippines": [26, 4, 0.18, 4, [[118, 11], [136, 8]]],
  "Gulf of Thailand": [20, 7, 0.28, 2, [[99.5, 12.5], [102.5, 7]]],
  "Coral Sea and Fiji": [25, 10, 0.14, 4.5, [[145, -16], [184, -18]]],
  "Yellow Sea": [5, 8, 0.35, 2.8, [[119, 40], [124, 35], [124, 29]]],
  "Eastern tropical Pacific": [17, 8, 0.25, 3, [[-99, 14], [-88, 9], [-78, 6]]],
  "Gulf of California": [11, 9, 0.45, 1.2, [[-114.5, 31.5], [-108.5, 23.5]]],
  "Gulf of Mexico": [27, 7, 0.14, 3.5, [[-97, 24], [-78, 25]]],
  "Caribbean Sea": [29, 4, 0.1, 3.5, [[-89, 19], [-60, 16]]],
  "Western Mediterranean": [22, 8, 0.25, 2.8, [[-4, 36], [5, 40], [15, 40]]],
  "Eastern Mediterranean": [30, 8, 0.2, 3, [[13, 35], [37, 33.5]]],
  "Black Sea": [9, 7, 0.2, 2, [[26, 44], [43, 43]]],
  "North Sea and Baltic": [6, 7, 0.2, 3, [[2, 55], [18, 56], [23, 66]]],
  "Northern Red Sea": [28, 7, 0.15, 2, [[32, 30], [39, 20]]],
  "Southern Red Sea": [14, 5, 0.25, 1.8, [[40, 18], [44, 11]]],
  "Persian Gulf": [9, 5, 0.2, 1.8, [[47, 30], [53, 25.5], [58, 26]]],
};
