import { createTemporaryDatabase, ensureDatabase } from "@dev/database";
import { Client } from "pg";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { listenOnLoopback } from "./loopbackListener";

async function queryRows(databaseUrl, sql) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(sql).finally(() => client.end());
  return rows;
}

async function createDatabaseForTest() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return new URL(url);
}

afterEach(() => vi.unstubAllEnvs());

it("keeps the content of a database that exists", async () => {
  const url = await createDatabaseForTest();
  await queryRows(url.href, "CREATE TABLE readings AS SELECT 12 AS depth");

  const ensuredUrl = await ensureDatabase(url.pathname.slice(1));

  expect(await queryRows(ensuredUrl, "SELECT * FROM readings")).toEqual([{ depth: 12 }]);
});

it("drops a temporary database", async () => {
  const { url, drop } = await createTemporaryDatabase();

  await drop();

  // 3D000 is invalid_catalog_name.
  await expect(queryRows(url, "SELECT")).rejects.toMatchObject({ code: "3D000" });
});

it("states the fix for a refused connection in one line", async () => {
  const { port, close } = await listenOnLoopback();
  await close();
  vi.stubEnv("DATABASE_URL", `postgres://postgres:secret@127.0.0.1:${port}`);

  await expect(ensureDatabase("unused")).rejects.toMatchObject({
    message: `Cannot connect to PostgreSQL at 127.0.0.1:${port}. Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT in .env.`,
  });
});

it("states the fix for a refused login in one line", async () => {
  const url = await createDatabaseForTest();
  url.username = "photic_unknown_role";
  vi.stubEnv("DATABASE_URL", url.href);

  await expect(ensureDatabase("unused")).rejects.toThrow(
    /^PostgreSQL at \S+ refused the login of "photic_unknown_role"\. Set DATABASE_URL=\S+ in \.env\.$/,
  );
});

it("rejects a DATABASE_URL that is not a PostgreSQL URL", async () => {
  vi.stubEnv("DATABASE_URL", "localhost:5432");

  await expect(ensureDatabase("unused")).rejects.toThrow(
    "DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT.",
  );
});
