import { getCellWindow, listWindowTiles } from "@chart-page/cellWindow";
import { createBoxGrid } from "@chart-page/sampleGrid";
import { sampleField } from "@chart-page/worker/fieldSampling";
import { getAncestorTile } from "@core/tileCoordinates";
import { expect, it } from "vitest";
import { createFieldResponse } from "../support/grids";

/** Decoded tiles are cached by key, so each test passes its own `layer`. */
function samplePosition({ lat, lon }, layer, createResponse) {
  const grid = createBoxGrid([lon, lat, lon + 1e-6, lat + 1e-6], 1);
  const window = getCellWindow(grid, 2);
  const tiles = listWindowTiles(window)
    .map((tile) => ({ ...tile, ...layer }))
    .map((key) => ({ key, response: createResponse(key) }));
  return sampleField({ grid, window, tiles }).planes[0][0];
}

it("reads the cell row of a sample's latitude", () => {
  const createResponse = (key) => createFieldResponse(key, ({ lat }) => [lat]);

  expect(
    samplePosition({ lat: 60, lon: 10 }, { layerId: "sst", date: "2027-01-01" }, createResponse),
  ).toBeCloseTo(60);
});

it("blends the cells on both sides of 180°", () => {
  const createResponse = (key) => createFieldResponse(key, ({ lon }) => [lon > 0 ? 20 : 30]);

  expect(
    samplePosition({ lat: -17, lon: -180 }, { layerId: "sst", date: "2027-01-02" }, createResponse),
  ).toBeCloseTo(25);
});

it("reads the matching part of a substituted ancestor", () => {
  const createResponse = (key) =>
    createFieldResponse(getAncestorTile(key, 0), ({ lat, lon }) => [lon + lat]);

  expect(
    samplePosition({ lat: -20, lon: 150 }, { layerId: "sst", date: "2027-01-03" }, createResponse),
  ).toBeCloseTo(130);
});

it("converts Secchi depth to visibility", () => {
  const createResponse = (key) => createFieldResponse(key, () => [10]);

  expect(
    samplePosition({ lat: 20, lon: 20 }, { layerId: "vis", date: "2027-01-01" }, createResponse),
  ).toBeCloseTo(12);
});

it("gives an empty bathymetry tile the depth 0", () => {
  expect(
    samplePosition({ lat: 20, lon: 20 }, { layerId: "bathy", date: null }, () => ({
      status: "empty",
    })),
  ).toBe(0);
});
