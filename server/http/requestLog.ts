import type { Logger } from "@server/logger";
import type { FastifyInstance } from "fastify";

/** Logs the route pattern and never the URL, whose coordinates or tile key locate a dive site. */
export function registerRequestLog(server: FastifyInstance, logger: Logger): void {
  server.addHook("onResponse", (request, reply, done) => {
    const route = request.routeOptions.url;
    // One pan of the chart requests dozens of tiles.
    const level = route?.startsWith("/tiles/") ? "debug" : "info";
    const { statusCode, elapsedTime } = reply;
    logger[level](
      { method: request.method, route, statusCode, durationMs: Math.round(elapsedTime) },
      "Request completed",
    );
    done();
  });
}
