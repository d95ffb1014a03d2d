import { range } from "es-toolkit";
import { getBadgeColors } from "@/sites/badgeColors";
import { getAverage } from "@/sites/conditions/statistics";
import { createLinePaths, createValueAxis } from "@/sites/graphGeometry";
import { filterByName, sortByDistance, sortByName } from "@/sites/siteOrder";
import { summarizeConditions } from "@/sites/siteSummary";
import { describeClearestMonths } from "@/sites/siteText";

const listNames = (sites) => sites.map((site) => site.name);

describe("describeClearestMonths", () => {
  it.each([
    ["Clearest May–Aug", [14, 15, 18, 22, 27, 28, 28, 27, 22, 18, 15, 14]],
    ["Clearest Nov–Feb", [30, 29, 20, 15, 10, 10, 10, 10, 15, 20, 28, 30]],
    ["Clearest Mar–Apr, Oct", [20, 22, 30, 29, 22, 20, 20, 20, 22, 29, 22, 20]],
    ["Clearest Mar", [null, null, 20, 12, 8, 8, 9, 10, 12, null, null, null]],
    ["Much the same all year", [39, 40, 40, 40, 40, 40, 40, 40, 40, 40, 39, 39]],
  ])("returns %j", (expectedText, monthlyVisM) => {
    expect(describeClearestMonths(monthlyVisM)).toBe(expectedText);
  });
});

describe("graphs", () => {
  it("leaves days without a value out of an average", () => {
    expect(getAverage([10, null, 20])).toBe(15);
  });

  it("draws the segment across a missing day in the gap path", () => {
    const points = [0, 1, 3].map((index) => ({ index, x: index * 10, y: 5 }));

    expect(createLinePaths(points)).toEqual({ solidPath: "M0,5L10,5", gapPath: "M10,5L30,5" });
  });

  it("gives a constant series an axis with whole-number ticks", () => {
    expect(createValueAxis([28.4, 28.4], 72, 2).ticks).toEqual([28, 29, 30]);
  });
});

describe("list", () => {
  it("sorts names by number and without regard to accents or case", () => {
    const sites = ["Wreck", "Buoy 10", "île Verte", "Buoy 2"].map((name) => ({ name }));

    expect(listNames(sortByName(sites))).toEqual(["Buoy 2", "Buoy 10", "île Verte", "Wreck"]);
  });

  it("measures distance across 180°", () => {
    const sites = [
      { name: "Same side", lat: -17, lon: 178 },
      { name: "Other side", lat: -17, lon: -179.9 },
    ];

    expect(sortByDistance(sites, { lat: -17, lon: 179.9 })[0].name).toBe("Other side");
  });

  it("finds a name without its accents", () => {
    const sites = [{ name: "El Cañón" }, { name: "Wreck" }];

    expect(listNames(filterByName(sites, "canon"))).toEqual(["El Cañón"]);
  });

  it("omits a temperature that is days older than the row's date", () => {
    const conditions = {
      visibility: { value: 20, date: "2027-01-08", isApproximate: false },
      temperature: { value: 25, date: "2027-01-02", isApproximate: false },
    };
    const context = { units: "metric", canShowTemperature: true, oldestCurrentDate: "2027-01-08" };

    expect(summarizeConditions(conditions, context).detailText).toBe("8 Jan");
  });

  it("keeps a contrast of 4.5:1 on the badge of every visibility", () => {
    const contrastRatios = range(5, 401).map((visibilityDm) => {
      const { backgroundColor, color } = getBadgeColors(visibilityDm / 10);
      const [red, green, blue] = backgroundColor
        .match(/\d+/g)
        .map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
      const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
      return { "#000000": (luminance + 0.05) / 0.05, "#FFFFFF": 1.05 / (luminance + 0.05) }[color];
    });

    expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(4.5);
  });
});
