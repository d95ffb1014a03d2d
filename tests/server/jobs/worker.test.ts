import { addDays, getUtcDate, listDates } from "@core/dataDates";
import { DATED_LAYER_IDS } from "@core/layers";
import { findDailyRun } from "@server/database/dailyRuns";
import { listTileCoordinates } from "@server/database/tiles";
import { startWorker } from "@server/jobs/worker";
import { createPipeline } from "@server/pipeline/pipeline";
import { DATASETS } from "@server/sources/copernicus/datasets";
import { openProxiedDatabase } from "@tests/server/support/databaseProxy";
import { getProviderEnvironment, startEntryProcess } from "@tests/server/support/entryProcess";
import { createRecordingLogger } from "@tests/server/support/loggers";
import { FAULTS } from "@tests/server/support/loopbackProviderServer";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase, waitForLockContention } from "@tests/server/support/testDatabase";
import { sql } from "kysely";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";

const { database, databaseUrl } = await setUpTestDatabase();
const provider = await setUpLoopbackProvider();

const TODAY = getUtcDate(new Date());
const MISSING_DAY = { layerId: "vis", date: addDays(TODAY, -1) } as const;
const FIRST_CHUNK = /ZSD\/0\.0\.0/;
const WAIT_TIMEOUT_MS = 40_000;

/** Every run is done except `MISSING_DAY`, which the provider has. */
beforeEach(async () => {
  await sql`drop schema if exists pgboss cascade`.execute(database);
  const runs = listDates(addDays(TODAY, -35), TODAY)
    .flatMap((date) => DATED_LAYER_IDS.map((layerId) => ({ layerId, date })))
    .filter(({ layerId, date }) => layerId !== MISSING_DAY.layerId || date !== MISSING_DAY.date)
    .map((day) => ({ ...day, status: "done" as const, tileCount: 0 }));
  await database.insertInto("dailyRuns").values(runs).execute();

  await provider.putDataset(DATASETS.secchi, { [MISSING_DAY.date]: [() => 10] });
});

async function startTestWorker(connection = { database, databaseUrl }, pipelineOverrides = {}) {
  const { logger, logLines } = createRecordingLogger();
  const sources = provider.createSources();
  const pipeline = {
    ...createPipeline({ database: connection.database, sources, logger, threadCount: 1 }),
    listMissingBathymetryBlocks: async () => [],
    listMissingClimatologyMonths: async () => [],
    ...pipelineOverrides,
  };
  const worker = await startWorker({ ...connection, pipeline, logger });
  onTestFinished(() => worker.stop().then(pipeline.close));

  const waitForLog = (text: string) =>
    vi.waitUntil(() => logLines.join().includes(text), WAIT_TIMEOUT_MS);
  return { ...worker, waitForLog };
}

async function killWorkerInMidRun() {
  provider.injectFault(FIRST_CHUNK, FAULTS.timeout, 1);
  const worker = await startEntryProcess("server/work.ts", {
    ...getProviderEnvironment(provider.origin),
    DATABASE_URL: databaseUrl,
  });
  await vi
    .waitUntil(() => provider.listRequests(FIRST_CHUNK).length > 0, WAIT_TIMEOUT_MS)
    .finally(() => worker.stop("SIGKILL"));
}

async function getRunStatus() {
  return (await findDailyRun(database, MISSING_DAY.layerId, MISSING_DAY.date))?.status;
}

function pollRunStatus() {
  return expect.poll(getRunStatus, { timeout: WAIT_TIMEOUT_MS });
}

it("publishes a missing day at start", async () => {
  await startTestWorker();

  await pollRunStatus().toBe("done");
});

it("schedules a check at 02:00 UTC and every 6 hours after it", async () => {
  await startTestWorker();

  const { rows } = await sql`select cron, timezone, data from pgboss.schedule`.execute(database);

  expect(rows).toEqual([
    { cron: "0 2,8,14,20 * * *", timezone: "UTC", data: { type: "enqueueMissingData" } },
  ]);
});

it("builds the missing bathymetry and then the missing climatology", async () => {
  const builds: object[] = [];

  await startTestWorker(undefined, {
    listMissingBathymetryBlocks: async () => [{ z: 2, x: 0, y: 1 }],
    listMissingClimatologyMonths: async () => [7],
    importBathymetryBlock: async (block: object) => builds.push({ block }),
    buildClimatologyMonth: async (month: number) => builds.push({ month }),
  });

  await expect
    .poll(() => builds, { timeout: WAIT_TIMEOUT_MS })
    .toEqual([{ block: { z: 2, x: 0, y: 1 } }, { month: 7 }]);
});

it("reads a day once when two workers hold a job for it", async () => {
  let sendChunk: (() => void) | undefined;
  provider.injectFault(FIRST_CHUNK, (response, body) => (sendChunk = () => response.end(body)), 1);
  const firstWorker = await startTestWorker();
  await vi.waitUntil(() => sendChunk, WAIT_TIMEOUT_MS);
  const secondWorker = await startTestWorker();
  await waitForLockContention(database);

  sendChunk?.();
  await Promise.all([firstWorker.stop(), secondWorker.stop()]);

  expect(await getRunStatus()).toBe("done");
  expect(provider.listRequests(FIRST_CHUNK)).toHaveLength(1);
});

it("publishes a day after a database restart in mid-run", async () => {
  const proxy = await openProxiedDatabase(databaseUrl);
  provider.injectFault(FIRST_CHUNK, (response, body) => response.end(body, proxy.startOutage), 1);
  const worker = await startTestWorker(proxy);
  await worker.waitForLog("Job outcome not recorded");
  expect(await listTileCoordinates(database, MISSING_DAY, 0)).toEqual([]);

  proxy.endOutage();

  await pollRunStatus().toBe("done");
});

it("publishes a day after another worker's SIGKILL in mid-run, before its job expires", async () => {
  const proxy = await openProxiedDatabase(databaseUrl);
  await storeRun(database, MISSING_DAY.layerId, MISSING_DAY.date);
  const survivingWorker = await startTestWorker(proxy);
  await survivingWorker.waitForLog("Job completed");
  // The outage keeps the surviving worker from taking the job first.
  proxy.startOutage();
  await database
    .deleteFrom("dailyRuns")
    .where(({ and }) => and(MISSING_DAY))
    .execute();

  await killWorkerInMidRun();
  expect(await getRunStatus()).toBe("running");
  proxy.endOutage();

  await pollRunStatus().toBe("done");
});
