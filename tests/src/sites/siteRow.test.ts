import { range } from "es-toolkit";
import { getBadgeColors } from "@/sites/badgeColors";
import { summarizeConditions } from "@/sites/siteSummary";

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
