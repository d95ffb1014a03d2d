import { STATUS_CODES } from "node:http";
import type { Logger } from "@server/logger";
import { ImageryUnavailableError } from "@server/truecolor/onDemandTiles";
import type { FastifyError, FastifyInstance, FastifyReply } from "fastify";
import { z } from "zod";

export const errorResponseSchema = z.object({
  statusCode: z.int(),
  error: z.string(),
  message: z.string(),
});

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply
    .code(statusCode)
    .header("cache-control", "no-store")
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

function formatValidationIssues(issues: NonNullable<FastifyError["validation"]>): string {
  return issues
    .map(({ instancePath, message }) => `${instancePath.slice(1)} ${message}`)
    .join("; ");
}

export function registerErrorHandlers(server: FastifyInstance, logger: Logger): void {
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404, "Route not found"));

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { validation, statusCode = 500 } = error;
    if (validation) return sendError(reply, 400, formatValidationIssues(validation));
    if (statusCode < 500) return sendError(reply, statusCode, error.message);

    logger.error({ err: error, route: request.routeOptions.url }, "Request failed");
    if (error instanceof ImageryUnavailableError) return sendError(reply, 502, error.message);
    return sendError(reply, statusCode, "The server could not complete the request");
  });
}
