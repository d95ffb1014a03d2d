import { findDailyRun, saveDailyRun } from "@server/database/dailyRuns";
import { createFailingSource, createFieldSource } from "@tests/server/support/grids";
import { ATLANTIC, setUpTestPipeline } from "@tests/server/support/testPipeline";
import { sql } from "kysely";
import { expect, it, onTestFinished, vi } from "vitest";

const { database, sources, pipeline, readCell } = await setUpTestPipeline();

const DATE = "2025-03-10";
const DAY = { layerId: "vis", date: DATE } as const;
const createUniformSource = (secchiM: number) => createFieldSource(() => secchiM);
const uniformSource = createUniformSource(10);
const easternHemisphereSource = createFieldSource((_, lon) => (lon > 10 && lon < 170 ? 30 : NaN));

function publishFrom(source, date = DATE, maxZoom = 0) {
  sources.vis = { sourceName: "Test", maxZoom, gridSources: [source] };
  return pipeline.publishDay("vis", date);
}

it("records a done run with the number of tiles of every zoom", async () => {
  await publishFrom(uniformSource, DATE, 1);

  const expectedRun = { ...DAY, status: "done", tileCount: 10, error: null };
  expect(await findDailyRun(database, "vis", DATE)).toEqual(expectedRun);
});

it("stores a position's value at every zoom of a pyramid that spans several tasks", async () => {
  await publishFrom(
    createFieldSource((lat, lon) => (lat > 20 && lon > 150 ? 12 : NaN)),
    DATE,
    3,
  );

  const cells = await Promise.all([0, 1, 2, 3].map((z) => readCell(DAY, { lat: 30, lon: 170 }, z)));
  expect(cells.flatMap(({ values }) => values)).toEqual([12, 12, 12, 12]);
});

it("stores a tile without data as a row without a body", async () => {
  await publishFrom(easternHemisphereSource);

  const emptyTiles = database.selectFrom("tiles").select("x").where("body", "is", null);
  expect(await emptyTiles.execute()).toEqual([{ x: 0 }]);
});

it("shows the run as running while its source is read", async () => {
  let runDuringRead;
  const readDay = async (date, createGrid) => {
    runDuringRead = await findDailyRun(database, "vis", date);
    return uniformSource.readDay(date, createGrid);
  };

  await publishFrom({ name: "Test", readDay });

  expect(runDuringRead.status).toBe("running");
});

it("reads the source once when two runs of a day start together", async () => {
  const source = { name: "Test", readDay: vi.fn(uniformSource.readDay) };

  await Promise.all([publishFrom(source), publishFrom(source)]);

  expect(source.readDay).toHaveBeenCalledTimes(1);
});

it("never changes a published day", async () => {
  await publishFrom(uniformSource);

  await publishFrom(createUniformSource(20));

  expect((await readCell(DAY)).values).toEqual([10]);
});

it("publishes a day that an ended process left running", async () => {
  await saveDailyRun(database, { ...DAY, status: "running", tileCount: 0, error: null });

  expect((await publishFrom(uniformSource)).status).toBe("done");
});

it("stores no tile when the run cannot be set to done", async () => {
  await sql`alter table daily_runs add constraint not_done check (status <> 'done')`.execute(
    database,
  );
  onTestFinished(() => sql`alter table daily_runs drop constraint not_done`.execute(database));

  const run = await publishFrom(uniformSource);

  expect(run.status).toBe("failed");
  expect(await readCell(DAY)).toBeUndefined();
});

it("fills a gap from the newest earlier published day", async () => {
  await publishFrom(createUniformSource(7), "2025-03-07");
  await publishFrom(createUniformSource(8), "2025-03-08");
  await publishFrom(createFailingSource(new Error("HTTP 500")), "2025-03-09");
  await publishFrom(createUniformSource(11), "2025-03-11");

  await publishFrom(easternHemisphereSource);

  expect(await readCell(DAY, ATLANTIC)).toEqual({ values: [8], ageDays: 2, isDilated: false });
});

it("leaves a gap when the earlier day is over 5 days old", async () => {
  await publishFrom(uniformSource, "2025-03-04");

  await publishFrom(easternHemisphereSource);

  expect(await readCell(DAY, ATLANTIC)).toBeNull();
});

it("does not dilate into the land of the bundled mask", async () => {
  await publishFrom(createFieldSource((lat) => (lat < 24 ? 10 : NaN)));

  expect(await readCell(DAY, { lat: 24.3, lon: -40 })).toMatchObject({ isDilated: true });
  expect(await readCell(DAY, { lat: 24.3, lon: 10 })).toBeNull();
});
