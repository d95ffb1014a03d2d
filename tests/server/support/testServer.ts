import { LAYER_DEFINITIONS } from "@core/layers";
import type { Database } from "@server/database/schema";
import type { ServerDependencies } from "@server/http/dependencies";
import { createServer } from "@server/http/server";
import type { Sources } from "@server/sources/sources";
import { mapValues } from "es-toolkit";
import { onTestFinished } from "vitest";
import { createRecordingLogger } from "./loggers";

/** The server reads no source but `truecolor`; of the others it needs only these properties. */
const SOURCE_DESCRIPTIONS = {
  ...mapValues(LAYER_DEFINITIONS, ({ maxZoom }) => ({ maxZoom, sourceName: "Test source" })),
  climatology: { maxZoom: 4 },
};

interface TestServerOptions {
  sources?: object;
  config?: Partial<ServerDependencies["config"]>;
}

/** Creates a server for one test. `logLines` collects its log. */
export async function createTestServer(database: Database, options: TestServerOptions = {}) {
  const { logger, logLines } = createRecordingLogger();
  const server = await createServer({
    database,
    sources: { ...SOURCE_DESCRIPTIONS, ...options.sources } as Sources,
    logger,
    config: {
      rateLimitPerMinute: 1000,
      trustedProxies: [],
      imageryCacheBytes: 1_000_000,
      ...options.config,
    },
  });
  onTestFinished(() => server.close());
  return { server, logLines };
}

/** Sends one GET request to a new server. */
export async function sendRequest(database: Database, url: string, options?: TestServerOptions) {
  const { server } = await createTestServer(database, options);
  return server.inject(url);
}
