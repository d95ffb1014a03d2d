import { findPublishedDate, listScrubberDays } from "@/layers/layerDates";

const LAYER = { latestDate: "2027-01-08", publishedDates: ["2027-01-01", "2027-01-08"] };

it("falls back from an unpublished day to the newest day before it", () => {
  expect(findPublishedDate(LAYER, "2027-01-07")).toBe("2027-01-01");
});

it.each(["2027-01-01", "2026-10-01"])("offers a free user the offline fallback of %s", (date) => {
  expect(listScrubberDays(LAYER, date, false)).toContainEqual({ date, availability: "available" });
});
