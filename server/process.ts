import { ConfigError, loadConfig, type Config } from "./config";
import { openDatabase } from "./database/connection";
import type { Database } from "./database/schema";
import { createLogger, type Logger } from "./logger";

const SHUTDOWN_SIGNALS = ["SIGINT", "SIGTERM"] as const;
const SHUTDOWN_TIMEOUT_MS = 30_000;

interface CommandContext {
  config: Config;
  logger: Logger;
  database: Database;
}

/** Runs an entry point with a migrated database. A failure ends the process with exit code 1. */
export async function runCommand(
  command: (context: CommandContext) => Promise<void>,
): Promise<void> {
  const logger = createLogger("info");
  try {
    const config = loadConfig();
    logger.level = config.logLevel;
    const database = await openDatabase(config.databaseUrl, logger);
    await command({ config, logger, database });
    await database.destroy();
  } catch (error) {
    if (error instanceof ConfigError) console.error(error.message);
    else logger.fatal({ err: error }, "Command failed");
    process.exit(1);
  }
}

/** After the signal, the process has `SHUTDOWN_TIMEOUT_MS` to end by itself. */
export async function waitForShutdownSignal(logger: Logger): Promise<void> {
  // The listeners stay registered: under npm, Ctrl-C arrives from the terminal and again from npm.
  const signal = await new Promise((resolve) => {
    for (const signalName of SHUTDOWN_SIGNALS) process.on(signalName, resolve);
  });
  logger.info({ signal }, "Shutting down");

  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
