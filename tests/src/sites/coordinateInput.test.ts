import * as fc from "fast-check";
import { formatLatitude, formatPosition } from "@/i18n/coordinates";
import { parseCoordinate } from "@/sites/form/coordinateParser";
import { splitPosition } from "@/sites/form/positionSplitter";
import { positionArbitrary } from "@tests/support/geographyArbitraries";

/** Half of the last digit that `formatPosition` prints. */
const FORMAT_TOLERANCE_DEG = 0.005 / 60 + 1e-9;

function parsePosition(text) {
  const { lat, lon } = splitPosition(text);
  return { lat: parseCoordinate(lat, "lat").degrees, lon: parseCoordinate(lon, "lon").degrees };
}

describe("parseCoordinate", () => {
  it.each([
    "-0.5",
    "-0,5",
    "−0.5",
    "–.5",
    "0°30'S",
    "0°30.00′ S",
    "0º 30’ s",
    "S 00 30,000",
    "-0 30",
    "-0:30:00",
    "00-30.0S",
    `0°30'00"S`,
    "0° 30' 0'' S",
    "\u200E 0.5°\u00A0S\n",
  ])("reads the latitude %j as -0.5", (text) => {
    expect(parseCoordinate(text, "lat").degrees).toBe(-0.5);
  });

  it.each([
    ["lat", "90", 90],
    ["lat", "90 S", -90],
    ["lon", "+180", 180],
    ["lon", "W180", -180],
    ["lon", "080 33 45 W", -80.5625],
  ])("reads the %s %j as %d", (axis, text, expectedDegrees) => {
    expect(parseCoordinate(text, axis).degrees).toBe(expectedDegrees);
  });

  it.each([
    [" ", "required"],
    ["reef", "unreadable"],
    ["12abc", "unreadable"],
    ["1e1", "unreadable"],
    ["0x10", "unreadable"],
    ["--5", "unreadable"],
    ["30'", "unreadable"],
    [`24°30"`, "unreadable"],
    ["1 2 3 4", "unreadable"],
    ["24 61 N", "minutesOutOfRange"],
    ["24 60", "minutesOutOfRange"],
    ["24 30 60", "secondsOutOfRange"],
    ["24.5 E", "wrongHemisphere"],
    ["-24.5 S", "conflictingSigns"],
    ["N 24.5 S", "conflictingSigns"],
    ["24.5 30", "ambiguous"],
    ["24.50.40", "ambiguous"],
    ["24, 5", "ambiguous"],
    ["90 00.01", "outOfRange"],
    ["2450.4", "outOfRange"],
  ])("rejects the latitude %j as %s", (text, error) => {
    expect(parseCoordinate(text, "lat")).toEqual({ error });
  });

  it("rejects a latitude's letter in a longitude", () => {
    expect(parseCoordinate("24 N", "lon")).toEqual({ error: "wrongHemisphere" });
  });

  it("reads the formatted latitude 12.999999 as 13", () => {
    expect(parseCoordinate(formatLatitude(12.999999), "lat").degrees).toBe(13);
  });

  it("sums any degrees, minutes and seconds", () => {
    fc.assert(
      fc.property(fc.nat(179), fc.nat(59), fc.nat(59), (degrees, minutes, seconds) => {
        const result = parseCoordinate(`${degrees}°${minutes}'${seconds}"W`, "lon");

        expect(result.degrees).toBeCloseTo(-(degrees + minutes / 60 + seconds / 3600), 10);
      }),
    );
  });

  it("returns an error or a latitude within range for any text", () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...`0189.,-+ °'":NSEWx`) });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { error, degrees } = parseCoordinate(text, "lat");

        expect(error !== undefined || Math.abs(degrees) <= 90).toBe(true);
      }),
    );
  });
});

describe("splitPosition", () => {
  it.each([
    "24.5, -80.25",
    "24.5,-80.25",
    "(24.5, -80.25)",
    "24.5\t-80.25",
    "24,5; -80,25",
    "24,5, -80,25",
    "24.5° N, 80.25° W",
    "24.5N80.25W",
    "N24 30.000 W080 15.000",
    "24 30, -80 15",
    `24°30'00.0"N 80°15'00.0"W`,
    "80.25 W / 24.5 N",
    "Lat: 24.5, Long: -80.25",
  ])("reads %j as 24.5, -80.25", (text) => {
    expect(parsePosition(text)).toEqual({ lat: 24.5, lon: -80.25 });
  });

  it.each([
    "-0,5",
    "24 50.4",
    "24 61",
    "24 61.5",
    "24° 61.5",
    "N24 61.5",
    "24 50 61",
    "24 50 24,5",
    "24 50 61,5",
    "24.5 N, 80.25 N",
    "130.5, -0.5",
    "Lon: 10.5, Lat: 20.5",
  ])("finds no position in %j", (text) => {
    expect(splitPosition(text)).toBeNull();
  });

  it("reads back any position that the app prints", () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        const { lat, lon } = parsePosition(formatPosition(position));

        expect(Math.abs(lat - position.lat)).toBeLessThan(FORMAT_TOLERANCE_DEG);
        expect(Math.abs(lon - position.lon)).toBeLessThan(FORMAT_TOLERANCE_DEG);
      }),
    );
  });

  it("never splits one coordinate that has a decimal comma", () => {
    const partsArbitrary = fc.array(fc.nat(99), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(partsArbitrary, fc.nat(99), (parts, fraction) => {
        expect(splitPosition(`${parts.join(" ")},${fraction}`)).toBeNull();
      }),
    );
  });
});
