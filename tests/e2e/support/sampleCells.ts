import { range } from "es-toolkit";
import { sampleCell } from "@core/pointSampler";
import { listTilesInRange } from "@core/tileCoordinates";
import { formatTilePath } from "@core/tileKey";
import { getCellCenter, getValueTileRange, TILE_SIZE } from "@core/valueGrid";
import { decodeValueTile } from "@core/valueTile";
import { fetchVisibilityLayer } from "./fixtures";

/** The largest offset that a predicate can read. */
export const MAX_CELL_OFFSET = 6;

async function fetchValueTile(key) {
  const response = await fetch(`${process.env.E2E_API_URL}/tiles/${formatTilePath(key)}`);
  return decodeValueTile(new Uint8Array(await response.arrayBuffer()), 1);
}

/**
 * Returns the centre of the first cell over `box` that satisfies `predicate(readCell)`, where
 * `readCell("vis" | "bathy", columnOffset, rowOffset)` samples the latest day.
 */
export async function findCellPosition(box, predicate) {
  const { latestDate, maxZoom } = await fetchVisibilityLayer();
  const innerIndexes = range(MAX_CELL_OFFSET, TILE_SIZE - MAX_CELL_OFFSET);
  const cellIndexes = innerIndexes.flatMap((row) =>
    innerIndexes.map((column) => row * TILE_SIZE + column),
  );

  for (const tile of listTilesInRange(getValueTileRange(box, maxZoom))) {
    const tilesByLayerId = {
      vis: await fetchValueTile({ ...tile, layerId: "vis", date: latestDate }),
      bathy: await fetchValueTile({ ...tile, layerId: "bathy", date: null }),
    };
    const cellIndex = cellIndexes.find((index) =>
      predicate((layerId, columnOffset = 0, rowOffset = 0) =>
        sampleCell(layerId, tilesByLayerId[layerId], index + rowOffset * TILE_SIZE + columnOffset),
      ),
    );
    if (cellIndex !== undefined) return getCellCenter({ tile, cellIndex });
  }
  throw new Error(`no cell over box ${box} satisfies the predicate`);
}
