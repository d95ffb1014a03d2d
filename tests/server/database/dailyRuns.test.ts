import { findDailyRun, findLatestDates } from "@server/database/dailyRuns";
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

it.each(["America/Los_Angeles", "Pacific/Fiji"])("does not shift a date in %s", async (zone) => {
  vi.stubEnv("TZ", zone);
  await storeRun(database, "vis", "2025-03-02");

  expect(await findLatestDates(database)).toEqual({ vis: "2025-03-02" });
});
