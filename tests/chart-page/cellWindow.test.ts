import { getCellWindow, listWindowTiles } from "@chart-page/cellWindow";
import { createPixelGrid } from "@chart-page/sampleGrid";
import { expect, it } from "vitest";

it("needs a single column of value tiles at the data's own zoom", () => {
  const window = getCellWindow(createPixelGrid({ z: 5, x: 8, y: 13 }, 256), 4);

  expect(listWindowTiles(window)).toEqual([
    { z: 4, x: 8, y: 5 },
    { z: 4, x: 8, y: 6 },
  ]);
});

it("takes the margin of an enlarged tile from across 180°", () => {
  const window = getCellWindow(createPixelGrid({ z: 8, x: 0, y: 140 }, 128), 4);

  expect(listWindowTiles(window)).toEqual([
    { z: 4, x: 31, y: 9 },
    { z: 4, x: 0, y: 9 },
  ]);
});
