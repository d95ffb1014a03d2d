import { ConfigError } from "@server/config";
import { describeError } from "@server/describeError";
import type { Logger } from "@server/logger";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { applyMigrations } from "./migrate";
import type { Database, Tables } from "./schema";

const MAX_CONNECTION_COUNT = 8;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 60_000;

export function getConnectionOptions(databaseUrl: string) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  };
}

function createPool(databaseUrl: string, logger: Logger): Pool {
  // By default pg parses a date as local midnight, which would shift a data date.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, (text) => text);

  const pool = new Pool({
    ...getConnectionOptions(databaseUrl),
    max: MAX_CONNECTION_COUNT,
    types: typeParsers,
  });

  // An "error" event without a listener ends the process. A lost connection emits one on its
  // client, and on the pool as well if it was idle. The pool reconnects on the next query.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection lost"));
  });
  pool.on("error", () => {});
  return pool;
}

async function checkConnection(pool: Pool): Promise<void> {
  await pool.query("select 1").catch((error: unknown) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL: ${describeError(error)}. Start it, or correct DATABASE_URL.`,
    );
  });
}

/** Connects and applies pending migrations. Close the result with `destroy()`. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = createPool(databaseUrl, logger);
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await checkConnection(pool);
    await applyMigrations(database);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return database;
}
