// The entry point of `npm run ingest`, which runs the pipeline in the foreground.
import type { DataDate } from "@core/dataDates";
import type { DatedLayerId } from "@core/layers";
import { getValueTileBounds } from "@core/valueGrid";
import { runCommand } from "./command";
import { describeError } from "./describeError";
import { INGEST_USAGE, parseIngestArguments, type IngestRequest } from "./ingestArguments";
import { createPipeline, type Pipeline } from "./pipeline/pipeline";
import { createProductionSources } from "./sources/productionSources";

interface Step {
  name: string;
  run(): Promise<void>;
}

function readRequest(): IngestRequest {
  try {
    return parseIngestArguments(process.argv.slice(2));
  } catch (error) {
    console.error(`${describeError(error)}\n\n${INGEST_USAGE}`);
    process.exit(2);
  }
}

async function ingestDay(pipeline: Pipeline, layerId: DatedLayerId, date: DataDate) {
  const { status, error } = await pipeline.publishDay(layerId, date);
  if (status !== "done") throw new Error(`${status}: ${error}`);
}

async function listSteps(pipeline: Pipeline, request: IngestRequest): Promise<Step[]> {
  switch (request.kind) {
    case "days":
      return request.dates.map((date) => ({
        name: `${request.layerId} ${date}`,
        run: () => ingestDay(pipeline, request.layerId, date),
      }));
    case "bathymetry":
      return (await pipeline.listMissingBathymetryBlocks(request.box)).map((block) => ({
        name: `bathy block ${getValueTileBounds(block)}`,
        run: () => pipeline.importBathymetryBlock(block, request.box),
      }));
    case "climatology":
      return (await pipeline.listMissingClimatologyMonths()).map((month) => ({
        name: `climatology month ${month}`,
        run: () => pipeline.buildClimatologyMonth(month),
      }));
  }
}

/** A failed step does not block later ones, but sets a non-zero exit code. */
async function runSteps(steps: Step[]): Promise<void> {
  if (steps.length === 0) console.log("Nothing to do: the requested data is already stored.");

  for (const [index, step] of steps.entries()) {
    const label = `[${index + 1}/${steps.length}] ${step.name}`;
    const startMs = performance.now();
    console.log(`${label}: started`);
    try {
      await step.run();
      console.log(`${label}: done in ${((performance.now() - startMs) / 1000).toFixed(1)} s`);
    } catch (error) {
      console.error(`${label}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}

const request = readRequest();
await runCommand(async ({ config, logger, database }) => {
  const pipeline = createPipeline({ database, logger, sources: createProductionSources(config) });
  await runSteps(await listSteps(pipeline, request));
  await pipeline.close();
});
