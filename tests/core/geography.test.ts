import { describe, expect, it } from "vitest";
import {
  containsPosition,
  expandBoundingBox,
  getBoundingBoxCenter,
  getLongitudeSpan,
  normalizeBoundingBox,
  wrapLongitude,
} from "@core/geography";

const FIJI = [176, -19, -178, -16];

describe("wrapLongitude", () => {
  it("wraps 180.1 to -179.9", () => {
    expect(wrapLongitude(180.1)).toBeCloseTo(-179.9, 9);
  });

  it("adds no rounding error to a longitude in range", () => {
    expect(wrapLongitude(7.32542)).toBe(7.32542);
  });
});

describe("a box across the antimeridian", () => {
  it("is built from unwrapped edges", () => {
    expect(normalizeBoundingBox(176, -19, 182, -16)).toEqual(FIJI);
  });

  it("spans the short way round", () => {
    expect(getLongitudeSpan(FIJI)).toBe(6);
  });

  it("has its centre between its edges", () => {
    expect(getBoundingBoxCenter(FIJI)).toEqual({ lat: -17.5, lon: 179 });
  });

  it("contains a position east of 180°", () => {
    expect(containsPosition(FIJI, { lat: -17, lon: -179 })).toBe(true);
  });

  it("excludes a position on the prime meridian", () => {
    expect(containsPosition(FIJI, { lat: -17, lon: 0 })).toBe(false);
  });
});

describe("expandBoundingBox", () => {
  it("adds twice as many degrees of longitude at 60° N", () => {
    const [, , east, north] = expandBoundingBox([0, 60, 0, 60], 25);

    expect(east / (north - 60)).toBeCloseTo(2, 1);
  });

  it("covers every longitude at a pole", () => {
    expect(getLongitudeSpan(expandBoundingBox([0, 89.9, 1, 90], 25))).toBe(360);
  });
});
