import { pino, stdSerializers, stdTimeFunctions, type DestinationStream, type Logger } from "pino";

export type { Logger };

/** Drops an error's other properties: PostgreSQL's `detail` repeats the key of a tile row. */
function serializeError(error: Error) {
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code };
}

/** Writes one JSON object per line, to standard output by default. Log an error as `{ err }`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
