import { delay } from "es-toolkit";

const FILES_PER_BATCH = 50;
const BATCH_INTERVAL_MS = 16;

/**
 * expo-file-system lists and deletes synchronously. A loop over many files awaits the returned
 * function with the number that it has just processed, and so yields a frame after each batch.
 */
export function createBatchYielder() {
  let batchFileCount = 0;
  return async function yieldAfterBatch(fileCount: number): Promise<void> {
    batchFileCount += fileCount;
    if (batchFileCount < FILES_PER_BATCH) return;
    batchFileCount = 0;
    await delay(BATCH_INTERVAL_MS);
  };
}
