import type { Layer } from "@core/apiSchemas";
import { storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { sendRequest } from "@tests/server/support/testServer";
import { keyBy } from "es-toolkit";
import { expect, it } from "vitest";

const { database } = await setUpTestDatabase();

async function getLayers(sources?: object) {
  const response = await sendRequest(database, "/layers", { sources });
  return keyBy(response.json<Layer[]>(), ({ id }) => id);
}

it("lists the six layers", async () => {
  const layers = await getLayers();

  expect(Object.keys(layers)).toEqual(["vis", "sst", "chl", "truecolor", "currents", "bathy"]);
});

it("has no latestDate before a layer's first run", async () => {
  const { vis } = await getLayers();

  expect(vis.latestDate).toBeNull();
});

it("lists the published dates oldest first", async () => {
  await storeRun(database, "vis", "2027-01-07");
  await storeRun(database, "vis", "2027-01-05");

  const { vis } = await getLayers();

  expect(vis.publishedDates).toEqual(["2027-01-05", "2027-01-07"]);
});

it.each(["pending", "running", "failed"] as const)(
  "does not advance latestDate for a %s run",
  async (status) => {
    await storeRun(database, "sst", "2027-01-06");
    await storeRun(database, "sst", "2027-01-07", { status });

    const { sst } = await getLayers();

    expect(sst.latestDate).toBe("2027-01-06");
  },
);

it("reports the name and maxZoom of the source", async () => {
  const { bathy } = await getLayers({ bathy: { sourceName: "Sample data", maxZoom: 5 } });

  expect(bathy).toMatchObject({ sourceName: "Sample data", maxZoom: 5 });
});
