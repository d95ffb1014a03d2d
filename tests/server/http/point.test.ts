import { insertTiles } from "@server/database/tiles";
import {
  createSingleCellTile,
  storePublishedDay,
  type CellContent,
} from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { sendRequest } from "@tests/server/support/testServer";
import { expect, it } from "vitest";

const { database } = await setUpTestDatabase();

const POSITION = { lat: -0.5, lon: 130.1 };
const POINT_URL = "/point?lat=-0.5&lon=130.1";

function publishCell(
  layerId: "vis" | "sst" | "chl" | "currents",
  date: string,
  cell: CellContent,
  position = POSITION,
) {
  return storePublishedDay(database, layerId, date, createSingleCellTile(layerId, position, cell));
}

it("combines the latest day of each layer", async () => {
  await publishCell("vis", "2027-01-07", { values: [10] });
  await publishCell("sst", "2027-01-08", { values: [28.4] });
  await publishCell("chl", "2027-01-07", { values: [0.21], isDilated: true });
  await publishCell("currents", "2027-01-06", { values: [0.4, 0] });
  const depthTile = createSingleCellTile("bathy", POSITION, { values: [32] });
  await insertTiles(database, { layerId: "bathy", date: null }, [depthTile]);

  const response = await sendRequest(database, POINT_URL);

  expect(response.json()).toEqual({
    lat: -0.5,
    lon: 130.1,
    date: "2027-01-07",
    secchiM: 10,
    visM: 12,
    visQuality: "satellite",
    sstC: 28.4,
    chlMgM3: 0.21,
    currentSpeedMs: 0.4,
    currentDirDeg: 90,
    depthM: 32,
    observations: {
      vis: { date: "2027-01-07", quality: "satellite" },
      sst: { date: "2027-01-08", quality: "satellite" },
      chl: { date: "2027-01-07", quality: "dilated" },
      currents: { date: "2027-01-06", quality: "satellite" },
    },
  });
});

it("dates a carried-forward value by its observation", async () => {
  await publishCell("vis", "2027-01-07", { values: [10], ageDays: 3 });

  const response = await sendRequest(database, POINT_URL);

  expect(response.json()).toMatchObject({ date: "2027-01-04", visM: 12 });
});

it("reads the newest published day on or before date", async () => {
  await publishCell("vis", "2027-01-04", { values: [10] });
  await publishCell("vis", "2027-01-07", { values: [20] });

  const response = await sendRequest(database, `${POINT_URL}&date=2027-01-06`);

  expect(response.json()).toMatchObject({ date: "2027-01-04", secchiM: 10 });
});

it("drops a value that is more than 5 days older than date", async () => {
  await publishCell("vis", "2027-01-04", { values: [10], ageDays: 3 });

  const response = await sendRequest(database, `${POINT_URL}&date=2027-01-07`);

  expect(response.json()).toMatchObject({ visM: null, visQuality: "none" });
});

it("returns no value for the empty cell beside an observed one", async () => {
  await publishCell("vis", "2027-01-07", { values: [10] });

  const response = await sendRequest(database, "/point?lat=-0.5&lon=130.15");

  expect(response.json()).toMatchObject({ visM: null, visQuality: "none" });
});

it("does not repeat the previous request's value for a tile without data", async () => {
  const tile = createSingleCellTile("vis", POSITION, { values: [10] });
  await storePublishedDay(database, "vis", "2027-01-06", tile);
  await sendRequest(database, POINT_URL);
  await storePublishedDay(database, "vis", "2027-01-07", { ...tile, body: null });

  const response = await sendRequest(database, POINT_URL);

  expect(response.json().visM).toBeNull();
});

it.each([
  [90, 180],
  [90, -180],
  [-90, 180],
  [-90, -180],
])("reads the first column at latitude %i, longitude %i", async (lat, lon) => {
  await publishCell("vis", "2027-01-07", { values: [10] }, { lat, lon: -179.99 });

  const response = await sendRequest(database, `/point?lat=${lat}&lon=${lon}`);

  expect(response.json().secchiM).toBe(10);
});

it("accepts the exponent notation that JavaScript uses for a small number", async () => {
  const response = await sendRequest(database, "/point?lat=1e-7&lon=0");

  expect(response.json().lat).toBe(0.0000001);
});

it.each(["", "lat=", "lat=%20", "lat=0x10", "lat=NaN", "lat=1,5", "lat=90.1", "lat=1&lat=2"])(
  'returns a 400 that names lat for the query "%s"',
  async (query) => {
    const response = await sendRequest(database, `/point?lon=0&${query}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toBe("lat must be a number from -90 to 90");
  },
);

it.each(["", "today", "2027-1-7", "2027-02-29", "0000-01-01"])(
  'returns a 400 that names date for the value "%s"',
  async (date) => {
    const response = await sendRequest(database, `${POINT_URL}&date=${date}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(/^date must [^;]+$/);
  },
);

it("forbids caching of the response", async () => {
  const response = await sendRequest(database, POINT_URL);

  expect(response.headers["cache-control"]).toBe("no-store");
});
