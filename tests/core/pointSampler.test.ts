import { describe, expect, it } from "vitest";
import { buildHistoryDay, buildPointSample, sampleCell } from "@core/pointSampler";
import { createValueTile } from "@core/valueTile";
import { createCell, createUniformTile } from "@tests/support/valueTiles";

const POSITION = { lat: -0.5, lon: 130.1 };

function buildSample(layerId, cell, requestedDate = undefined) {
  return buildPointSample(POSITION, { [layerId]: { tileDate: "2025-03-02", cell } }, requestedDate);
}

describe("sampleCell", () => {
  it("returns the value and flags of a cell", () => {
    const cell = { values: [28.4], ageDays: 2, isDilated: true };

    expect(sampleCell("sst", createUniformTile("sst", cell), 100)).toEqual(cell);
  });

  it("returns null for a cell without data", () => {
    expect(sampleCell("vis", createValueTile(1), 100)).toBeNull();
  });
});

describe("buildPointSample", () => {
  it("derives the visibility from the Secchi depth", () => {
    expect(buildSample("vis", createCell([10]))).toMatchObject({ secchiM: 10, visM: 12 });
  });

  it("reports a dilated cell's quality", () => {
    expect(buildSample("vis", createCell([10], { isDilated: true })).visQuality).toBe("dilated");
  });

  it("reports the quality none for a cell without data", () => {
    expect(buildSample("vis", null).visQuality).toBe("none");
  });

  it("dates a carried-forward value by its observation", () => {
    expect(buildSample("vis", createCell([10], { ageDays: 3 })).date).toBe("2025-02-27");
  });

  it("keeps a value 5 days older than the requested date", () => {
    expect(buildSample("vis", createCell([10], { ageDays: 3 }), "2025-03-04").visM).toBe(12);
  });

  it("drops a value 6 days older than the requested date", () => {
    expect(buildSample("vis", createCell([10], { ageDays: 3 }), "2025-03-05").visM).toBeNull();
  });

  it("combines the current's components into its speed", () => {
    expect(buildSample("currents", createCell([0.3, -0.4])).currentSpeedMs).toBe(0.5);
  });

  it("gives a westward current the direction 270°", () => {
    expect(buildSample("currents", createCell([-0.4, 0])).currentDirDeg).toBe(270);
  });
});

describe("buildHistoryDay", () => {
  it("reports a dilated cell of that day", () => {
    const day = buildHistoryDay("2025-03-02", createCell([10], { isDilated: true }), null);

    expect(day).toMatchObject({ visM: 12, visQuality: "dilated" });
  });

  it("omits carried-forward values", () => {
    const cell = createCell([10], { ageDays: 1 });

    expect(buildHistoryDay("2025-03-02", cell, cell)).toMatchObject({ visM: null, sstC: null });
  });
});
