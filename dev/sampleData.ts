import { HISTORY_DAY_COUNT } from "@core/apiSchemas";
import { addDays, getUtcYesterday, listDates, type DataDate } from "@core/dataDates";
import { DATED_LAYER_IDS, type DatedLayerId } from "@core/layers";
import { MAX_AGE_DAYS } from "@core/valueTile";
import type { DailyRun, Database } from "@server/database/schema";
import { deleteExpiredDays } from "@server/jobs/retention";
import { createLogger } from "@server/logger";
import { createPipeline, type Pipeline } from "@server/pipeline/pipeline";
import type { Sources } from "@server/sources/sources";

/** The newest day and those that are carried forward into it. */
const RECENT_DAY_COUNT = MAX_AGE_DAYS + 1;

/** These have no cloud gaps to fill from earlier days, so their newest day is published first. */
const OTHER_LAYER_IDS = DATED_LAYER_IDS.filter((layerId) => layerId !== "vis");

interface SampleSelection {
  /** Counted back from `latestDate`. An omitted layer gets no day. */
  dayCounts: Partial<Record<DatedLayerId, number>>;
  hasBathymetry?: boolean;
  hasClimatology?: boolean;
}

const FULL_SELECTION: SampleSelection = {
  dayCounts: Object.fromEntries(DATED_LAYER_IDS.map((layerId) => [layerId, HISTORY_DAY_COUNT])),
  hasBathymetry: true,
  hasClimatology: true,
};

interface SampleDataOptions {
  database: Database;
  /** From `createSampleSources`. Serve the database with sources of the same zooms. */
  sources: Sources;
  selection?: SampleSelection;
  /** Yesterday in UTC by default. */
  latestDate?: DataDate;
  reportProgress?: (message: string) => void;
}

async function importBathymetry(pipeline: Pipeline): Promise<void> {
  for (const block of await pipeline.listMissingBathymetryBlocks()) {
    await pipeline.importBathymetryBlock(block);
  }
}

async function buildClimatology(pipeline: Pipeline): Promise<void> {
  for (const month of await pipeline.listMissingClimatologyMonths()) {
    await pipeline.buildClimatologyMonth(month);
  }
}

/**
 * Runs the real pipeline for whatever part of `selection` is not published yet, in the order in
 * which the app needs it. Returns the run of every selected day, including those that failed.
 */
export async function publishSampleData({
  database,
  sources,
  selection = FULL_SELECTION,
  latestDate = getUtcYesterday(),
  reportProgress = () => {},
}: SampleDataOptions): Promise<DailyRun[]> {
  const pipeline = createPipeline({
    database,
    sources,
    logger: createLogger("silent"),
    // At this time every layer of `latestDate` is released.
    getCurrentTime: () => new Date(`${addDays(latestDate, 1)}T12:00:00Z`),
  });
  const runs: DailyRun[] = [];

  /** `start` and `end` slice the layer's selected dates, which are oldest first. */
  async function publishDays(layerIds: DatedLayerId[], start: number, end?: number) {
    for (const layerId of layerIds) {
      const firstDate = addDays(latestDate, 1 - (selection.dayCounts[layerId] ?? 0));
      for (const date of listDates(firstDate, latestDate).slice(start, end)) {
        const run = await pipeline.publishDay(layerId, date);
        if (run.status !== "done") reportProgress(`${layerId} ${date} ${run.status}: ${run.error}`);
        runs.push(run);
      }
      await deleteExpiredDays(database, layerId);
    }
  }

  async function publishVisibility() {
    await publishDays(["vis"], -RECENT_DAY_COUNT);
    reportProgress(`visibility is ready for the newest ${RECENT_DAY_COUNT} days`);
    await publishDays(["vis"], 0, -RECENT_DAY_COUNT);
    reportProgress("visibility is ready for the older days");
  }

  async function publishOtherLayers() {
    if (selection.hasBathymetry) {
      await importBathymetry(pipeline);
      reportProgress("bathymetry is ready");
    }
    await publishDays(OTHER_LAYER_IDS, -1);
    reportProgress("the other layers are ready for the newest day");
    if (selection.hasClimatology) {
      await buildClimatology(pipeline);
      reportProgress("the climatology is ready");
    }
    await publishDays(OTHER_LAYER_IDS, -RECENT_DAY_COUNT, -1);
    await publishDays(OTHER_LAYER_IDS, 0, -RECENT_DAY_COUNT);
    reportProgress("the other layers are ready for the older days");
  }

  try {
    // A grid is rendered on one thread, so two sequences keep two cores busy.
    await Promise.all([publishVisibility(), publishOtherLayers()]);
    return runs;
  } finally {
    await pipeline.close();
  }
}
