import { createLogger } from "@server/logger";

export const silentLogger = createLogger("silent");

/** `logLines` collects what `logger` writes. */
export function createRecordingLogger() {
  const logLines: string[] = [];
  return { logLines, logger: createLogger("debug", { write: (line) => logLines.push(line) }) };
}
