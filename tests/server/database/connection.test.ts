import { createTemporaryDatabase } from "@dev/database";
import { openDatabase } from "@server/database/connection";
import { listLastRuns } from "@server/database/dailyRuns";
import { silentLogger } from "@tests/server/support/loggers";
import { expect, it, onTestFinished } from "vitest";

it("migrates an empty database when three processes start concurrently", async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  const databases = await Promise.all([1, 2, 3].map(() => openDatabase(url, silentLogger)));
  for (const database of databases) onTestFinished(() => database.destroy());

  expect(await Promise.all(databases.map(listLastRuns))).toEqual([[], [], []]);
});

it("names DATABASE_URL when the database does not exist", async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await expect(openDatabase(url, silentLogger)).rejects.toThrow(/does not exist.*DATABASE_URL/);
});
