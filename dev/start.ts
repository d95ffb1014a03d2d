// The entry point of `npm run dev`.
import { parseArgs } from "node:util";
import { ConfigError, loadEnvFile } from "@server/config";
import { describeError } from "@server/describeError";
import { waitForSignal } from "@server/shutdown";
import { createProductionSources } from "@server/sources/productionSources";
import { createChildProcesses } from "./childProcesses";
import { ensureDatabase } from "./database";
import { assertPortIsFree, getApiConfig, getMetroConfig, type DataMode } from "./devConfig";
import { createDevServer } from "./devServer";
import { publishSampleData } from "./sampleData";
import { SetupError } from "./setupError";
import { createSampleSources } from "./sources/sampleSources";

const children = createChildProcesses();

function parseDataMode(): DataMode {
  try {
    return parseArgs({ options: { live: { type: "boolean" } } }).values.live ? "live" : "sample";
  } catch (error) {
    throw new SetupError(`${describeError(error)}. Usage: npm run dev [-- --live]`);
  }
}

/** Settles when Metro or the worker ends, or when any step fails. */
async function runDevSession(): Promise<void> {
  loadEnvFile();
  const dataMode = parseDataMode();
  const databaseUrl = await ensureDatabase(`photic_${dataMode}`);
  const config = getApiConfig(process.env, databaseUrl);
  const sources = dataMode === "live" ? createProductionSources(config) : createSampleSources();

  await assertPortIsFree(config.host, config.port, "PORT");
  const { server, database } = await createDevServer(databaseUrl, sources, config);
  const apiUrl = await server.listen({ host: config.host, port: config.port });
  const port = config.port || Number(new URL(apiUrl).port);
  const metro = getMetroConfig(process.env, { host: config.host, port }, dataMode);
  await assertPortIsFree("localhost", metro.port, "RCT_METRO_PORT");
  console.log(`API: ${apiUrl} (${dataMode} data)`);

  async function runMetro() {
    await children.runScript("scripts/buildAssets.ts", []);
    console.log(`Browser preview: http://localhost:${metro.port}`);
    await children.runScript("node_modules/expo/bin/cli", metro.cliArguments, metro.environment);
  }

  // The pipeline needs only the land mask, so it runs while the app's assets are built.
  await children.runScript("scripts/buildAssets.ts", ["land-mask"]);
  if (dataMode === "live") {
    await Promise.race([
      runMetro(),
      children.runScript("server/work.ts", [], { DATABASE_URL: databaseUrl }),
    ]);
  } else {
    const metroExit = runMetro();
    const reportProgress = (message: string) => console.log(`Sample data: ${message}`);
    reportProgress("publishing the missing days. The chart fills in as they arrive.");
    await Promise.race([metroExit, publishSampleData({ database, sources, reportProgress })]);
    await metroExit;
  }
}

const stopSignal = waitForSignal(["SIGINT", "SIGTERM", "SIGHUP"]);

try {
  await Promise.race([runDevSession(), stopSignal]);
} catch (error) {
  console.error(
    error instanceof SetupError || error instanceof ConfigError ? error.message : error,
  );
  process.exitCode = 1;
}
await children.stopAll();
// A day is published in one transaction, so an interrupted run leaves nothing to clean up.
process.exit();
