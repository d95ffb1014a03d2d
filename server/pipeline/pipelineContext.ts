import type { Database } from "@server/database/schema";
import type { Logger } from "@server/logger";
import type { Sources } from "@server/sources/sources";
import type { GridPool } from "./gridPool";
import type { TileBuilder } from "./tileBuilder";

export interface PipelineContext {
  database: Database;
  sources: Sources;
  logger: Logger;
  gridPool: GridPool;
  tileBuilder: TileBuilder;
  getCurrentTime(): Date;
}
