import { availableParallelism } from "node:os";
import type { DataDate } from "@core/dataDates";
import type { BoundingBox } from "@core/geography";
import type { DatedLayerId } from "@core/layers";
import type { TileCoordinates } from "@core/tileCoordinates";
import { importBathymetryBlock, listMissingBathymetryBlocks } from "./bathymetry";
import { buildClimatologyMonth, listMissingClimatologyMonths } from "./climatology";
import { publishDay } from "./dailyRun";
import { createGridPool } from "./gridPool";
import type { PipelineContext } from "./pipelineContext";
import { createTileBuilder } from "./tileBuilder";

/** Each thread adds to peak memory, and beyond this count the download dominates a run. */
const MAX_DEFAULT_THREAD_COUNT = 4;

interface PipelineOptions extends Pick<PipelineContext, "database" | "sources" | "logger"> {
  getCurrentTime?: () => Date;
  threadCount?: number;
}

export type Pipeline = ReturnType<typeof createPipeline>;

/** Starts the worker threads. They run until `close()`. */
export function createPipeline({
  getCurrentTime = () => new Date(),
  threadCount = Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT),
  ...dependencies
}: PipelineOptions) {
  const context: PipelineContext = {
    ...dependencies,
    getCurrentTime,
    gridPool: createGridPool(),
    tileBuilder: createTileBuilder(threadCount),
  };

  return {
    publishDay: (layerId: DatedLayerId, date: DataDate) => publishDay(context, layerId, date),
    listMissingBathymetryBlocks: (box?: BoundingBox) => listMissingBathymetryBlocks(context, box),
    importBathymetryBlock: (block: TileCoordinates, box?: BoundingBox) =>
      importBathymetryBlock(context, block, box),
    listMissingClimatologyMonths: () => listMissingClimatologyMonths(context),
    buildClimatologyMonth: (month: number) => buildClimatologyMonth(context, month),
    close: () => context.tileBuilder.close(),
  };
}
