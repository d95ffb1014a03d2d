import { NO_DATA_CODE } from "@core/valueEncoding";
import { TILE_CELL_COUNT } from "@core/valueGrid";
import {
  getAgeDays,
  isDilatedCell,
  MAX_AGE_DAYS,
  packCellFlags,
  readCellCode,
  writeCellCode,
  type ValueTile,
} from "@core/valueTile";

/** Fills the empty cells of `tile` from the tile that was published `elapsedDays` before it. */
export function carryForward(tile: ValueTile, previousTile: ValueTile, elapsedDays: number): void {
  const { flags } = tile;
  const previousFlags = previousTile.flags;

  tile.bands.forEach((band, bandIndex) => {
    const previousBand = previousTile.bands[bandIndex];
    for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex++) {
      const previousCode = readCellCode(previousBand, cellIndex);
      if (previousCode === NO_DATA_CODE || readCellCode(band, cellIndex) !== NO_DATA_CODE) continue;

      const ageDays = getAgeDays(previousFlags[cellIndex]) + elapsedDays;
      if (ageDays > MAX_AGE_DAYS) continue;

      writeCellCode(band, cellIndex, previousCode);
      flags[cellIndex] = packCellFlags(ageDays, isDilatedCell(previousFlags[cellIndex]));
    }
  });
}
