import { createTemporaryDatabase } from "@dev/database";
import { openDatabase } from "@server/database/connection";
import type { Database } from "@server/database/schema";
import { sql } from "kysely";
import { afterAll, beforeEach, vi } from "vitest";
import { silentLogger } from "./loggers";

/** Creates a migrated database for the calling test file and empties it before each test. */
export async function setUpTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = await openDatabase(url, silentLogger);

  beforeEach(async () => {
    await database.deleteFrom("dailyRuns").execute();
    await database.deleteFrom("tiles").execute();
    await database.deleteFrom("imageryProducts").execute();
  });
  afterAll(async () => {
    await database.destroy();
    await drop();
  });
  return { database, databaseUrl: url };
}

/** Resolves when a connection to this database is waiting for an advisory lock. */
export async function waitForLockContention(database: Database): Promise<void> {
  const waitingConnections = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
  `;
  await vi.waitUntil(async () => (await waitingConnections.execute(database)).rows.length, 30_000);
}
