import { HISTORY_DAY_COUNT } from "@core/apiSchemas";
import { addDays, getUtcYesterday, listDates, type DataDate } from "@core/dataDates";
import { DATED_LAYER_IDS, type DatedLayerId } from "@core/layers";
import { MAX_AGE_DAYS } from "@core/valueTile";
import type { DailyRun, Database } from "@server/database/schema";
import { deleteExpiredDays } from "@server/jobs/retention";
import { createLogger } from "@server/logger";
import { createPipeline, type Pipeline } from "@server/pipeline/pipeline";
import type { Sources } from "@server/sources/sources";

/** An inclusive range of days before `latestDate`. */
interface AgeRange {
  minAgeDays: number;
  maxAgeDays: number;
}

const NEWEST_DAY: AgeRange = { minAgeDays: 0, maxAgeDays: 0 };
/** The days whose values can be carried forward into the newest day. */
const RECENT_DAYS: AgeRange = { minAgeDays: 1, maxAgeDays: MAX_AGE_DAYS };
const OLDER_DAYS: AgeRange = { minAgeDays: MAX_AGE_DAYS + 1, maxAgeDays: Infinity };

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

  /** Publishes the selected days of each layer that lie in the range, oldest first. */
  async function publishDays(layerIds: DatedLayerId[], { minAgeDays, maxAgeDays }: AgeRange) {
    for (const layerId of layerIds) {
      const dayCount = selection.dayCounts[layerId] ?? 0;
      const firstDate = addDays(latestDate, -Math.min(maxAgeDays, dayCount - 1));
      for (const date of listDates(firstDate, addDays(latestDate, -minAgeDays))) {
        const run = await pipeline.publishDay(layerId, date);
        if (run.status !== "done") reportProgress(`${layerId} ${date} ${run.status}: ${run.error}`);
        runs.push(run);
      }
      await deleteExpiredDays(database, layerId);
    }
  }

  async function publishRecentVisibility() {
    await publishDays(["vis"], RECENT_DAYS);
    await publishDays(["vis"], NEWEST_DAY);
    reportProgress(`visibility is ready for the newest ${MAX_AGE_DAYS + 1} days`);
  }

  async function publishNewestOtherLayers() {
    if (selection.hasBathymetry) {
      await importBathymetry(pipeline);
      reportProgress("bathymetry is ready");
    }
    await publishDays(OTHER_LAYER_IDS, NEWEST_DAY);
    reportProgress("the other layers are ready for the newest day");
  }

  async function publishOlderVisibility() {
    await publishDays(["vis"], OLDER_DAYS);
    reportProgress("visibility is ready for the older days");
  }

  async function publishOlderOtherLayers() {
    if (selection.hasClimatology) {
      await buildClimatology(pipeline);
      reportProgress("the climatology is ready");
    }
    await publishDays(OTHER_LAYER_IDS, RECENT_DAYS);
    await publishDays(OTHER_LAYER_IDS, OLDER_DAYS);
    reportProgress("the other layers are ready for the older days");
  }

  try {
    // A grid is rendered on one thread, so two sequences keep two cores busy.
    await Promise.all([publishRecentVisibility(), publishNewestOtherLayers()]);
    await Promise.all([publishOlderVisibility(), publishOlderOtherLayers()]);
    return runs;
  } finally {
    await pipeline.close();
  }
}
