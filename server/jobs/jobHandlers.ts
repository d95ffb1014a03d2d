import { addDays, getUtcDate, listDates, type DataDate } from "@core/dataDates";
import { DATED_LAYER_IDS, type DatedLayerId } from "@core/layers";
import { findDailyRun } from "@server/database/dailyRuns";
import type { Database } from "@server/database/schema";
import type { Pipeline } from "@server/pipeline/pipeline";
import type { Job } from "./job";
import type { JobQueue } from "./jobQueue";
import { deleteExpiredDays, RETENTION_DAY_COUNT } from "./retention";

interface JobContext {
  database: Database;
  pipeline: Pipeline;
  queue: JobQueue;
}

/** Layers alternate within a date, so that several workers rarely wait for one layer's lock. */
async function enqueueMissingDays({ database, queue }: JobContext): Promise<void> {
  const today = getUtcDate(new Date());
  for (const date of listDates(addDays(today, -RETENTION_DAY_COUNT), addDays(today, -1))) {
    for (const layerId of DATED_LAYER_IDS) {
      const run = await findDailyRun(database, layerId, date);
      if (run?.status !== "done") await queue.enqueue({ type: "publishDay", layerId, date });
    }
  }
}

async function enqueueMissingData(context: JobContext): Promise<void> {
  const { pipeline, queue } = context;
  await enqueueMissingDays(context);
  for (const block of await pipeline.listMissingBathymetryBlocks()) {
    await queue.enqueue({ type: "importBathymetryBlock", block });
  }
  for (const month of await pipeline.listMissingClimatologyMonths()) {
    await queue.enqueue({ type: "buildClimatologyMonth", month });
  }
}

/** A failed run rejects, so that the queue retries it. A pending one waits for the schedule. */
async function runPublishDayJob(
  { database, pipeline }: JobContext,
  layerId: DatedLayerId,
  date: DataDate,
): Promise<void> {
  const { status, error } = await pipeline.publishDay(layerId, date);
  if (status === "failed") throw new Error(`The ${layerId} run of ${date} failed: ${error}`);
  if (status === "done") await deleteExpiredDays(database, layerId);
}

export function handleJob(context: JobContext, job: Job): Promise<void> {
  switch (job.type) {
    case "enqueueMissingData":
      return enqueueMissingData(context);
    case "publishDay":
      return runPublishDayJob(context, job.layerId, job.date);
    case "importBathymetryBlock":
      return context.pipeline.importBathymetryBlock(job.block);
    case "buildClimatologyMonth":
      return context.pipeline.buildClimatologyMonth(job.month);
  }
}
