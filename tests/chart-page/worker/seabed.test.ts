import { encodeTerrain, shadeSeabed } from "@chart-page/worker/seabed";
import { describe, expect, it } from "vitest";

/** Shades the middle of three rows of `depthsM`, with pixels of 400 m. */
function shadePixel(depthsM) {
  const grid = { firstX: 0.5, firstY: 0.5, spacing: 1e-5, columnCount: 3, rowCount: 3 };
  return [...shadeSeabed(Float32Array.from([...depthsM, ...depthsM, ...depthsM]), grid)];
}

describe("shadeSeabed", () => {
  it("leaves level seabed transparent", () => {
    expect(shadePixel([500, 500, 500])[3]).toBe(0);
  });

  it("darkens a slope that descends to the east", () => {
    expect(shadePixel([100, 200, 300]).slice(0, 3)).toEqual([4, 18, 48]);
  });

  it("lightens a slope that descends to the west", () => {
    expect(shadePixel([300, 200, 100]).slice(0, 3)).toEqual([255, 255, 255]);
  });

  it("draws no cliff beside an unknown depth", () => {
    expect(shadePixel([4000, 4000, NaN])[3]).toBe(0);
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
