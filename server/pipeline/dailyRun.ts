import type { DataDate } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import { findDailyRun, saveDailyRun } from "@server/database/dailyRuns";
import { withLayerLock } from "@server/database/layerLock";
import type { DailyRun } from "@server/database/schema";
import { insertTiles } from "@server/database/tiles";
import { describeError } from "@server/describeError";
import { DayNotReleasedError } from "@server/sources/sources";
import { buildTrueColorTiles } from "@server/truecolor/dailyTiles";
import { buildDailyValueTiles } from "./dailyValueTiles";
import type { PipelineContext } from "./pipelineContext";

async function buildAndStoreDay(
  context: PipelineContext,
  layerId: DatedLayerId,
  date: DataDate,
): Promise<DailyRun> {
  const { database, sources, getCurrentTime } = context;
  const tiles = await (layerId === "truecolor"
    ? buildTrueColorTiles({ database, source: sources.truecolor, date, now: getCurrentTime() })
    : buildDailyValueTiles(context, layerId, date));

  const run: DailyRun = { layerId, date, status: "done", tileCount: tiles.length, error: null };
  await database.transaction().execute(async (transaction) => {
    await insertTiles(transaction, { layerId, date }, tiles);
    await saveDailyRun(transaction, run);
  });
  return run;
}

/**
 * Publishes one day of a layer, unless it is published already. A failure resolves as a `pending` or
 * `failed` run; the promise rejects only when that outcome cannot be recorded.
 */
export function publishDay(
  context: PipelineContext,
  layerId: DatedLayerId,
  date: DataDate,
): Promise<DailyRun> {
  return withLayerLock(context.database, layerId, async (connection) => {
    const storedRun = await findDailyRun(connection, layerId, date);
    if (storedRun?.status === "done") return storedRun;

    const startedRun: DailyRun = { layerId, date, status: "running", tileCount: 0, error: null };
    await saveDailyRun(connection, startedRun);
    try {
      return await buildAndStoreDay({ ...context, database: connection }, layerId, date);
    } catch (error) {
      const status = error instanceof DayNotReleasedError ? "pending" : "failed";
      const unpublishedRun: DailyRun = { ...startedRun, status, error: describeError(error) };
      // The pool is used here because the loss of `connection` may be the failure.
      await saveDailyRun(context.database, unpublishedRun);
      return unpublishedRun;
    }
  });
}
