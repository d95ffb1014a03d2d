import { assert, double, property, record } from "fast-check";
import { getCompassPoint } from "@/readout/compassPoints";
import { createCachedReadout } from "@/readout/pointReadout";
import { formatField, getReadoutField } from "@/readout/readoutFields";
import { formatReadoutLink, parseLinkPosition } from "@/readout/readoutLink";
import { formatReportRange, isSeabedVisible } from "@/readout/visibilityNotes";
import { buildPointSample } from "@core/pointSampler";
import { createCell } from "@tests/support/valueTiles";

const createDatedCell = (values, flags = {}) => ({
  tileDate: "2027-01-08",
  cell: createCell(values, flags),
});

function formatCells(layerId, cells, { units = "metric", ...cacheState } = {}) {
  const sample = buildPointSample({ lat: 0, lon: 0 }, { vis: createDatedCell([10]), ...cells });
  const readout = createCachedReadout({
    sample,
    coarseLayerIds: [],
    uncachedLayerIds: [],
    ...cacheState,
  });
  return formatField(layerId, getReadoutField(layerId, readout, { units, isPremium: true }));
}

describe("fields", () => {
  it("marks a dilated value as approximate", () => {
    expect(formatCells("chl", { chl: createDatedCell([0.21], { isDilated: true }) })).toBe(
      "Chlorophyll: ≈ 0.21 mg/m³",
    );
  });

  it("marks a value from a coarse tile as approximate", () => {
    expect(formatCells("vis", {}, { coarseLayerIds: ["vis"] })).toBe("Visibility: ≈ 12.0 m");
  });

  it("adds a date that differs from the visibility's", () => {
    expect(formatCells("sst", { sst: createDatedCell([28.4], { ageDays: 2 }) })).toBe(
      "Water: 28.4 °C from 6 Jan",
    );
  });

  it("gives a current in knots with the direction of its flow", () => {
    const cells = { currents: createDatedCell([-0.5, -0.5]) };

    expect(formatCells("currents", cells, { units: "imperial" })).toBe(
      "Current, without tide: 1.4 kn to SW",
    );
  });

  it("gives still water no direction", () => {
    expect(formatCells("currents", { currents: createDatedCell([0, 0]) })).toBe(
      "Current, without tide: 0.00 m/s",
    );
  });

  it("does not attribute an uncached depth to the shore", () => {
    expect(formatCells("bathy", {}, { uncachedLayerIds: ["bathy"] })).toBe("Depth: Not saved");
  });

  it.each([
    [22, "N"],
    [23, "NE"],
    [350, "N"],
  ])("names a bearing of %i° %s", (bearingDeg, expectedPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
  });
});

describe("notes", () => {
  it.each([
    [9.9, "metric", null],
    [10, "metric", "Half of diver reports fall in 5–10 m"],
    [12, "imperial", "Half of diver reports fall in 20–39 ft"],
  ])("gives %d m in %s units the report range %j", (visM, units, expectedText) => {
    expect(formatReportRange(visM, units)).toBe(expectedText);
  });

  it.each([
    [11, true],
    [12, false],
    [null, false],
  ])("at 12 m visibility and depthM %p, isSeabedVisible is %p", (depthM, expected) => {
    expect(isSeabedVisible({ depthM, visM: 12 })).toBe(expected);
  });
});

describe("links", () => {
  it("round-trips any position to 5 decimals", () => {
    const createAngle = (max) => double({ min: -max, max, noNaN: true });

    assert(
      property(record({ lat: createAngle(90), lon: createAngle(180) }), ({ lat, lon }) => {
        const parameters = Object.fromEntries(
          new URL(formatReadoutLink({ lat, lon })).searchParams,
        );
        expect(parseLinkPosition(parameters)).toEqual({
          lat: expect.closeTo(lat, 4),
          lon: expect.closeTo(lon, 4),
        });
      }),
    );
  });

  it.each([
    { lat: "", lon: "1" },
    { lat: "1" },
    { lat: "north", lon: "1" },
    { lat: "0x10", lon: "1" },
    { lat: "1", lon: "180.1" },
    { lat: ["1", "2"], lon: "1" },
  ])("rejects %j", (parameters) => {
    expect(parseLinkPosition(parameters)).toBeNull();
  });
});
