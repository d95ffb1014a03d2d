import { assert, integer, property } from "fast-check";
import { range } from "es-toolkit";
import { expect, it } from "vitest";
import { unprojectLatitude, unprojectLongitude } from "@core/mercatorGrid";
import { createOpenWaterPredicate } from "@core/nearbyCoastline";
import { getSearchBox } from "@core/nearbySearch";

const TILE = { z: 7, x: 64, y: 64 };

/** `radius` is in tile units from the centre of `TILE`. */
function getTilePoint(angleDeg, radius) {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: 0.5 + radius * Math.cos(angle), y: 0.5 + radius * Math.sin(angle) };
}

function unprojectPoint({ x, y }) {
  return {
    lat: unprojectLatitude((TILE.y + y) / 128),
    lon: unprojectLongitude((TILE.x + x) / 128),
  };
}

it("blocks exactly the directions that an island covers, wherever it lies", () => {
  const angles = integer({ min: 0, max: 359 });
  const origin = unprojectPoint(getTilePoint(0, 0));
  const offsetsDeg = range(-25, 330, 10);

  assert(
    property(angles, (islandDeg) => {
      const ring = [
        [0, 0.03],
        [40, 0.03],
        [20, 0.04],
        [0, 0.03],
      ].map(([offsetDeg, radius]) => getTilePoint(islandDeg + offsetDeg, radius));
      const hasOpenWater = createOpenWaterPredicate(origin, getSearchBox(origin), [
        { ...TILE, rings: [ring] },
      ]);

      const blockedOffsetsDeg = offsetsDeg.filter(
        (offsetDeg) => !hasOpenWater(unprojectPoint(getTilePoint(islandDeg + offsetDeg, 0.06)), 0),
      );

      expect(blockedOffsetsDeg).toEqual([5, 15, 25, 35]);
    }),
  );
});
