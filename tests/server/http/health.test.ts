import { openProxiedDatabase } from "@tests/server/support/databaseProxy";
import { storeRun } from "@tests/server/support/storedData";
import { setUpTestDatabase } from "@tests/server/support/testDatabase";
import { createTestServer, sendRequest } from "@tests/server/support/testServer";
import { expect, it } from "vitest";

const { database, databaseUrl } = await setUpTestDatabase();

it("reports a layer's failed last run beside its latest date", async () => {
  await storeRun(database, "sst", "2027-01-06");
  await storeRun(database, "sst", "2027-01-07", { status: "failed", error: "HTTP 500" });

  const response = await sendRequest(database, "/health");

  expect(response.json().layers[1]).toMatchObject({
    id: "sst",
    latestDate: "2027-01-06",
    lastRun: { date: "2027-01-07", status: "failed", error: "HTTP 500" },
  });
});

it("returns 503 while the database is unreachable", async () => {
  const proxy = await openProxiedDatabase(databaseUrl);
  proxy.startOutage();

  const response = await sendRequest(proxy.database, "/health");

  expect(response.statusCode).toBe(503);
});

it("returns 200 again after the database restarts", async () => {
  const proxy = await openProxiedDatabase(databaseUrl);
  const { server } = await createTestServer(proxy.database);
  proxy.startOutage();
  await server.inject("/health");
  proxy.endOutage();

  const response = await server.inject("/health");

  expect(response.statusCode).toBe(200);
});
