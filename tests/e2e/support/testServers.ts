import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fastifyStatic } from "@fastify/static";
import { execa } from "execa";
import { fastify } from "fastify";
import { addDays, countDaysBetween, getUtcDate, getUtcYesterday } from "@core/dataDates";
import { publishSampleData } from "@dev/sampleData";
import { createSampleSources } from "@dev/sources/sampleSources";
import { serveSampleData } from "@tests/support/sampleApi";

const FAILING_SOURCE = { name: "Failing", readDay: () => Promise.reject(new Error("HTTP 500")) };

export const SMALL_DATA_SET = {
  maxZooms: { vis: 3, sst: 1, chl: 1, currents: 1, truecolor: 2, bathy: 3, climatology: 0 },
  trendDayCount: 6,
};

const LATEST_SAMPLE_DATE = "2027-01-08";

/** Shifts the dates of `vis`, so that yesterday has the same cloud whenever the tests run. */
function createRepeatableSources(maxZooms) {
  const sources = createSampleSources(maxZooms);
  const [source] = sources.vis.gridSources;
  const offsetDays = countDaysBetween(getUtcYesterday(), LATEST_SAMPLE_DATE);
  const readDay = (date, createGrid) => source.readDay(addDays(date, offsetDays), createGrid);
  return { ...sources, vis: { ...sources.vis, gridSources: [{ ...source, readDay }] } };
}

/** Publishes sample days up to yesterday. Today's `sst` run fails. */
async function startSampleApi({ maxZooms, trendDayCount }) {
  const dayCounts = { vis: trendDayCount, sst: trendDayCount, chl: 1, currents: 1, truecolor: 1 };
  const selection = { dayCounts, hasBathymetry: true, hasClimatology: true };
  const sources = createRepeatableSources(maxZooms);
  const { database, ...api } = await serveSampleData(sources, selection);
  await publishSampleData({
    database,
    sources: { ...sources, sst: { ...sources.sst, gridSources: [FAILING_SOURCE] } },
    selection: { dayCounts: { sst: 1 } },
    latestDate: getUtcDate(new Date()),
  });
  return api;
}

/** Bundles the dev entry for the browser and serves it. */
async function startPreview() {
  const outputDirectory = await mkdtemp(join(tmpdir(), "photic-preview-"));
  await execa(
    "expo",
    ["export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory],
    {
      cwd: new URL("../../../dev/app", import.meta.url),
      preferLocal: true,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    },
  );
  const server = fastify();
  await server.register(fastifyStatic, { root: outputDirectory });
  server.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  return {
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    close: () => server.close().then(() => rm(outputDirectory, { recursive: true })),
  };
}

/**
 * Starts both servers and passes their addresses to Playwright's workers through the environment.
 * An `E2E_API_URL` that is already set selects a running API. Returns the teardown function.
 */
export async function startTestServers(dataSet) {
  const [preview, api] = await Promise.all([
    startPreview(),
    process.env.E2E_API_URL ? undefined : startSampleApi(dataSet),
  ]);
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL ??= api.url;
  return () => Promise.all([preview.close(), api?.close()]);
}
