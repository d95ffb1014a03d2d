import { setTimeout as sleep } from "node:timers/promises";
import { failInterruptedRuns } from "@server/database/dailyRuns";
import type { Database } from "@server/database/schema";
import type { Logger } from "@server/logger";
import type { Pipeline } from "@server/pipeline/pipeline";
import { handleJob } from "./jobHandlers";
import { openJobQueue } from "./jobQueue";

/** 02:00 UTC and every 6 hours after it, so that each time zone has the newest day by morning. */
const CRON_EXPRESSION = "0 2,8,14,20 * * *";
const POLL_INTERVAL_MS = 1000;

interface WorkerDependencies {
  databaseUrl: string;
  database: Database;
  pipeline: Pipeline;
  logger: Logger;
}

export interface Worker {
  /** Resolves when the current job has ended. */
  stop(): Promise<void>;
}

/** Enqueues the missing data, now and on the schedule, and runs one job at a time. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Worker> {
  const { databaseUrl, database, pipeline, logger } = dependencies;
  const queue = await openJobQueue(database, databaseUrl, logger);
  await queue.schedule(CRON_EXPRESSION, { type: "enqueueMissingData" });
  await queue.enqueue({ type: "enqueueMissingData" });

  let isStopping = false;

  async function runNextJob(): Promise<boolean> {
    // The queue does not retry a job that was interrupted in its last attempt.
    for (const { layerId, date } of await failInterruptedRuns(database)) {
      logger.error({ layerId, date }, "Run interrupted");
      await queue.enqueue({ type: "publishDay", layerId, date });
    }
    return queue.runNextJob((job) => handleJob({ database, pipeline, queue }, job));
  }

  async function runJobs(): Promise<void> {
    while (!isStopping) {
      const hasRunJob = await runNextJob().catch((error: unknown) => {
        logger.error({ err: error }, "Job outcome not recorded; it is retried when it expires");
        return false;
      });
      if (!hasRunJob) await sleep(POLL_INTERVAL_MS);
    }
  }

  const jobLoop = runJobs();
  return {
    async stop() {
      isStopping = true;
      await jobLoop;
      await queue.close();
    },
  };
}
