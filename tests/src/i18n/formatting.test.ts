import { formatLatitude, formatPosition } from "@/i18n/coordinates";
import { formatDateAge } from "@/i18n/dates";
import {
  formatByteSize,
  formatDistance,
  formatLength,
  formatSpeed,
  formatTemperature,
  formatVisibility,
  joinQuantity,
  markApproximate,
} from "@/i18n/quantities";

describe("dates", () => {
  // A time without an offset is in the device's time zone.
  it.each([
    ["2027-01-07T23:59", "today"],
    ["2027-01-08T00:00", "yesterday"],
    ["2027-01-09T00:00", "2 days ago"],
  ])("at the local time %s, gives 2027-01-07 the age %j", (localTime, expectedAge) => {
    jest.useFakeTimers({ now: new Date(localTime) });

    expect(formatDateAge("2027-01-07")).toBe(expectedAge);
  });
});

describe("quantities", () => {
  it("shows metric visibility with one decimal", () => {
    expect(joinQuantity(formatVisibility(12, "metric"))).toBe("12.0 m");
  });

  it("shows imperial visibility in whole feet", () => {
    expect(joinQuantity(formatVisibility(12, "imperial"))).toBe("39 ft");
  });

  it("groups the thousands of a depth", () => {
    expect(joinQuantity(formatLength(4200, "metric"))).toBe("4,200 m");
  });

  it("shows imperial temperature in Fahrenheit", () => {
    expect(joinQuantity(formatTemperature(28.4, "imperial"))).toBe("83.1 °F");
  });

  it("shows a temperature that rounds to zero without a sign", () => {
    expect(formatTemperature(-0.04, "metric").value).toBe("0.0");
  });

  it("shows imperial speed in knots", () => {
    expect(joinQuantity(formatSpeed(1, "imperial"))).toBe("1.9 kn");
  });

  it("shows imperial distance in miles", () => {
    expect(joinQuantity(formatDistance(14_000, "imperial"))).toBe("8.7 mi");
  });

  it("never shows a non-empty size as zero", () => {
    expect(joinQuantity(formatByteSize(300))).toBe("0.1 MB");
  });

  it("prefixes an approximate value", () => {
    expect(joinQuantity(markApproximate(formatVisibility(12, "metric")))).toBe("≈ 12.0 m");
  });
});

describe("coordinates", () => {
  it("formats a position in degrees and minutes", () => {
    expect(formatPosition({ lat: 24.84, lon: -80.552 })).toBe("24°50.40′ N, 80°33.12′ W");
  });

  it("keeps the hemisphere of a latitude between -1 and 0", () => {
    expect(formatLatitude(-0.5)).toBe("0°30.00′ S");
  });

  it("carries 60 minutes into the degrees", () => {
    expect(formatLatitude(12.999999)).toBe("13°00.00′ N");
  });
});
