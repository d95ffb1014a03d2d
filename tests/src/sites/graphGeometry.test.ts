import { createLinePaths, createValueAxis } from "@/sites/graphGeometry";

it("draws the segment across a missing day in the gap path", () => {
  const points = [0, 1, 3].map((index) => ({ index, x: index * 10, y: 5 }));

  expect(createLinePaths(points)).toEqual({ solidPath: "M0,5L10,5", gapPath: "M10,5L30,5" });
});

it("gives a constant series an axis with whole-number ticks", () => {
  expect(createValueAxis([28.4, 28.4], 72, 2).ticks).toEqual([28, 29, 30]);
});
