import { readDaySources } from "@server/pipeline/daySources";
import { DayNotReleasedError } from "@server/sources/sources";
import {
  createEmptyGrid,
  createFailingSource,
  createFieldSource,
} from "@tests/server/support/grids";
import { silentLogger } from "@tests/server/support/loggers";
import { expect, it } from "vitest";

const BEFORE_DEADLINE = "2025-03-03T23:59:59Z";
const AT_DEADLINE = "2025-03-04T00:00:00Z";

const workingSource = createFieldSource(() => 10);
const failingSource = createFailingSource(new Error("HTTP 500"));
const unreleasedSource = createFailingSource(new DayNotReleasedError("not released"));

function readSourcesAt(timestamp: string, gridSources) {
  const context = { logger: silentLogger, getCurrentTime: () => new Date(timestamp) };
  return readDaySources(context, gridSources, "2025-03-01", createEmptyGrid);
}

it("fails before D+3 when one source fails, and names it", async () => {
  const grids = readSourcesAt(BEFORE_DEADLINE, [workingSource, failingSource]);

  await expect(grids).rejects.toMatchObject({ name: "Error", message: "Failing: HTTP 500" });
});

it("reports the day as not released before D+3 when one source has not released it", async () => {
  const grids = readSourcesAt(BEFORE_DEADLINE, [unreleasedSource, workingSource]);

  await expect(grids).rejects.toThrow(DayNotReleasedError);
});

it("fails when one source fails and the other has not released the day", async () => {
  const grids = readSourcesAt(BEFORE_DEADLINE, [unreleasedSource, failingSource]);

  await expect(grids).rejects.toMatchObject({ name: "Error" });
});

it.each([
  ["fails", failingSource],
  ["has not released the day", unreleasedSource],
])("accepts one source from D+3 when the other %s", async (_, missingSource) => {
  expect(await readSourcesAt(AT_DEADLINE, [missingSource, workingSource])).toHaveLength(1);
});

it("fails from D+3 when every source fails", async () => {
  await expect(readSourcesAt(AT_DEADLINE, [failingSource])).rejects.toThrow("HTTP 500");
});

it("treats a source without a valid cell as failed", async () => {
  const grids = readSourcesAt(BEFORE_DEADLINE, [createFieldSource(() => NaN), workingSource]);

  await expect(grids).rejects.toThrow("no valid cell");
});
