import { listTilesInRange } from "@core/tileCoordinates";
import { getValueTileBounds, getValueTileRange } from "@core/valueGrid";
import { formatEtopoFileName } from "@server/sources/etopoFile";
import { createEmptyGrid } from "@tests/server/support/grids";
import { FAULTS } from "@tests/server/support/loopbackProviderServer";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { expect, it } from "vitest";

const provider = await setUpLoopbackProvider();

const CORNER = { west: 0, north: 15 };
const ONE_CELL_BOX = [1, 1, 1.25, 1.25];

async function readDepths(box, source = provider.createSources().bathy) {
  return [...(await source.readDepth(box, createEmptyGrid)).bands[0]];
}

it.each([
  ["N30W120", { north: 30, west: -120 }],
  ["N00E000", { north: 0, west: 0 }],
  ["S75E015", { north: -75, west: 15 }],
])("names file %s by its north-west corner", (code, corner) => {
  expect(formatEtopoFileName(corner)).toBe(`ETOPO_2022_v1_15s_${code}_surface.tif`);
});

it("joins four files into one north-up grid of depths", async () => {
  for (const west of [0, 15]) {
    for (const north of [15, 30]) {
      provider.putEtopoFile({ west, north }, (lat, lon) => -(lat * 8000 + lon * 8));
    }
  }

  const depths = await readDepths([14.75, 14.75, 15.25, 15.25]);

  expect(depths).toEqual([121_119, 121_121, 119_119, 119_121]);
});

it("reads the no-data value as NaN", async () => {
  provider.putEtopoFile(CORNER, () => -99_999);

  expect(await readDepths(ONE_CELL_BOX)).toEqual([NaN]);
});

it("downloads nine files for the sixteen sections of a block", async () => {
  for (const west of [0, 15, 30]) {
    for (const north of [15, 30, 45]) provider.putEtopoFile({ west, north }, () => -100);
  }
  const source = provider.createSources().bathy;

  for (const section of listTilesInRange(getValueTileRange([0, 0, 45, 45], 4))) {
    await readDepths(getValueTileBounds(section), source);
  }

  expect(provider.listRequests(/\.tif$/)).toHaveLength(9);
});

it("does not cache a truncated file", async () => {
  provider.putEtopoFile(CORNER, () => -100);
  const source = provider.createSources().bathy;
  provider.injectFault(/\.tif$/, FAULTS.truncatedBody);
  await expect(readDepths(ONE_CELL_BOX, source)).rejects.toThrow("truncated");

  provider.clearFaults();

  expect(await readDepths(ONE_CELL_BOX, source)).toEqual([100]);
});

it("rejects a file that covers another area than its name states", async () => {
  provider.putEtopoFile({ west: 15, north: 15 }, () => -100);
  const [fileBytes] = provider.files.values();
  provider.files.set(`/etopo/${formatEtopoFileName(CORNER)}`, fileBytes);

  await expect(readDepths(ONE_CELL_BOX)).rejects.toThrow("must be 0,0,15,15, received 15,0,30,15");
});
