import { assert, integer, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { containsPosition, getBoundingBoxCenter } from "@core/geography";
import { getAncestorTile, listTilesInRange } from "@core/tileCoordinates";
import { getCellCenter, getValueTileBounds, getValueTileRange, locateCell } from "@core/valueGrid";
import { boundingBoxArbitrary, positionArbitrary } from "@tests/support/geographyArbitraries";

const zoomArbitrary = integer({ min: 0, max: 7 });

describe("locateCell", () => {
  it("puts 180° W, 90° N in the first cell of the first tile", () => {
    expect(locateCell({ lat: 90, lon: -180 }, 4)).toEqual({
      tile: { z: 4, x: 0, y: 0 },
      cellIndex: 0,
    });
  });

  it("puts the south pole in the last row", () => {
    expect(locateCell({ lat: -90, lon: -180 }, 4)).toEqual({
      tile: { z: 4, x: 0, y: 15 },
      cellIndex: 72_630,
    });
  });

  it("gives longitudes 180 and -180 the same cell", () => {
    expect(locateCell({ lat: -17, lon: 180 }, 4)).toEqual(locateCell({ lat: -17, lon: -180 }, 4));
  });

  it("returns a tile whose bounds contain the position", () => {
    assert(
      property(positionArbitrary, zoomArbitrary, (position, zoom) => {
        const bounds = getValueTileBounds(locateCell(position, zoom).tile);

        expect(containsPosition(bounds, position)).toBe(true);
      }),
    );
  });

  it("locates a cell's centre in that cell", () => {
    assert(
      property(positionArbitrary, zoomArbitrary, (position, zoom) => {
        const cell = locateCell(position, zoom);

        expect(locateCell(getCellCenter(cell), zoom)).toEqual(cell);
      }),
    );
  });

  it("returns the ancestor of the finest tile at every lower zoom", () => {
    assert(
      property(positionArbitrary, zoomArbitrary, (position, zoom) => {
        const finestTile = locateCell(position, 7).tile;

        expect(locateCell(position, zoom).tile).toEqual(getAncestorTile(finestTile, zoom));
      }),
    );
  });
});

describe("getValueTileRange", () => {
  it("covers both sides of the antimeridian", () => {
    expect(listTilesInRange(getValueTileRange([176, -19, -178, -16], 4))).toEqual([
      { z: 4, x: 31, y: 9 },
      { z: 4, x: 0, y: 9 },
    ]);
  });

  it("covers the world with each tile once", () => {
    expect(listTilesInRange(getValueTileRange([-180, -90, 180, 90], 2))).toHaveLength(32);
  });

  it("covers a tile's bounds with that tile alone", () => {
    assert(
      property(positionArbitrary, zoomArbitrary, (position, zoom) => {
        const { tile } = locateCell(position, zoom);

        expect(listTilesInRange(getValueTileRange(getValueTileBounds(tile), zoom))).toEqual([tile]);
      }),
    );
  });

  it("includes the tile at the centre of any box", () => {
    assert(
      property(boundingBoxArbitrary, (box) => {
        const { tile } = locateCell(getBoundingBoxCenter(box), 4);

        expect(listTilesInRange(getValueTileRange(box, 4))).toContainEqual(tile);
      }),
    );
  });
});
