// The production Copernicus client, the pipeline and PostgreSQL against a faulty provider.
import { findDailyRun, findLatestDates } from "@server/database/dailyRuns";
import { DATASETS } from "@server/sources/copernicus/datasets";
import { createStatusFault, FAULTS } from "@tests/server/support/loopbackProviderServer";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { KELVIN_PACKING } from "@tests/server/support/loopbackProviderZarr";
import { setUpTestPipeline } from "@tests/server/support/testPipeline";
import { beforeEach, describe, expect, it } from "vitest";

const { database, sources, clock, pipeline, readCell } = await setUpTestPipeline();
const provider = await setUpLoopbackProvider();

const PREVIOUS_DATE = "2025-03-01";
const DATE = "2025-03-02";
const SECCHI_DAYS = { [PREVIOUS_DATE]: [() => 10], [DATE]: [() => 20] };
const ONE_CHUNK = /ZSD\/1\.1\.0$/;

async function restoreProvider() {
  provider.reset();
  Object.assign(sources, provider.createSources());
  const packing = KELVIN_PACKING;
  await provider.putDataset(DATASETS.secchi, SECCHI_DAYS);
  await provider.putDataset(DATASETS.ostia, { [DATE]: [() => 298.15] }, { packing });
  await provider.putDataset(DATASETS.odyssea, { [DATE]: [() => 300.15, () => 5] }, { packing });
}

beforeEach(async () => {
  clock.now = new Date("2025-03-03T20:00:00Z");
  await restoreProvider();
});

describe.each([
  {
    name: "a timeout",
    injectFault: () => {
      sources.vis = provider.createSources({ timeoutMs: 50 }).vis;
      provider.injectFault(ONE_CHUNK, FAULTS.timeout);
    },
    cause: "timeout",
  },
  {
    name: "HTTP 429",
    injectFault: () => provider.injectFault(ONE_CHUNK, createStatusFault(429)),
    cause: "HTTP 429",
  },
  {
    name: "HTTP 500",
    injectFault: () => provider.injectFault(ONE_CHUNK, createStatusFault(500)),
    cause: "HTTP 500",
  },
  {
    name: "an HTML body with status 200",
    injectFault: () => provider.injectFault(ONE_CHUNK, FAULTS.htmlBody),
    cause: "HTML body",
  },
  {
    name: "a truncated chunk",
    injectFault: () => provider.injectFault(ONE_CHUNK, FAULTS.truncatedBody),
    cause: "truncated",
  },
  {
    name: "HTTP 403 on every chunk",
    injectFault: () => provider.injectFault(/ZSD\//, createStatusFault(403)),
    cause: "HTTP 403",
  },
  {
    name: "a day being rewritten",
    injectFault: () => {
      const properties = { admp_updating_start_date: `${DATE}T00:00:00Z` };
      return provider.putDataset(DATASETS.secchi, SECCHI_DAYS, { properties });
    },
    status: "pending",
    cause: "being rewritten",
  },
])("$name", ({ injectFault, status = "failed", cause }) => {
  beforeEach(async () => {
    await pipeline.publishDay("vis", PREVIOUS_DATE);
    await injectFault();
    await pipeline.publishDay("vis", DATE);
  });

  it("keeps the previous latestDate", async () => {
    expect(await findLatestDates(database)).toEqual({ vis: PREVIOUS_DATE });
  });

  it("stores no tile of the day", async () => {
    expect(await readCell({ layerId: "vis", date: DATE })).toBeUndefined();
  });

  it("names the cause in DailyRun.error", async () => {
    const run = await findDailyRun(database, "vis", DATE);

    expect(run).toMatchObject({ status, error: expect.stringContaining(cause) });
  });

  it("does not stop another layer", async () => {
    expect((await pipeline.publishDay("sst", DATE)).status).toBe("done");
  });

  it("publishes the day on the next run after the fault ends", async () => {
    await restoreProvider();

    expect(await pipeline.publishDay("vis", DATE)).toMatchObject({ status: "done", error: null });
    expect((await readCell({ layerId: "vis", date: DATE })).values).toEqual([20]);
  });
});

it("reads a new dataset version without a restart", async () => {
  await pipeline.publishDay("vis", PREVIOUS_DATE);
  provider.reset();
  await provider.putDataset(DATASETS.secchi, { [DATE]: [() => 25] }, { idSuffix: "_202503" });

  await pipeline.publishDay("vis", DATE);

  expect((await readCell({ layerId: "vis", date: DATE })).values).toEqual([25]);
});

describe("one of two sources down", () => {
  const SST_DAY = { layerId: "sst", date: DATE } as const;

  beforeEach(async () => {
    provider.injectFault(/IFREMER/, createStatusFault(503));
    await pipeline.publishDay("sst", DATE);
  });

  it("stores no tile before D+3", async () => {
    expect(await readCell(SST_DAY)).toBeUndefined();
  });

  it("names the source and the cause in DailyRun.error", async () => {
    expect((await findDailyRun(database, "sst", DATE)).error).toMatch(/^ODYSSEA: .*HTTP 503$/);
  });

  it("does not stop another layer", async () => {
    expect((await pipeline.publishDay("vis", DATE)).status).toBe("done");
  });

  it("publishes from the first source when it returns", async () => {
    provider.clearFaults();

    await pipeline.publishDay("sst", DATE);

    expect((await readCell(SST_DAY)).values).toEqual([27]);
  });

  it("publishes from the second source on D+3", async () => {
    clock.now = new Date("2025-03-05T00:00:00Z");

    await pipeline.publishDay("sst", DATE);

    expect((await readCell(SST_DAY)).values).toEqual([25]);
  });
});
