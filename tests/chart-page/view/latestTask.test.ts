import { createLatestTask } from "@chart-page/view/latestTask";
import { expect, it } from "vitest";

function createDateTask() {
  const results = [];
  return {
    results,
    runTask: createLatestTask(
      async ({ date }) => date,
      (result) => results.push(result),
    ),
  };
}

it("applies only the result of the latest input", async () => {
  const { runTask, results } = createDateTask();

  await Promise.all([runTask({ date: "2027-01-06" }), runTask({ date: "2027-01-07" })]);

  expect(results).toEqual(["2027-01-07"]);
});

it("does not run again for an equal input", async () => {
  const { runTask, results } = createDateTask();

  await runTask({ date: "2027-01-07" });
  await runTask({ date: "2027-01-07" });

  expect(results).toEqual(["2027-01-07"]);
});
