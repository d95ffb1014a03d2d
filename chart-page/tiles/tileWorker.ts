import { wrap } from "comlink";
import pLimit from "p-limit";
import type { TileJobs } from "../worker/tileJobs";
import { TILE_WORKER_URL } from "../workerUrls";

/** Enough to keep the worker busy while the main thread renders a frame. */
const MAX_POSTED_JOB_COUNT = 8;

const limitJobs = pLimit(MAX_POSTED_JOB_COUNT);

export const tileWorkerThread = new Worker(TILE_WORKER_URL);
export const tileWorker = wrap<TileJobs>(tileWorkerThread);

/** Jobs queue on the main thread, where one whose tile has left the screen can still be dropped. */
export function enqueueWorkerJob<Result>(
  signal: AbortSignal,
  postJob: () => Promise<Result>,
): Promise<Result> {
  return limitJobs(() => {
    signal.throwIfAborted();
    return postJob();
  });
}
