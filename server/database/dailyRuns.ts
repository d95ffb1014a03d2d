import type { DataDate } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import { isLockFree } from "./advisoryLock";
import type { DailyRun, Database } from "./schema";

const INTERRUPTION_ERROR = "The process ended or lost its database connection during the run";

export function findDailyRun(
  database: Database,
  layerId: DatedLayerId,
  date: DataDate,
): Promise<DailyRun | undefined> {
  return database
    .selectFrom("dailyRuns")
    .where("layerId", "=", layerId)
    .where("date", "=", date)
    .selectAll()
    .executeTakeFirst();
}

/** Inserts or updates a run. A run that is `done` is final and stays unchanged. */
export async function saveDailyRun(database: Database, run: DailyRun): Promise<void> {
  const { status, tileCount, error } = run;
  await database
    .insertInto("dailyRuns")
    .values(run)
    .onConflict((conflict) =>
      conflict
        .columns(["layerId", "date"])
        .doUpdateSet({ status, tileCount, error })
        .where("dailyRuns.status", "!=", "done"),
    )
    .execute();
}

/**
 * A run in progress holds its layer's lock, so a `running` run of an unlocked layer was interrupted.
 * Sets those runs to `failed`, and resolves to them.
 */
export function failInterruptedRuns(database: Database): Promise<DailyRun[]> {
  return database
    .updateTable("dailyRuns")
    .set({ status: "failed", error: INTERRUPTION_ERROR })
    .where("status", "=", "running")
    .where(({ ref }) => isLockFree(ref("layerId")))
    .returningAll()
    .execute();
}

/** Lists the dates whose run is `done`, oldest first. */
export async function listPublishedDates(
  database: Database,
  layerId: DatedLayerId,
): Promise<DataDate[]> {
  const runs = await database
    .selectFrom("dailyRuns")
    .where("layerId", "=", layerId)
    .where("status", "=", "done")
    .select("date")
    .orderBy("date")
    .execute();
  return runs.map(({ date }) => date);
}

/** Maps each layer to its newest published date that is not after `maxDate`, if it has one. */
export async function findLatestDates(
  database: Database,
  maxDate?: DataDate,
): Promise<Partial<Record<DatedLayerId, DataDate>>> {
  const runs = await database
    .selectFrom("dailyRuns")
    .where("status", "=", "done")
    .where("date", "<=", maxDate ?? "infinity")
    .select(({ fn }) => ["layerId", fn.max("date").as("date")])
    .groupBy("layerId")
    .execute();
  return Object.fromEntries(runs.map(({ layerId, date }) => [layerId, date]));
}

/** Lists the run with the newest date of each layer, whatever its status. */
export function listLastRuns(database: Database): Promise<DailyRun[]> {
  return database
    .selectFrom("dailyRuns")
    .distinctOn("layerId")
    .selectAll()
    .orderBy("layerId")
    .orderBy("date", "desc")
    .execute();
}

/** Resolves to the deleted runs. */
export function deleteRunsBefore(
  database: Database,
  layerId: DatedLayerId,
  date: DataDate,
): Promise<DailyRun[]> {
  return database
    .deleteFrom("dailyRuns")
    .where("layerId", "=", layerId)
    .where("date", "<", date)
    .returningAll()
    .execute();
}
