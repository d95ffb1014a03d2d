// The entry point of `npm run worker`.
import { runCommand } from "./command";
import { startWorker } from "./jobs/worker";
import { createPipeline } from "./pipeline/pipeline";
import { waitForShutdownSignal } from "./shutdown";
import { createProductionSources } from "./sources/productionSources";

await runCommand(async ({ config, logger, database }) => {
  const pipeline = createPipeline({ database, sources: createProductionSources(config), logger });
  const worker = await startWorker({ databaseUrl: config.databaseUrl, database, pipeline, logger });
  logger.info("Worker started");

  await waitForShutdownSignal(logger);
  await worker.stop();
  await pipeline.close();
});
