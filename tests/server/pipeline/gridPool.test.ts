import { createGridPool } from "@server/pipeline/gridPool";
import { getCellAxes } from "@server/sources/sourceGrid";
import { expect, it } from "vitest";

const AXES = getCellAxes([0, 0, 2, 1], 1);

function createReleasedBand(pool) {
  return pool.withGrids(async (createGrid) => createGrid(AXES, 1).bands[0]);
}

it("reuses the buffer of a finished operation", async () => {
  const pool = createGridPool();
  const firstBand = await createReleasedBand(pool);

  expect((await createReleasedBand(pool)).buffer).toBe(firstBand.buffer);
});

it("clears a reused buffer", async () => {
  const pool = createGridPool();
  (await createReleasedBand(pool)).fill(7);

  expect([...(await createReleasedBand(pool))]).toEqual([NaN, NaN]);
});

it("does not reuse the buffer of an operation in progress", async () => {
  const pool = createGridPool();

  const values = await pool.withGrids(async (createGrid) => {
    const band = createGrid(AXES, 1).bands[0].fill(7);
    await createReleasedBand(pool);
    return [...band];
  });

  expect(values).toEqual([7, 7]);
});
