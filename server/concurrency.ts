import pLimit from "p-limit";

/**
 * Maps `items` with at most `concurrency` calls in progress. After a failure it starts no further
 * call, and rejects only when those in progress have ended: they use grid memory that the caller
 * releases for reuse.
 */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(concurrency);
  const controller = new AbortController();
  const calls = items.map((item) =>
    limit(async () => {
      controller.signal.throwIfAborted();
      try {
        return await mapItem(item);
      } catch (error) {
        controller.abort(error);
        throw error;
      }
    }),
  );
  await Promise.allSettled(calls);
  return Promise.all(calls);
}
