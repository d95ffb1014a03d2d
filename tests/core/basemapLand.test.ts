import { isInsideRings, readLandRings } from "@core/basemapLand";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { expect, it } from "vitest";

function createSquareRing(start, end) {
  return [
    [start, start],
    [end, start],
    [end, end],
    [start, end],
    [start, start],
  ];
}

const ATOLL = {
  type: 3,
  tags: {},
  geometry: [createSquareRing(20, 80), createSquareRing(40, 60).reverse()],
};
const TILE_BYTES = fromGeojsonVt({ land: { features: [ATOLL] } }, { version: 2, extent: 100 });

it.each([
  { area: "open water", x: 0.1, isLand: false },
  { area: "an island", x: 0.3, isLand: true },
  { area: "an island's lagoon", x: 0.5, isLand: false },
])("returns $isLand for a point in $area", ({ x, isLand }) => {
  expect(isInsideRings(readLandRings(TILE_BYTES), { x, y: 0.5 })).toBe(isLand);
});

it("reads no rings from a tile without a land layer", () => {
  expect(readLandRings(new Uint8Array())).toEqual([]);
});
