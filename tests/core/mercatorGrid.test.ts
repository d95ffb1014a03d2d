import { assert, double, property } from "fast-check";
import { expect, it } from "vitest";
import { containsPosition, getBoundingBoxCenter } from "@core/geography";
import {
  getMercatorTileBounds,
  getMercatorTileRange,
  projectLatitude,
  unprojectLatitude,
} from "@core/mercatorGrid";
import { listTilesInRange } from "@core/tileCoordinates";
import { boundingBoxArbitrary } from "@tests/support/geographyArbitraries";

it("unprojects a projected latitude to itself", () => {
  assert(
    property(double({ min: -85, max: 85, noNaN: true }), (lat) => {
      expect(unprojectLatitude(projectLatitude(lat))).toBeCloseTo(lat, 9);
    }),
  );
});

it("finds the tile of New York at zoom 7", () => {
  const range = getMercatorTileRange([-74, 40.7, -74, 40.7], 7);

  expect(listTilesInRange(range)).toEqual([{ z: 7, x: 37, y: 48 }]);
});

it("limits a box that reaches the poles to the grid's rows", () => {
  expect(getMercatorTileRange([0, -90, 1, 90], 3)).toMatchObject({ firstY: 0, rowCount: 8 });
});

it("covers the centre of any box", () => {
  assert(
    property(boundingBoxArbitrary, (box) => {
      const tileBounds = listTilesInRange(getMercatorTileRange(box, 4)).map(getMercatorTileBounds);

      expect(tileBounds.some((bounds) => containsPosition(bounds, getBoundingBoxCenter(box)))).toBe(
        true,
      );
    }),
  );
});
