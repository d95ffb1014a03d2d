import { getAverage } from "@/sites/conditions/statistics";
import { describeClearestMonths } from "@/sites/siteText";

it("leaves days without a value out of an average", () => {
  expect(getAverage([10, null, 20])).toBe(15);
});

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
