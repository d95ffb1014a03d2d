import { DayUnavailableError, findTimeIndex } from "@server/sources/copernicus/timeAxis";
import { DayNotReleasedError } from "@server/sources/sources";
import { expect, it } from "vitest";

/** 1 to 5 March 2025, each stamped at noon. */
function createAxis(properties = {}) {
  const min = Date.parse("2025-03-01T12:00:00Z");
  return { properties, timeCoordinates: { type: "minMaxStep", min, step: 86_400_000, len: 5 } };
}

it("matches a time step by its UTC day", () => {
  expect(findTimeIndex(createAxis(), "2025-03-05")).toBe(4);
});

it("counts the expired days in the index", () => {
  const axis = createAxis({ admp_valid_start_date: new Date("2025-03-03T12:00:00Z") });

  expect(findTimeIndex(axis, "2025-03-03")).toBe(2);
});

it.each([
  ["the start of the axis", {}, "2025-02-28"],
  ["admp_valid_start_date", { admp_valid_start_date: new Date("2025-03-03") }, "2025-03-02"],
  ["admp_valid_start_index", { admp_valid_start_index: 2 }, "2025-03-02"],
])("reports a day before %s as unavailable", (_, properties, date) => {
  expect(() => findTimeIndex(createAxis(properties), date)).toThrow(DayUnavailableError);
});

it("reports a day after the end of the axis as not released", () => {
  expect(() => findTimeIndex(createAxis(), "2025-03-06")).toThrow(DayNotReleasedError);
});

it("reports a forecast day as not released", () => {
  expect(() => findTimeIndex(createAxis(), "2025-03-04", 2)).toThrow(DayNotReleasedError);
});

it("reads the day before admp_updating_start_date", () => {
  const axis = createAxis({ admp_updating_start_date: new Date("2025-03-04") });

  expect(findTimeIndex(axis, "2025-03-03")).toBe(2);
});
