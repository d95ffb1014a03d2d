import { listPublishedDates } from "@server/database/dailyRuns";
import { cacheImagery, findCachedImagery, saveImageryProduct } from "@server/database/imagery";
import { findTile } from "@server/database/tiles";
import { deleteExpiredDays } from "@server/jobs/retention";
import { storePublishedDay, storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { expect, it } from "vitest";

const { database } = await setUpTestDatabase();

const LATEST_DATE = "2027-02-05";
const EXPIRED_DATE = "2026-12-31";

it("keeps the day 35 days before the latest date", async () => {
  await storeRun(database, "vis", "2027-01-01");
  await storeRun(database, "vis", LATEST_DATE);

  await deleteExpiredDays(database, "vis");

  expect(await listPublishedDates(database, "vis")).toEqual(["2027-01-01", "2027-02-05"]);
});

it("deletes the day 36 days before the latest date", async () => {
  await storeRun(database, "vis", EXPIRED_DATE);
  await storeRun(database, "vis", LATEST_DATE);

  await deleteExpiredDays(database, "vis");

  expect(await listPublishedDates(database, "vis")).toEqual(["2027-02-05"]);
});

it("deletes the tiles of an expired day", async () => {
  const tile = { z: 0, x: 0, y: 0, body: null };
  await storePublishedDay(database, "vis", EXPIRED_DATE, tile);
  await storeRun(database, "vis", LATEST_DATE);

  await deleteExpiredDays(database, "vis");

  expect(await findTile(database, { layerId: "vis", date: EXPIRED_DATE }, tile)).toBeUndefined();
});

it("deletes the on-demand imagery of an expired day", async () => {
  const key = { date: EXPIRED_DATE, z: 7, x: 37, y: 48 };
  await saveImageryProduct(database, EXPIRED_DATE, "product");
  await cacheImagery(database, key, Buffer.of(1), 1000);
  await storeRun(database, "truecolor", LATEST_DATE);

  await deleteExpiredDays(database, "truecolor");

  expect(await findCachedImagery(database, key)).toBeUndefined();
});

it("keeps the old days of a layer whose later runs failed", async () => {
  await storeRun(database, "sst", EXPIRED_DATE);
  await storeRun(database, "sst", LATEST_DATE, { status: "failed" });

  await deleteExpiredDays(database, "sst");

  expect(await listPublishedDates(database, "sst")).toEqual(["2026-12-31"]);
});

it("keeps the days of other layers", async () => {
  await storeRun(database, "sst", EXPIRED_DATE);
  await storeRun(database, "vis", LATEST_DATE);

  await deleteExpiredDays(database, "vis");

  expect(await listPublishedDates(database, "sst")).toEqual(["2026-12-31"]);
});
