import { createTemporaryDatabase } from "@dev/database";
import { openDatabase } from "@server/database/connection";
import { createLogger } from "@server/logger";
import { afterAll, beforeEach } from "vitest";

export const silentLogger = createLogger("silent");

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
