import { dataDateSchema } from "@core/dataDates";
import { DATED_LAYER_IDS, datedLayerIdSchema } from "@core/layers";
import { findLatestDates, listLastRuns } from "@server/database/dailyRuns";
import { RUN_STATUSES, type Database } from "@server/database/schema";
import { withTimeout } from "es-toolkit";
import { z } from "zod";
import type { RoutePlugin } from "../dependencies";
import { errorResponseSchema, sendError } from "../errors";

const DATABASE_TIMEOUT_MS = 5000;

const dailyRunSchema = z.object({
  date: dataDateSchema,
  layerId: datedLayerIdSchema,
  status: z.enum(RUN_STATUSES),
  tileCount: z.int(),
  error: z.string().nullable(),
});

const healthSchema = z.object({
  status: z.literal("ok"),
  layers: z.array(
    z.object({
      id: datedLayerIdSchema,
      latestDate: dataDateSchema.nullable(),
      lastRun: dailyRunSchema.nullable(),
    }),
  ),
});

async function queryHealth(database: Database): Promise<z.infer<typeof healthSchema>> {
  const lastRuns = await listLastRuns(database);
  const latestDates = await findLatestDates(database);
  const layers = DATED_LAYER_IDS.map((id) => ({
    id,
    latestDate: latestDates[id] ?? null,
    lastRun: lastRuns.find(({ layerId }) => layerId === id) ?? null,
  }));
  return { status: "ok", layers };
}

export const registerHealthRoute: RoutePlugin = async (server, { database, logger }) => {
  server.get("/health", {
    schema: {
      summary: "The last run of each daily layer",
      response: { 200: healthSchema, 503: errorResponseSchema },
    },
    handler: async (_request, reply) => {
      try {
        const health = await withTimeout(() => queryHealth(database), DATABASE_TIMEOUT_MS);
        return reply.header("cache-control", "no-store").send(health);
      } catch (error) {
        logger.error({ err: error }, "Health check failed");
        return sendError(reply, 503, "The database is unreachable");
      }
    },
  });
};
