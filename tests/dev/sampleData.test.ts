import { createDevServer } from "@dev/devServer";
import { publishSampleData } from "@dev/sampleData";
import { createSampleSources } from "@dev/sources/sampleSources";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";

const { database, databaseUrl } = await setUpTestDatabase();
const sources = createSampleSources({
  vis: 0,
  sst: 0,
  chl: 0,
  currents: 0,
  truecolor: 0,
  bathy: 0,
  climatology: 0,
});

function publishSelection(selection, latestDate = "2027-01-08") {
  return publishSampleData({ database, sources, selection, latestDate });
}

async function requestApi(request) {
  const { server } = await createDevServer(databaseUrl, sources);
  onTestFinished(() => server.close());
  return server.inject(request);
}

afterEach(() => vi.restoreAllMocks());

it("gives a point in the open ocean a value from every layer", async () => {
  await publishSelection({
    dayCounts: { vis: 1, sst: 1, chl: 1, currents: 1 },
    hasBathymetry: true,
  });

  const point = (await requestApi("/point?lat=22&lon=-50")).json();

  expect(point).toMatchObject({
    date: "2027-01-08",
    visM: expect.any(Number),
    sstC: expect.any(Number),
    chlMgM3: expect.any(Number),
    currentSpeedMs: expect.any(Number),
    depthM: expect.any(Number),
  });
});

it("renders only the missing days on a later start", async () => {
  await publishSelection({ dayCounts: { currents: 2 } }, "2027-01-08");
  const readDay = vi.spyOn(sources.currents.gridSources[0], "readDay");

  await publishSelection({ dayCounts: { currents: 2 } }, "2027-01-09");

  expect(readDay.mock.calls.map(([date]) => date)).toEqual(["2027-01-09"]);
});

it("continues after a day whose source fails", async () => {
  vi.spyOn(sources.currents.gridSources[0], "readDay").mockRejectedValueOnce(new Error("HTTP 500"));

  const runs = await publishSelection({ dayCounts: { currents: 2 } });

  expect(runs).toMatchObject([
    { date: "2027-01-08", status: "failed" },
    { date: "2027-01-07", status: "done" },
  ]);
});

it("allows requests from the origin of the browser preview", async () => {
  const response = await requestApi({
    url: "/layers",
    headers: { origin: "http://localhost:8081" },
  });

  expect(response.headers["access-control-allow-origin"]).toBe("*");
});
