import { encodeTerrain, shadeSeabed } from "@chart-page/worker/seabed";
import { chunk } from "es-toolkit";
import { describe, expect, it } from "vitest";

/** Shades two rows of `depthsM`, with pixels of 400 m, and returns the first row's pixels. */
function shadeRow(depthsM) {
  const grid = {
    firstX: 0.5,
    firstY: 0.5,
    spacing: 1e-5,
    columnCount: depthsM.length,
    rowCount: 2,
  };
  return chunk([...shadeSeabed(Float32Array.from([...depthsM, ...depthsM]), grid)], 4);
}

describe("shadeSeabed", () => {
  it("leaves level seabed transparent", () => {
    expect(shadeRow([500, 500, 500])[1][3]).toBe(0);
  });

  it("darkens a slope that descends to the east", () => {
    expect(shadeRow([100, 200, 300])[1].slice(0, 3)).toEqual([4, 18, 48]);
  });

  it("lightens a slope that descends to the west", () => {
    expect(shadeRow([300, 200, 100])[1].slice(0, 3)).toEqual([255, 255, 255]);
  });

  it("shades an even slope the same at a tile's edge as inside it", () => {
    const [edgePixel, innerPixel] = shadeRow([100, 120, 140]);

    expect(edgePixel).toEqual(innerPixel);
  });

  it("draws no cliff beside an unknown depth", () => {
    expect(shadeRow([4000, 4000, NaN])[1][3]).toBe(0);
  });
});

describe("encodeTerrain", () => {
  it("encodes land as sea level", () => {
    expect([...encodeTerrain(Float32Array.of(0))]).toEqual([128, 0, 0, 255]);
  });

  it("encodes a fractional depth as a negative elevation", () => {
    expect([...encodeTerrain(Float32Array.of(1000.5))]).toEqual([124, 23, 128, 255]);
  });
});
