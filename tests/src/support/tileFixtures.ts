import { locateCell } from "@core/valueGrid";
import { compressTile, createCell, createUniformTile } from "@tests/support/valueTiles";
import { LATEST_DATE } from "./fakeServer";

export const ALLIGATOR_REEF = { lat: 24.85, lon: -80.62 };
export const KEYS_VIEW = { bounds: [-81, 24.5, -80.3, 25.2], zoom: 8 };
export const SINAI_VIEW = { bounds: [34.2, 27.5, 34.8, 28], zoom: 8 };

/** Returns the key of the tile at `position`, by default of the latest visibility at zoom 4. */
export function createKey({
  layerId = "vis",
  date = LATEST_DATE,
  z = 4,
  position = ALLIGATOR_REEF,
  ...coordinates
} = {}) {
  const tile = { ...locateCell(position, z).tile, ...coordinates };
  return { layerId, date: layerId === "bathy" ? null : date, ...tile };
}

export const REEF_KEY = createKey();
export const REEF_PATH = "vis/2027-01-08/4/8/5";

export function createVisibilityTile(secchiM, flags = {}) {
  return compressTile(createUniformTile("vis", createCell([secchiM], flags)));
}

/** A body of any size with the header and trailer of a one-band tile. It does not decode. */
export function createPaddedTile(sizeBytes) {
  const tileBytes = createVisibilityTile(10);
  const paddedBytes = new Uint8Array(sizeBytes);
  paddedBytes.set(tileBytes.subarray(0, 10));
  paddedBytes.set(tileBytes.subarray(-8), sizeBytes - 8);
  return paddedBytes;
}
