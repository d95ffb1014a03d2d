import { blurRaster, rasterizeField, sampleRaster } from "@dev/ocean/raster";
import { expect, it } from "vitest";

const gradient = rasterizeField(1, (lat, lon) => 10 * lat + lon);

it("interpolates between nodes", () => {
  expect(sampleRaster(gradient, 2.5, 0.25)).toBeCloseTo(25.25);
});

it("wraps a longitude beyond 180°", () => {
  expect(sampleRaster(gradient, 0, 190)).toBeCloseTo(-170);
});

it("clamps a latitude beyond a pole", () => {
  expect(sampleRaster(gradient, -95, 0)).toBeCloseTo(-900);
});

it("blurs across the antimeridian", () => {
  const spike = rasterizeField(1, (lat, lon) => (lat === 0 && lon === 179 ? 25 : 0));

  expect(sampleRaster(blurRaster(spike, 2), 0, -179)).toBeCloseTo(1);
});
