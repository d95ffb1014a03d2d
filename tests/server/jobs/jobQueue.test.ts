import type { Job } from "@server/jobs/job";
import { openJobQueue } from "@server/jobs/jobQueue";
import { silentLogger } from "@tests/server/support/loggers";
import { advanceQueueClock } from "@tests/server/support/queueClock";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { sql } from "kysely";
import { afterAll, beforeEach, expect, it } from "vitest";

const { database, databaseUrl } = await setUpTestDatabase();
const queue = await openJobQueue(database, databaseUrl, silentLogger);

const FIRST_DAY: Job = { type: "publishDay", layerId: "vis", date: "2027-01-06" };
const SECOND_DAY: Job = { type: "publishDay", layerId: "vis", date: "2027-01-07" };

beforeEach(() => sql`delete from pgboss.job`.execute(database));
afterAll(() => queue.close());

/** Runs jobs until none is due, and resolves to them in order. */
async function runDueJobs({ shouldFail = false } = {}): Promise<Job[]> {
  const jobs: Job[] = [];
  async function handleJob(job: Job) {
    jobs.push(job);
    if (shouldFail) throw new Error("HTTP 500");
  }

  let hasRunJob = true;
  while (hasRunJob) hasRunJob = await queue.runNextJob(handleJob);
  return jobs;
}

it("runs days in the order of enqueuing", async () => {
  await queue.enqueue(SECOND_DAY);
  await queue.enqueue(FIRST_DAY);

  expect(await runDueJobs()).toEqual([SECOND_DAY, FIRST_DAY]);
});

it("runs days first, then bathymetry, then climatology", async () => {
  const climatology: Job = { type: "buildClimatologyMonth", month: 1 };
  const bathymetry: Job = { type: "importBathymetryBlock", block: { z: 2, x: 0, y: 1 } };
  for (const job of [climatology, bathymetry, FIRST_DAY]) await queue.enqueue(job);

  expect(await runDueJobs()).toEqual([FIRST_DAY, bathymetry, climatology]);
});

it("holds one copy of a waiting job", async () => {
  await queue.enqueue(FIRST_DAY);
  await queue.enqueue(FIRST_DAY);

  expect(await runDueJobs()).toEqual([FIRST_DAY]);
});

it("runs the next day after a day fails", async () => {
  await queue.enqueue(FIRST_DAY);
  await queue.enqueue(SECOND_DAY);

  expect(await runDueJobs({ shouldFail: true })).toEqual([FIRST_DAY, SECOND_DAY]);
});

it("does not repeat a completed job", async () => {
  await queue.enqueue(FIRST_DAY);
  await runDueJobs();

  await advanceQueueClock(databaseUrl, 30);

  expect(await runDueJobs()).toEqual([]);
});

it("retries a failed job three times, within 2, 4 and 8 minutes", async () => {
  await queue.enqueue(FIRST_DAY);
  await runDueJobs({ shouldFail: true });

  const retryCounts = [];
  for (const minuteCount of [2, 4, 8, 30]) {
    await advanceQueueClock(databaseUrl, minuteCount);
    retryCounts.push((await runDueJobs({ shouldFail: true })).length);
  }

  expect(retryCounts).toEqual([1, 1, 1, 0]);
});

it("retries the job of a killed worker within 30 minutes", async () => {
  await queue.enqueue(FIRST_DAY);
  await new Promise((onJobStart) => queue.runNextJob((job) => new Promise(() => onJobStart(job))));

  await advanceQueueClock(databaseUrl, 30);

  expect(await runDueJobs()).toEqual([FIRST_DAY]);
});

it("creates the queue when three workers start concurrently for the first time", async () => {
  await sql`drop schema pgboss cascade`.execute(database);

  const queues = await Promise.all(
    [1, 2, 3].map(() => openJobQueue(database, databaseUrl, silentLogger)),
  );
  await queues[0].enqueue(FIRST_DAY);
  await Promise.all(queues.map(({ close }) => close()));

  expect(await runDueJobs()).toEqual([FIRST_DAY]);
});
