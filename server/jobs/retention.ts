import { addDays } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import { deleteRunsBefore, findLatestDates } from "@server/database/dailyRuns";
import { deleteImageryBefore } from "@server/database/imagery";
import type { Database } from "@server/database/schema";
import { deleteTileSet } from "@server/database/tiles";

/** The app's 30 days, and the 5 before them that are carried forward into the oldest one. */
export const RETENTION_DAY_COUNT = 35;

/** Age counts from the layer's latest date, so a long provider outage does not empty the layer. */
export async function deleteExpiredDays(database: Database, layerId: DatedLayerId): Promise<void> {
  const { [layerId]: latestDate } = await findLatestDates(database);
  if (!latestDate) return;

  const oldestRetainedDate = addDays(latestDate, -RETENTION_DAY_COUNT);
  await database.transaction().execute(async (transaction) => {
    const expiredRuns = await deleteRunsBefore(transaction, layerId, oldestRetainedDate);
    for (const run of expiredRuns) await deleteTileSet(transaction, run);
    if (layerId === "truecolor") await deleteImageryBefore(transaction, oldestRetainedDate);
  });
}
