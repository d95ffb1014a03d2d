import { fastifyCors } from "@fastify/cors";
import { parseConfig } from "@server/config";
import { openDatabase } from "@server/database/connection";
import type { Database } from "@server/database/schema";
import { createServer } from "@server/http/server";
import { createLogger } from "@server/logger";
import type { Sources } from "@server/sources/sources";
import type { FastifyInstance } from "fastify";

interface DevServer {
  /** Not listening yet. Closing it also closes `database`. */
  server: FastifyInstance;
  database: Database;
}

/** Builds the real API on a migrated database, with CORS for the browser preview. */
export async function createDevServer(
  databaseUrl: string,
  sources: Sources,
  config = parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: "silent" }),
): Promise<DevServer> {
  const logger = createLogger(config.logLevel);
  const database = await openDatabase(databaseUrl, logger);
  const server = await createServer({ database, sources, logger, config });
  await server.register(fastifyCors);
  server.addHook("onClose", () => database.destroy());
  return { server, database };
}
