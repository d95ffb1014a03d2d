// Writes rows directly, for tests of the code that reads them.
import type { DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { LAYER_DEFINITIONS, type DatedLayerId, type ValueLayerId } from "@core/layers";
import { locateCell } from "@core/valueGrid";
import { createValueTile } from "@core/valueTile";
import { saveDailyRun } from "@server/database/dailyRuns";
import type { DailyRun, Database, StoredTile } from "@server/database/schema";
import { insertTiles } from "@server/database/tiles";
import { compressSeekable } from "@server/seekableGzip";
import { setCell } from "@tests/support/valueTiles";

export interface CellContent {
  values: number[];
  ageDays?: number;
  isDilated?: boolean;
}

export function storeRun(
  database: Database,
  layerId: DatedLayerId,
  date: DataDate,
  outcome: Partial<DailyRun> = {},
): Promise<void> {
  const run: DailyRun = { layerId, date, status: "done", tileCount: 1, error: null };
  return saveDailyRun(database, { ...run, ...outcome });
}

/** Creates the `maxZoom` tile in which only the cell at `position` has data. */
export function createSingleCellTile(
  layerId: ValueLayerId,
  position: Position,
  cell: CellContent,
): StoredTile {
  const { tile, cellIndex } = locateCell(position, LAYER_DEFINITIONS[layerId].maxZoom);
  const valueTile = createValueTile(cell.values.length);
  setCell(layerId, valueTile, cellIndex, cell);
  return { ...tile, body: compressSeekable(valueTile.payload) };
}

export async function storePublishedDay(
  database: Database,
  layerId: DatedLayerId,
  date: DataDate,
  tile: StoredTile,
): Promise<void> {
  await insertTiles(database, { layerId, date }, [tile]);
  await storeRun(database, layerId, date);
}
