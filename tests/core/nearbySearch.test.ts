import { assert, double, property, record } from "fast-check";
import { describe, expect, it } from "vitest";
import { BASEMAP_MAX_ZOOM } from "@core/basemap";
import { projectLatitude, projectLongitude } from "@core/mercatorGrid";
import { findClearestNearby, getSearchBox } from "@core/nearbySearch";
import { listTilesInRange } from "@core/tileCoordinates";
import { getCellCenter, getValueTileRange, locateCell } from "@core/valueGrid";
import { createValueTile } from "@core/valueTile";
import { setCell } from "@tests/support/valueTiles";
import { computeDestinationPoint } from "geolib";

const ZOOM = 4;

/** 4.6 km near the equator. */
const CELL_SPAN_DEG = 1 / 24;

const getNearestCenter = (position) => getCellCenter(locateCell(position, ZOOM));

const ORIGIN = getNearestCenter({ lat: -1.4, lon: 1.4 });

function createCell(columnOffset, visM, { origin = ORIGIN, ...flags } = {}) {
  return {
    position: { lat: origin.lat, lon: origin.lon + columnOffset * CELL_SPAN_DEG },
    visM,
    ...flags,
  };
}

/** Every cell that is not in `cells` has no data. */
function searchCells(cells, { origin = ORIGIN, ...options } = {}) {
  const visibilityTiles = listTilesInRange(getValueTileRange(getSearchBox(origin), ZOOM)).map(
    (tile) => ({ ...tile, values: createValueTile(1) }),
  );
  for (const { position, visM, ...flags } of cells) {
    const { tile, cellIndex } = locateCell(position, ZOOM);
    const { values } = visibilityTiles.find(({ x, y }) => x === tile.x && y === tile.y);
    setCell("vis", values, cellIndex, { values: [visM / 1.2], ...flags });
  }
  return findClearestNearby({
    origin,
    originVisM: 10,
    zoom: ZOOM,
    maxAgeDays: 5,
    visibilityTiles,
    landTiles: [],
    ...options,
  });
}

/** A north-south strip of land in column `x` of the basemap row that contains `ORIGIN`. */
function createLandStrip(westLon, eastLon, x = 64) {
  const y = 64;
  const projectCorner = ([lon, lat]) => ({
    x: projectLongitude(lon) * 2 ** BASEMAP_MAX_ZOOM - x,
    y: projectLatitude(lat) * 2 ** BASEMAP_MAX_ZOOM - y,
  });
  const corners = [
    [westLon, -0.5],
    [eastLon, -0.5],
    [eastLon, -2.5],
    [westLon, -2.5],
    [westLon, -0.5],
  ];
  return { z: BASEMAP_MAX_ZOOM, x, y, rings: [corners.map(projectCorner)] };
}

describe("choice of cell", () => {
  it("returns the clearest cell with its distance and bearing", () => {
    const result = searchCells([createCell(-1, 15), createCell(3, 20)]);

    expect(result).toMatchObject({
      visM: 20,
      distanceM: expect.closeTo(13_900, -2),
      bearingDeg: 90,
    });
  });

  it("ignores an improvement of less than 2 m", () => {
    expect(searchCells([createCell(1, 11.9)])).toBeNull();
  });

  it("accepts an improvement of exactly 2 m", () => {
    expect(searchCells([createCell(1, 16.4)], { originVisM: 14.4 }).visM).toBe(16.4);
  });

  it("accepts any observed cell when the origin is under cloud", () => {
    expect(searchCells([createCell(1, 1.2)], { originVisM: null }).visM).toBe(1.2);
  });

  it("prefers the nearest cell within 1 m of the clearest", () => {
    const cells = [createCell(1, 18.9), createCell(2, 19), createCell(3, 19.5), createCell(4, 20)];

    expect(searchCells(cells).visM).toBe(19);
  });

  it("ignores a dilated cell", () => {
    expect(searchCells([createCell(1, 30, { isDilated: true })])).toBeNull();
  });

  it("ignores a cell older than maxAgeDays", () => {
    expect(searchCells([createCell(1, 30, { ageDays: 4 })], { maxAgeDays: 3 })).toBeNull();
  });

  it("ignores a cell beyond 25 km", () => {
    expect(searchCells([createCell(5, 20), createCell(6, 30)]).visM).toBe(20);
  });

  it.each([
    ["a tile edge", 11.24],
    ["180°", 179.99],
  ])("searches across %s", (_, lon) => {
    const origin = getNearestCenter({ lat: -1.4, lon });

    expect(searchCells([createCell(2, 20, { origin })], { origin })).toMatchObject({
      visM: 20,
      bearingDeg: 90,
    });
  });

  it("finds a cell 21 km away from any origin and in any direction", () => {
    const createNumber = (min, max) => double({ min, max, noNaN: true });
    const origins = record({ lat: createNumber(-80, 80), lon: createNumber(-180, 180) });

    assert(
      property(origins, createNumber(0, 360), (origin, bearingDeg) => {
        const { latitude, longitude } = computeDestinationPoint(origin, 21_000, bearingDeg);
        const cell = { position: { lat: latitude, lon: longitude }, visM: 20 };
        expect(searchCells([cell], { origin }).visM).toBe(20);
      }),
    );
  });
});

describe("coastline", () => {
  const peninsula = createLandStrip(ORIGIN.lon + 0.02, ORIGIN.lon + 0.025);

  it("does not cross a narrow peninsula to clearer water", () => {
    const cells = [createCell(2, 30), createCell(-2, 15)];

    expect(searchCells(cells, { landTiles: [peninsula] }).visM).toBe(15);
  });

  it("does not cross a peninsula to a nearer cell within 1 m of the clearest", () => {
    const cells = [createCell(1, 19.5), createCell(-3, 20)];

    expect(searchCells(cells, { landTiles: [peninsula] }).visM).toBe(20);
  });

  it("ignores land beyond the cell", () => {
    const landTiles = [createLandStrip(ORIGIN.lon + 0.1, ORIGIN.lon + 0.2)];

    expect(searchCells([createCell(2, 20)], { landTiles }).visM).toBe(20);
  });

  it("starts from a beach 450 m from the water", () => {
    const landTiles = [createLandStrip(0.5, ORIGIN.lon + 0.004)];

    expect(searchCells([createCell(2, 20)], { landTiles }).visM).toBe(20);
  });

  it("does not start 550 m inland", () => {
    const landTiles = [createLandStrip(0.5, ORIGIN.lon + 0.005)];

    expect(searchCells([createCell(2, 20)], { landTiles })).toBeNull();
  });

  it("ignores an observed cell whose centre is on land", () => {
    expect(searchCells([createCell(2, 20)], { landTiles: [createLandStrip(0.5, 2.5)] })).toBeNull();
  });

  it("does not treat the clipped edge of a polygon as coastline", () => {
    // Column 64 ends at 2.8125°, and its polygons are clipped at the end of its buffer, 2.8345°.
    const origin = { lat: ORIGIN.lat, lon: 2.82 };
    const landTiles = [createLandStrip(2, 2.8345)];

    expect(searchCells([createCell(2, 20, { origin })], { origin, landTiles }).visM).toBe(20);
  });

  it("does not cross land on the other side of 180°", () => {
    const origin = getNearestCenter({ lat: -1.4, lon: 179.99 });
    const landTiles = [createLandStrip(-179.97, -179.96, 0)];

    expect(searchCells([createCell(3, 20, { origin })], { origin, landTiles })).toBeNull();
  });
});
