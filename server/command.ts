import { ConfigError, loadConfig, type Config } from "./config";
import { openDatabase } from "./database/connection";
import type { Database } from "./database/schema";
import { createLogger, type Logger } from "./logger";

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
