import type { Logger } from "./logger";

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** The listeners stay registered: under npm, Ctrl-C arrives from the terminal and again from npm. */
export function waitForSignal(signalNames: NodeJS.Signals[]): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    for (const signalName of signalNames) process.on(signalName, resolve);
  });
}

/** After the signal, the process has `SHUTDOWN_TIMEOUT_MS` to end by itself. */
export async function waitForShutdownSignal(logger: Logger): Promise<void> {
  const signal = await waitForSignal(["SIGINT", "SIGTERM"]);
  logger.info({ signal }, "Shutting down");

  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
