import { pointSampleSchema, siteClimatologySchema, siteHistorySchema } from "@core/apiSchemas";
import type { RoutePlugin } from "../dependencies";
import { errorResponseSchema } from "../errors";
import { dateParameterSchema, positionQuerySchema } from "../parameters";
import { queryClimatology, queryHistory, queryPoint } from "../positionQueries";

export const registerPositionRoutes: RoutePlugin = async (server, dependencies) => {
  // These URLs hold a user's position, so no cache may keep them.
  server.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });

  server.get("/point", {
    schema: {
      summary: "The value of each layer at a position",
      querystring: positionQuerySchema.extend({ date: dateParameterSchema.optional() }),
      response: { 200: pointSampleSchema, 400: errorResponseSchema },
    },
    handler: ({ query: { date, ...position } }) => queryPoint(dependencies, position, date),
  });

  server.get("/sites/history", {
    schema: {
      summary: "Observed visibility and temperature of the last 30 days, oldest first",
      querystring: positionQuerySchema,
      response: { 200: siteHistorySchema, 400: errorResponseSchema },
    },
    handler: ({ query: position }) => queryHistory(dependencies, position),
  });

  server.get("/sites/climatology", {
    schema: {
      summary: "Typical visibility of each calendar month",
      querystring: positionQuerySchema,
      response: { 200: siteClimatologySchema, 400: errorResponseSchema },
    },
    handler: ({ query: position }) => queryClimatology(dependencies, position),
  });
};
