import { setImmediate } from "node:timers/promises";
import { mapConcurrently } from "@server/concurrency";
import { expect, it, vi } from "vitest";

it("returns the results in the order of the items", async () => {
  expect(await mapConcurrently([1, 2, 3], 2, async (item) => item * 10)).toEqual([10, 20, 30]);
});

it("starts no further call after a failure", async () => {
  const mapItem = vi.fn().mockRejectedValue(new Error("refused"));

  await expect(mapConcurrently([1, 2, 3], 1, mapItem)).rejects.toThrow("refused");

  expect(mapItem).toHaveBeenCalledTimes(1);
});

it("rejects only after the calls in progress have ended", async () => {
  const endedItems = [];

  const result = mapConcurrently(["failing", "slow"], 2, async (item) => {
    await setImmediate();
    if (item === "failing") throw new Error("refused");
    await setImmediate();
    endedItems.push(item);
  });

  await expect(result).rejects.toThrow("refused");
  expect(endedItems).toEqual(["slow"]);
});
