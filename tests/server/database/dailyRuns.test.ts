import { failInterruptedRuns, findDailyRun, findLatestDates } from "@server/database/dailyRuns";
import { withLayerLock } from "@server/database/layerLock";
import { storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { afterEach, expect, it, vi } from "vitest";

const { database } = await setUpTestDatabase();

afterEach(() => vi.unstubAllEnvs());

it("replaces a failed run with a later outcome", async () => {
  await storeRun(database, "vis", "2027-01-07", { status: "failed", error: "HTTP 500" });

  await storeRun(database, "vis", "2027-01-07");

  const run = await findDailyRun(database, "vis", "2027-01-07");
  expect(run).toMatchObject({ status: "done", error: null });
});

it("does not overwrite a run that is done", async () => {
  await storeRun(database, "vis", "2027-01-07");

  await storeRun(database, "vis", "2027-01-07", { status: "failed", error: "HTTP 500" });

  const run = await findDailyRun(database, "vis", "2027-01-07");
  expect(run).toMatchObject({ status: "done", error: null });
});

it("fails a running run whose layer is not locked, and names the cause", async () => {
  await storeRun(database, "vis", "2027-01-07", { status: "running" });

  await failInterruptedRuns(database);

  expect(await findDailyRun(database, "vis", "2027-01-07")).toMatchObject({
    status: "failed",
    error: "The process ended or lost its database connection during the run",
  });
});

it("does not fail a running run whose layer is locked", async () => {
  await storeRun(database, "vis", "2027-01-07", { status: "running" });

  const failedRuns = await withLayerLock(database, "vis", () => failInterruptedRuns(database));

  expect(failedRuns).toEqual([]);
});

it.each(["America/Los_Angeles", "Pacific/Fiji"])("does not shift a date in %s", async (zone) => {
  vi.stubEnv("TZ", zone);
  await storeRun(database, "vis", "2025-03-02");

  expect(await findLatestDates(database)).toEqual({ vis: "2025-03-02" });
});
