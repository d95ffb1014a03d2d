import { listDates } from "@core/dataDates";
import { DATASETS } from "@server/sources/copernicus/datasets";
import { createEmptyGrid } from "@tests/server/support/grids";
import { createStatusFault } from "@tests/server/support/loopbackProviderServer";
import { setUpLoopbackProvider } from "@tests/server/support/loopbackProviderSetup";
import { FLOAT32_PACKING, KELVIN_PACKING } from "@tests/server/support/loopbackProviderZarr";
import { chunk } from "es-toolkit";
import { describe, expect, it } from "vitest";

const provider = await setUpLoopbackProvider();

const DATE = "2025-03-02";

function readDay(layerId = "vis", sourceIndex = 0) {
  return provider.createSources()[layerId].gridSources[sourceIndex].readDay(DATE, createEmptyGrid);
}

function putSecchiDay(field = () => 10, options = {}) {
  return provider.putDataset(DATASETS.secchi, { [DATE]: [field] }, options);
}

function getFirstRow({ bands }): number[] {
  return [...bands[0].subarray(0, 6)];
}

describe("a Zarr store", () => {
  it("is assembled from chunks that overhang the array", async () => {
    await putSecchiDay((lat, lon) => (lat + 60) / 6 + (lon + 150) / 60);

    expect(chunk([...(await readDay()).bands[0]], 6)).toEqual([
      [0, 1, 2, 3, 4, 5],
      [10, 11, 12, 13, 14, 15],
      [20, 21, 22, 23, 24, 25],
    ]);
  });

  it("gives the direction of each axis", async () => {
    const axes = {
      latitude: { firstDegrees: 45, stepDegrees: -90, sampleCount: 2 },
      longitude: { firstDegrees: -90, stepDegrees: 180, sampleCount: 2 },
    };
    await putSecchiDay(() => 10, { axes });

    expect(await readDay()).toMatchObject(axes);
  });

  it("has no data in a fill value", async () => {
    await putSecchiDay((_, lon) => (lon < -100 ? NaN : 10));

    expect(getFirstRow(await readDay())).toEqual([NaN, 10, 10, 10, 10, 10]);
  });

  it("has no data in an absent chunk", async () => {
    // The provider omits the eastern chunks, which hold only fill values.
    await putSecchiDay((_, lon) => (lon < 60 ? 10 : NaN));

    expect(getFirstRow(await readDay())).toEqual([10, 10, 10, 10, NaN, NaN]);
  });

  it("may have a fill value that float32 cannot represent", async () => {
    const packing = { ...FLOAT32_PACKING, fillValue: 9.96921e36 };
    await putSecchiDay((_, lon) => (lon < -100 ? 10 : NaN), { packing });

    expect(getFirstRow(await readDay())[1]).toBeNaN();
  });

  it.each([
    ["metadata", /\.zmetadata$/],
    ["latitude axis", /latitude\/0$/],
  ])("fails when its %s answers HTTP 403", async (_, pathPattern) => {
    await putSecchiDay();
    provider.injectFault(pathPattern, createStatusFault(403));

    await expect(readDay()).rejects.toThrow("HTTP 403");
  });
});

it("identifies the application and the operator in every request", async () => {
  await putSecchiDay();

  await readDay();

  const queries = new Set(provider.listRequests(/./).map(({ url }) => url.search));
  expect([...queries]).toEqual(["?x-cop-client=photic&x-cop-user=test-operator"]);
});

it("discards a day that the provider began to rewrite during the download", async () => {
  await putSecchiDay();
  const beginRewrite = async (response, body) => {
    await putSecchiDay(() => 20, { properties: { admp_updating_start_date: DATE } });
    response.end(body);
  };
  provider.injectFault(/ZSD\//, beginRewrite, 1);

  await expect(readDay()).rejects.toThrow("being rewritten");
});

it.each([
  ["vis", 0, DATASETS.secchi, DATASETS.secchiMultiYear],
  ["chl", 1, DATASETS.chlorophyllL4, DATASETS.chlorophyllL4MultiYear],
])(
  "reads an expired %s day from the multi-year dataset",
  async (layerId, index, dataset, multiYear) => {
    const properties = { admp_valid_start_date: "2025-03-03T00:00:00.000000000Z" };
    await provider.putDataset(
      dataset,
      { [DATE]: [() => 1], "2025-03-03": [() => 2] },
      { properties },
    );
    await provider.putDataset(multiYear, { [DATE]: [() => 3] });

    expect(getFirstRow(await readDay(layerId, index))[0]).toBe(3);
  },
);

it("converts packed kelvin to °C", async () => {
  await provider.putDataset(
    DATASETS.ostia,
    { [DATE]: [() => 301.55] },
    { packing: KELVIN_PACKING },
  );

  expect(getFirstRow(await readDay("sst", 1))[0]).toBeCloseTo(28.4, 4);
});

it("keeps only the ODYSSEA cells of quality level 5", async () => {
  const getQualityLevel = (_, lon) => (lon < 0 ? 5 : 4);
  await provider.putDataset(DATASETS.odyssea, { [DATE]: [() => 293.15, getQualityLevel] });

  expect(getFirstRow(await readDay("sst")).map(Math.round)).toEqual([20, 20, 20, NaN, NaN, NaN]);
});

it.each([
  ["ascends", [-100, -0.5]],
  ["descends", [-0.5, -100]],
])("reads both surface current components when elevation %s", async (_, elevations) => {
  const fields = [() => 0.5, () => -0.25];
  const days = Object.fromEntries(listDates(DATE, "2025-03-11").map((date) => [date, fields]));
  await provider.putDataset(DATASETS.currents, days, { elevations });

  expect((await readDay("currents")).bands.map((band) => band[0])).toEqual([0.5, -0.25]);
});

describe("the monthly Secchi source", () => {
  /** December 2022 to January 2025. A month's value is its index in that range. */
  async function createMonthlySource() {
    const dates = listDates("2022-12-01", "2025-01-01").filter((date) => date.endsWith("-01"));
    const months = Object.fromEntries(dates.map((date, index) => [date, [() => index]]));
    await provider.putDataset(DATASETS.secchiMonthly, months);
    return provider.createSources().climatology;
  }

  it("lists only the years with twelve months", async () => {
    const source = await createMonthlySource();

    expect(await source.listCompleteYears()).toEqual([2023, 2024]);
  });

  it("reads the time step of the requested month", async () => {
    const source = await createMonthlySource();

    expect(getFirstRow(await source.readMonth(2024, 3, createEmptyGrid))[0]).toBe(15);
  });
});
