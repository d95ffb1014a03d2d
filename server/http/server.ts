import { fastifyRateLimit } from "@fastify/rate-limit";
import { fastifySwagger } from "@fastify/swagger";
import { fastify, type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import type { RoutePlugin, ServerDependencies } from "./dependencies";
import { registerErrorHandlers } from "./errors";
import { registerRequestLog } from "./requestLog";
import { registerHealthRoute } from "./routes/health";
import { registerLayerRoute } from "./routes/layers";
import { registerPositionRoutes } from "./routes/positions";
import { registerTileRoutes } from "./routes/tiles";

const REQUEST_TIMEOUT_MS = 30_000;

/** Tile requests are left out of the request log: one pan of the chart makes dozens of them. */
const registerLoggedRoutes: RoutePlugin = async (server, dependencies) => {
  registerRequestLog(server, dependencies.logger);
  await server.register(registerLayerRoute, dependencies);
  await server.register(registerPositionRoutes, dependencies);
  await server.register(registerHealthRoute, dependencies);
  server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
};

/** Returns the HTTP API, not yet listening, so that the caller can register further plugins. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, logger } = dependencies;
  // Fastify's own logger stays off, because its messages contain request URLs.
  const server = fastify({
    trustProxy: config.trustedProxies.length > 0 ? config.trustedProxies : false,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(server, logger);

  await server.register(fastifyRateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: "1 minute",
    // A CDN would store one client's counters with an immutable tile.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });
  await server.register(fastifySwagger, {
    openapi: { openapi: "3.1.0", info: { title: "Photic API", version: "1.0.0" } },
    transform: jsonSchemaTransform,
  });

  await server.register(registerTileRoutes, dependencies);
  await server.register(registerLoggedRoutes, dependencies);

  // close() ends only idle connections. An active one would stay open after its last response.
  server.addHook("preClose", async () => {
    server.server.keepAliveTimeout = 1;
  });
  return server;
}
