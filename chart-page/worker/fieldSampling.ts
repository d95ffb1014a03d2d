import type { ValueLayerId } from "@core/layers";
import { getValueGridSize, TILE_SIZE } from "@core/valueGrid";
import { range } from "es-toolkit";
import { getCellOffset, getCellsPerSample } from "../cellWindow";
import type { FieldRequest } from "../tiles/tileTypes";
import { resampleWithFeathering } from "./feathering";
import {
  blurGrid,
  resampleGrid,
  type CellGrid,
  type SampledField,
  type SampleOffsets,
} from "./resampling";
import { getTileCells } from "./tileCells";

/** A window that crosses 180° overlaps the copy of the world to the west or east. */
const WORLD_COPY_INDICES = [-1, 0, 1];

/** The sources of these layers resolve nothing under a few cells, so finer steps are artefacts. */
const SMOOTHING_KERNEL_SCALES: Partial<Record<ValueLayerId, number>> = { sst: 3, currents: 2 };

/** Copies the part of `source` that overlaps `target` when its corner is at `left`, `top`. */
function copyCells(source: CellGrid, target: CellGrid, left: number, top: number): void {
  const firstColumn = Math.max(left, 0);
  const columnCount = Math.min(left + source.columnCount, target.columnCount) - firstColumn;
  const endRow = Math.min(top + source.rowCount, target.rowCount);
  if (columnCount <= 0) return;

  source.planes.forEach((plane, planeIndex) => {
    for (let row = Math.max(top, 0); row < endRow; row += 1) {
      const start = (row - top) * source.columnCount + firstColumn - left;
      target.planes[planeIndex].set(
        plane.subarray(start, start + columnCount),
        row * target.columnCount + firstColumn,
      );
    }
  });
}

function assembleWindow({ window, tiles }: FieldRequest): CellGrid {
  const { columnCount, rowCount } = window;
  const planes = getTileCells(tiles[0]).planes.map(() =>
    new Float32Array(columnCount * rowCount).fill(NaN),
  );
  const cells = { columnCount, rowCount, planes };
  const worldTileCount = getValueGridSize(window.zoom).columnCount;
  for (const tile of tiles) {
    for (const copyIndex of WORLD_COPY_INDICES) {
      const left = (tile.key.x + copyIndex * worldTileCount) * TILE_SIZE - window.firstColumn;
      copyCells(getTileCells(tile), cells, left, tile.key.y * TILE_SIZE - window.firstRow);
    }
  }
  return cells;
}

function getSampleOffsets({
  grid,
  window,
}: FieldRequest): [columns: SampleOffsets, rows: SampleOffsets] {
  return [
    range(grid.columnCount).map(
      (column) => getCellOffset(grid, window.zoom, column, 0).x - window.firstColumn,
    ),
    range(grid.rowCount).map((row) => getCellOffset(grid, window.zoom, 0, row).y - window.firstRow),
  ];
}

/**
 * Reprojects value tiles to the request's Web Mercator grid. Detail smaller than
 * `smoothingSampleCount` samples is averaged out.
 */
export function sampleField(request: FieldRequest, smoothingSampleCount = 1): SampledField {
  const cellsPerSample = getCellsPerSample(request.grid, request.window.zoom);
  const kernelScale = Math.max(Math.round(cellsPerSample * smoothingSampleCount), 1);
  return resampleGrid(assembleWindow(request), ...getSampleOffsets(request), kernelScale);
}

/** Gaps stay as they are. */
function smoothCells(cells: CellGrid, kernelScale: number): CellGrid {
  const blurredCells = blurGrid(cells, kernelScale);
  cells.planes[0].forEach((value, index) => {
    if (Number.isNaN(value)) blurredCells.planes[0][index] = NaN;
  });
  return blurredCells;
}

/** Like `sampleField`, for cells that are large enough on screen to show their corners. */
export function sampleFeatheredField(request: FieldRequest): SampledField {
  const cells = assembleWindow(request);
  const kernelScale = SMOOTHING_KERNEL_SCALES[request.tiles[0].key.layerId];
  return resampleWithFeathering(
    kernelScale ? smoothCells(cells, kernelScale) : cells,
    ...getSampleOffsets(request),
  );
}
