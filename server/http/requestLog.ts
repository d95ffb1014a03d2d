import type { Logger } from "@server/logger";
import type { FastifyInstance } from "fastify";

/** Logs the route pattern and never the URL, whose coordinates locate a user's dive site. */
export function registerRequestLog(server: FastifyInstance, logger: Logger): void {
  server.addHook("onResponse", async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    logger.info(
      { method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) },
      "Request completed",
    );
  });
}
