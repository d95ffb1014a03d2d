import { listTileCoordinates } from "@server/database/tiles";
import { getCellAxes } from "@server/sources/sourceGrid";
import { sampleFields } from "@tests/server/support/grids";
import { setUpTestPipeline } from "@tests/server/support/testPipeline";
import { beforeEach, expect, it, vi } from "vitest";

const { database, sources, pipeline, readCell } = await setUpTestPipeline();

const BATHYMETRY = { layerId: "bathy", date: null } as const;
/** 180° W to 135° W, 0° to 45° N. */
const BLOCK = { z: 2, x: 0, y: 1 };
const BLOCK_BOX = [-180, 0, -135, 45] as const;
const FIRST_SECTION_BOX = [-179, 43, -178, 44] as const;

async function readUniformDepth(box, createGrid) {
  return sampleFields([() => 4000], getCellAxes(box, 4), createGrid);
}

function listStoredTiles(zoom: number) {
  return listTileCoordinates(database, BATHYMETRY, zoom);
}

beforeEach(() => {
  sources.bathy = { sourceName: "Test", maxZoom: 4, readDepth: vi.fn(readUniformDepth) };
});

it("lists the 32 blocks with the low latitudes first", async () => {
  const blocks = await pipeline.listMissingBathymetryBlocks();

  // Each row has 8 blocks, and rows 1 and 2 touch the equator.
  expect(blocks.map(({ y }) => y).join("")).toBe("11111111222222220000000033333333");
});

it("lists the blocks on both sides of 180° for a box that crosses it", async () => {
  expect(await pipeline.listMissingBathymetryBlocks([176, -19, -178, -16])).toEqual([
    { z: 2, x: 7, y: 2 },
    { z: 2, x: 0, y: 2 },
  ]);
});

it("no longer lists an imported block", async () => {
  await pipeline.importBathymetryBlock(BLOCK);

  expect(await pipeline.listMissingBathymetryBlocks(BLOCK_BOX)).toEqual([]);
});

it("imports only the zoom-4 tiles that the box intersects", async () => {
  await pipeline.importBathymetryBlock(BLOCK, FIRST_SECTION_BOX);

  expect(await listStoredTiles(4)).toEqual([{ z: 4, x: 0, y: 4 }]);
});

it("stores the depth down to maxZoom", async () => {
  sources.bathy.maxZoom = 5;

  await pipeline.importBathymetryBlock(BLOCK, FIRST_SECTION_BOX);

  expect((await readCell(BATHYMETRY, { lat: 40, lon: -175 }, 5)).values).toEqual([4000]);
});

it("builds no parent while one of its children is missing", async () => {
  await pipeline.importBathymetryBlock(BLOCK, FIRST_SECTION_BOX);

  expect(await listStoredTiles(3)).toEqual([]);
});

it("builds the parent of four blocks from separate imports", async () => {
  sources.bathy.maxZoom = 2;

  for (const block of await pipeline.listMissingBathymetryBlocks([-180, 0, -90, 90])) {
    await pipeline.importBathymetryBlock(block);
  }

  expect((await readCell(BATHYMETRY, { lat: 40, lon: -175 }, 1)).values).toEqual([4000]);
});

it("resumes after a failure without reading a stored section again", async () => {
  sources.bathy.readDepth
    .mockImplementationOnce(readUniformDepth)
    .mockRejectedValueOnce(new Error("HTTP 500"));
  await expect(pipeline.importBathymetryBlock(BLOCK)).rejects.toThrow("HTTP 500");
  sources.bathy.readDepth.mockClear();

  await pipeline.importBathymetryBlock(BLOCK);

  expect(sources.bathy.readDepth).toHaveBeenCalledTimes(15);
});

it("counts a section that is wholly land as imported", async () => {
  const saharaBox = [1, 12, 2, 13] as const;

  await pipeline.importBathymetryBlock({ z: 2, x: 4, y: 1 }, saharaBox);

  expect(await pipeline.listMissingBathymetryBlocks(saharaBox)).toEqual([]);
});
