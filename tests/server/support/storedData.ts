// Writes rows directly, for tests of the code that reads them.
import type { DataDate } from "@core/dataDates";
import type { Position } from "@core/geography";
import { LAYER_DEFINITIONS, type DatedLayerId, type ValueLayerId } from "@core/layers";
import { encodeValue, VALUE_ENCODINGS } from "@core/valueEncoding";
import { locateCell } from "@core/valueGrid";
import { createValueTile, packCellFlags, writeCellCode } from "@core/valueTile";
import { saveDailyRun } from "@server/database/dailyRuns";
import type { DailyRun, Database, StoredTile } from "@server/database/schema";
import { insertTiles } from "@server/database/tiles";
import { compressSeekable } from "@server/seekableGzip";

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
  { values, ageDays = 0, isDilated = false }: CellContent,
): StoredTile {
  const { tile, cellIndex } = locateCell(position, LAYER_DEFINITIONS[layerId].maxZoom);
  const { payload, bands, flags } = createValueTile(values.length);
  values.forEach((value, bandIndex) => {
    writeCellCode(bands[bandIndex], cellIndex, encodeValue(VALUE_ENCODINGS[layerId], value));
  });
  flags[cellIndex] = packCellFlags(ageDays, isDilated);
  return { ...tile, body: compressSeekable(payload) };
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
