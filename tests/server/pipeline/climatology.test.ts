import { WORLD_BOX } from "@core/geography";
import { getCellAxes } from "@server/sources/sourceGrid";
import { sampleFields } from "@tests/server/support/grids";
import { setUpTestPipeline } from "@tests/server/support/testPipeline";
import { expect, it, vi } from "vitest";

const { sources, pipeline, readCell } = await setUpTestPipeline();

const MARCH = { climatologyMonth: 3 };

/** Sets each year's Secchi depth in the western hemisphere. The eastern one is always valid. */
function setYears(secchiByYear: Record<number, number>) {
  sources.climatology = {
    maxZoom: 0,
    listCompleteYears: async () => Object.keys(secchiByYear).map(Number),
    readMonth: vi.fn(async (year, _, createGrid) => {
      const getSecchiM = (_, lon) => (lon < 0 ? secchiByYear[year] : 1);
      return sampleFields([getSecchiM], getCellAxes(WORLD_BOX, 0.1), createGrid);
    }),
  };
}

it("stores the mean of the last five complete years", async () => {
  setYears({ 2019: 60, 2020: 10, 2021: 12, 2022: 14, 2023: 16, 2024: 23 });

  await pipeline.buildClimatologyMonth(3);

  expect((await readCell(MARCH)).values).toEqual([15]);
});

it("omits from a cell's mean a year in which it has no data", async () => {
  setYears({ 2022: NaN, 2023: 10, 2024: 20 });

  await pipeline.buildClimatologyMonth(3);

  expect((await readCell(MARCH)).values).toEqual([15]);
});

it("lists the months that are not stored", async () => {
  setYears({ 2024: 10 });

  await pipeline.buildClimatologyMonth(3);

  expect(await pipeline.listMissingClimatologyMonths()).toEqual([
    1, 2, 4, 5, 6, 7, 8, 9, 10, 11, 12,
  ]);
});

it("does not read a stored month again", async () => {
  setYears({ 2024: 10 });
  await pipeline.buildClimatologyMonth(3);

  await pipeline.buildClimatologyMonth(3);

  expect(sources.climatology.readMonth).toHaveBeenCalledTimes(1);
});

it("stores nothing when one year fails", async () => {
  setYears({ 2023: 10, 2024: 20 });
  sources.climatology.readMonth.mockRejectedValueOnce(new Error("HTTP 500"));

  await expect(pipeline.buildClimatologyMonth(3)).rejects.toThrow("HTTP 500");

  expect(await readCell(MARCH)).toBeUndefined();
});

it("fails when the source has no complete year", async () => {
  setYears({});

  await expect(pipeline.buildClimatologyMonth(3)).rejects.toThrow("no year with all twelve months");
});
