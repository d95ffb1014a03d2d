import type { LayerId } from "@core/layers";
import { withAdvisoryLock } from "./advisoryLock";
import type { Database } from "./schema";

/** Admits one writer of a layer at a time, across all processes. Publish through `connection`. */
export function withLayerLock<Result>(
  database: Database,
  layerId: LayerId | "climatology",
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return withAdvisoryLock(database, layerId, operation);
}
