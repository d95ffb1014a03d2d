import { Migrator, type Migration } from "kysely";
import * as createTables from "./migrations/0001-createTables";
import type { Database } from "./schema";

/** Applied in the order of their names. Add a migration; never edit a released one. */
const MIGRATIONS: Record<string, Migration> = {
  "0001-createTables": createTables,
};

/** Kysely holds an advisory lock while it migrates, so processes may start concurrently. */
export async function applyMigrations(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
