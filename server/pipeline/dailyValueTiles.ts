import { countDaysBetween, type DataDate } from "@core/dataDates";
import { MAX_AGE_DAYS } from "@core/valueTile";
import { listPublishedDates } from "@server/database/dailyRuns";
import type { StoredTile } from "@server/database/schema";
import { listTiles } from "@server/database/tiles";
import type { GridLayerId } from "@server/sources/sources";
import { readDaySources } from "./daySources";
import type { PipelineContext } from "./pipelineContext";
import type { PreviousDay } from "./tileTasks";

async function readPreviousDay(
  { database, sources }: PipelineContext,
  layerId: GridLayerId,
  date: DataDate,
): Promise<PreviousDay | undefined> {
  const publishedDates = await listPublishedDates(database, layerId);
  const previousDate = publishedDates.findLast((publishedDate) => publishedDate < date);
  if (previousDate === undefined) return undefined;

  const elapsedDays = countDaysBetween(previousDate, date);
  if (elapsedDays > MAX_AGE_DAYS) return undefined;

  const tileSet = { layerId, date: previousDate };
  return { elapsedDays, tiles: await listTiles(database, tileSet, sources[layerId].maxZoom) };
}

/** Builds every tile of one day of a layer, from its sources and its newest earlier day. */
export async function buildDailyValueTiles(
  context: PipelineContext,
  layerId: GridLayerId,
  date: DataDate,
): Promise<StoredTile[]> {
  const { gridSources, maxZoom } = context.sources[layerId];
  return context.gridPool.withGrids(async (createGrid) => {
    const grids = await readDaySources(context, gridSources, date, createGrid);
    const previousDay = await readPreviousDay(context, layerId, date);
    return context.tileBuilder.buildGlobalPyramid({ layerId, maxZoom, grids, previousDay });
  });
}
