// The entry point of `npm run server`.
import { runCommand } from "./command";
import { createServer } from "./http/server";
import { waitForShutdownSignal } from "./shutdown";
import { createProductionSources } from "./sources/productionSources";

await runCommand(async ({ config, logger, database }) => {
  const sources = createProductionSources(config);
  const server = await createServer({ database, sources, logger, config });
  const url = await server.listen({ host: config.host, port: config.port });
  logger.info({ url }, "Server listening");

  await waitForShutdownSignal(logger);
  await server.close();
});
