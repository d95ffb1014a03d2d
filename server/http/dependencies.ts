import type { Config } from "@server/config";
import type { Database } from "@server/database/schema";
import type { Logger } from "@server/logger";
import type { Sources } from "@server/sources/sources";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

export interface ServerDependencies {
  database: Database;
  sources: Sources;
  logger: Logger;
  config: Pick<Config, "rateLimitPerMinute" | "trustedProxies" | "imageryCacheBytes">;
}

export type RoutePlugin = FastifyPluginAsyncZod<ServerDependencies>;
