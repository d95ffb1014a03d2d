import { withAdvisoryLock } from "@server/database/advisoryLock";
import { getConnectionOptions } from "@server/database/connection";
import type { Database } from "@server/database/schema";
import { describeError } from "@server/describeError";
import type { Logger } from "@server/logger";
import PgBoss from "pg-boss";
import { JOB_PRIORITIES, type Job } from "./job";

const QUEUE_NAME = "ingest";

/**
 * The job of a killed worker runs again within 27 minutes: 15 until it expires, up to 4 until
 * pg-boss's maintenance detects that, and up to 8 for the longest retry delay.
 */
const RETRY_OPTIONS = {
  expireInSeconds: 15 * 60,
  retryLimit: 3,
  retryDelay: 60,
  retryBackoff: true,
};

export interface JobQueue {
  /** Does nothing when an equal job is waiting for its first attempt. */
  enqueue(job: Job): Promise<void>;
  /** Replaces the queue's schedule. `cronExpression` is in UTC. */
  schedule(cronExpression: string, job: Job): Promise<void>;
  /** Resolves to false when no job is due. A job whose handler rejects is retried with backoff. */
  runNextJob(handleJob: (job: Job) => Promise<void>): Promise<boolean>;
  close(): Promise<void>;
}

function getSendOptions(job: Job): PgBoss.SendOptions {
  return {
    ...RETRY_OPTIONS,
    priority: JOB_PRIORITIES[job.type],
    singletonKey: JSON.stringify(job),
  };
}

export async function openJobQueue(
  database: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({ ...getConnectionOptions(databaseUrl), max: 2 });
  boss.on("error", (error) => logger.warn({ err: error }, "Job queue error"));

  // pg-boss deadlocks when two processes create its queues concurrently.
  await withAdvisoryLock(database, "job-queue", async () => {
    await boss.start();
    await boss.createQueue(QUEUE_NAME, { name: QUEUE_NAME, policy: "short" });
  });

  return {
    async enqueue(job) {
      await boss.send(QUEUE_NAME, job, getSendOptions(job));
    },

    schedule: (cronExpression, job) =>
      boss.schedule(QUEUE_NAME, cronExpression, job, { ...getSendOptions(job), tz: "UTC" }),

    // boss.work() does not await its complete() and fail() calls, so a database restart during a
    // job would end the process with an unhandled rejection.
    async runNextJob(handleJob) {
      const [queuedJob] = await boss.fetch<Job>(QUEUE_NAME);
      if (!queuedJob) return false;

      const { id, data: job } = queuedJob;
      try {
        await handleJob(job);
        await boss.complete(QUEUE_NAME, id);
        logger.info({ job }, "Job completed");
      } catch (error) {
        logger.error({ err: error, job }, "Job failed");
        await boss.fail(QUEUE_NAME, id, { message: describeError(error) });
      }
      return true;
    },

    close: () => boss.stop(),
  };
}
