import { listPublishedDates } from "@server/database/dailyRuns";
import { withLayerLock } from "@server/database/layerLock";
import { openProxiedDatabase } from "@tests/server/support/databaseProxy";
import { storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase, waitForLockContention } from "@tests/server/support/testDatabase";
import { expect, it } from "vitest";

const { database, databaseUrl } = await setUpTestDatabase();

it("starts a second operation on a layer after the first has ended", async () => {
  const events: string[] = [];
  let secondOperation;

  await withLayerLock(database, "vis", async () => {
    secondOperation = withLayerLock(database, "vis", async () => events.push("second started"));
    await waitForLockContention(database);
    events.push("first ended");
  });
  await secondOperation;

  expect(events).toEqual(["first ended", "second started"]);
});

it("does not block another layer", async () => {
  const result = await withLayerLock(database, "vis", () =>
    withLayerLock(database, "sst", async () => "acquired"),
  );

  expect(result).toBe("acquired");
});

it("releases the lock when the operation rejects", async () => {
  const otherProcess = await openProxiedDatabase(databaseUrl);
  const operation = withLayerLock(database, "vis", () => Promise.reject(new Error("HTTP 500")));
  await expect(operation).rejects.toThrow("HTTP 500");

  const result = await withLayerLock(otherProcess.database, "vis", async () => "acquired");

  expect(result).toBe("acquired");
});

it("refuses the writes of an operation that has lost its lock", async () => {
  const proxy = await openProxiedDatabase(databaseUrl);

  const operation = withLayerLock(proxy.database, "vis", (connection) => {
    proxy.startOutage();
    proxy.endOutage();
    return storeRun(connection, "vis", "2027-01-07");
  });

  await expect(operation).rejects.toThrow();
  expect(await listPublishedDates(database, "vis")).toEqual([]);
});
