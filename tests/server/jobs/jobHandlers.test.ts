import { listPublishedDates } from "@server/database/dailyRuns";
import type { Job } from "@server/jobs/job";
import { handleJob } from "@server/jobs/jobHandlers";
import { storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

const { database } = await setUpTestDatabase();

describe("enqueueMissingData", () => {
  async function listEnqueuedDates(layerId: string) {
    const jobs: Job[] = [];
    const context = {
      database,
      pipeline: { listMissingBathymetryBlocks: () => [], listMissingClimatologyMonths: () => [] },
      queue: { enqueue: (job: Job) => jobs.push(job) },
    };
    await handleJob(context, { type: "enqueueMissingData" });
    return jobs.filter((job) => job.layerId === layerId).map(({ date }) => date);
  }

  beforeEach(() => {
    vi.setSystemTime("2027-02-05T02:00:00Z");
  });
  afterEach(() => vi.useRealTimers());

  it("enqueues the days from 35 days back to yesterday, oldest first", async () => {
    const dates = await listEnqueuedDates("vis");

    expect([dates[0], dates.at(-1), dates.length]).toEqual(["2027-01-01", "2027-02-04", 35]);
  });

  it("skips a published day", async () => {
    await storeRun(database, "vis", "2027-02-01");

    expect(await listEnqueuedDates("vis")).not.toContain("2027-02-01");
  });

  it.each(["pending", "running", "failed"] as const)("enqueues a %s day again", async (status) => {
    await storeRun(database, "vis", "2027-02-01", { status });

    expect(await listEnqueuedDates("vis")).toContain("2027-02-01");
  });
});

describe("publishDay", () => {
  function publishDay(outcome: { status: string; error?: string }) {
    const context = { database, pipeline: { publishDay: async () => outcome } };
    return handleJob(context, { type: "publishDay", layerId: "vis", date: "2027-02-05" });
  }

  it("rejects with the cause of a failed run", async () => {
    await expect(publishDay({ status: "failed", error: "HTTP 500" })).rejects.toThrow(
      "The vis run of 2027-02-05 failed: HTTP 500",
    );
  });

  it("resolves for a pending run", async () => {
    await expect(publishDay({ status: "pending" })).resolves.toBeUndefined();
  });

  it("deletes expired days after a run is done", async () => {
    await storeRun(database, "vis", "2026-12-31");
    await storeRun(database, "vis", "2027-02-05");

    await publishDay({ status: "done" });

    expect(await listPublishedDates(database, "vis")).toEqual(["2027-02-05"]);
  });
});
