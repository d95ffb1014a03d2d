// Databases for development, tests and benchmarks, on a PostgreSQL server that is already running.
import { randomBytes } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { Client, DatabaseError, escapeIdentifier } from "pg";
import { SetupError } from "./setupError";

const DEFAULT_SERVER_URL = "postgres://postgres:postgres@localhost:5432";
const ENV_FILE_URL = new URL("../.env", import.meta.url);

/** Every server has this database, whereas the one in `DATABASE_URL` may not exist yet. */
const MAINTENANCE_DATABASE_NAME = "postgres";

const INVALID_AUTHORIZATION_ERROR_CLASS = "28";
const INSUFFICIENT_PRIVILEGE_ERROR_CODE = "42501";

interface TemporaryDatabase {
  url: string;
  /** Drops the database and terminates its open connections. */
  drop(): Promise<void>;
}

/** Reads `.env` without loading it, so that its other variables do not reach the tests. */
function getServerUrl(): string {
  const fileVariables: NodeJS.Dict<string> = existsSync(ENV_FILE_URL)
    ? { ...parseEnv(readFileSync(ENV_FILE_URL, "utf8")) }
    : {};
  const serverUrl = process.env.DATABASE_URL || fileVariables.DATABASE_URL || DEFAULT_SERVER_URL;
  if (!/^postgres(ql)?:\/\//.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new SetupError("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT.");
  }
  return serverUrl;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = databaseName;
  return url.href;
}

function describeConnectionError({ host, port, user }: Client, error: unknown): string {
  const isLoginRefused =
    error instanceof DatabaseError && error.code?.startsWith(INVALID_AUTHORIZATION_ERROR_CLASS);
  return isLoginRefused
    ? `PostgreSQL at ${host}:${port} refused the login of "${user}". Set DATABASE_URL=postgres://USER:PASSWORD@${host}:${port} in .env.`
    : `Cannot connect to PostgreSQL at ${host}:${port}. Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT in .env.`;
}

async function runOnServer(runQueries: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(getDatabaseUrl(MAINTENANCE_DATABASE_NAME));
  await client.connect().catch(async (error: unknown) => {
    await client.end();
    throw new SetupError(describeConnectionError(client, error), { cause: error });
  });
  try {
    await runQueries(client);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_ERROR_CODE) {
      throw new SetupError(
        `The role "${client.user}" cannot create databases. Run ALTER ROLE "${client.user}" CREATEDB as a superuser.`,
        { cause: error },
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** Creates the database `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runOnServer(async (client) => {
    const matches = await client.query("SELECT FROM pg_database WHERE datname = $1", [
      databaseName,
    ]);
    if (matches.rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
  return getDatabaseUrl(databaseName);
}

/** Creates an empty database with a unique name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `photic_test_${randomBytes(8).toString("hex")}`;
  return {
    url: await ensureDatabase(databaseName),
    drop: () =>
      runOnServer((client) => client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`)),
  };
}
