import { insertTiles } from "@server/database/tiles";
import {
  createSingleCellTile,
  storePublishedDay,
  type CellContent,
} from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { sendRequest } from "@tests/server/support/testServer";
import { describe, expect, it } from "vitest";

const { database } = await setUpTestDatabase();

const POSITION = { lat: 25, lon: 35 };

function publishCell(layerId: "vis" | "sst", date: string, cell: CellContent) {
  return storePublishedDay(database, layerId, date, createSingleCellTile(layerId, POSITION, cell));
}

async function getSiteData(resource: "history" | "climatology") {
  const response = await sendRequest(database, `/sites/${resource}?lat=25&lon=35`);
  return response.json();
}

describe("GET /sites/history", () => {
  it("covers the 30 days up to the later latestDate of vis and sst", async () => {
    await publishCell("vis", "2027-01-06", { values: [10] });
    await publishCell("sst", "2027-01-07", { values: [24] });

    const history = await getSiteData("history");

    expect([history[0].date, history[29].date]).toEqual(["2026-12-09", "2027-01-07"]);
  });

  it("reports each day's own values", async () => {
    await publishCell("vis", "2027-01-05", { values: [10] });
    await publishCell("vis", "2027-01-07", { values: [20], isDilated: true });
    await publishCell("sst", "2027-01-07", { values: [24.5] });

    const history = await getSiteData("history");

    expect(history.slice(-3)).toEqual([
      { date: "2027-01-05", visM: 12, visQuality: "satellite", sstC: null },
      { date: "2027-01-06", visM: null, visQuality: "none", sstC: null },
      { date: "2027-01-07", visM: 24, visQuality: "dilated", sstC: 24.5 },
    ]);
  });

  it("omits a carried-forward value", async () => {
    await publishCell("vis", "2027-01-07", { values: [10], ageDays: 1 });

    const history = await getSiteData("history");

    expect(history[29]).toMatchObject({ visM: null, visQuality: "none" });
  });

  it("returns 30 empty days before the first run", async () => {
    const history = await getSiteData("history");

    expect(history).toMatchObject(Array(30).fill({ visM: null, sstC: null }));
  });
});

describe("GET /sites/climatology", () => {
  it("applies the visibility formula to the month's Secchi depth", async () => {
    const tile = createSingleCellTile("vis", POSITION, { values: [20] });
    await insertTiles(database, { climatologyMonth: 12 }, [tile]);

    const months = await getSiteData("climatology");

    expect(months[11]).toEqual({ month: 12, visM: 24 });
  });

  it("returns 12 empty months before the climatology is built", async () => {
    const months = await getSiteData("climatology");

    expect(months).toMatchObject(Array(12).fill({ visM: null }));
  });
});

it.each(["history", "climatology"])("returns a 400 that names lon for /sites/%s", async (path) => {
  const response = await sendRequest(database, `/sites/${path}?lat=0&lon=180.1`);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toBe("lon must be a number from -180 to 180");
});
