import { isEqual } from "es-toolkit";

/**
 * Returns a function that runs `computeResult` whenever it is called with a different input. It
 * aborts the previous run, so only the result of the latest input is applied. A null input
 * has the result null.
 */
export function createLatestTask<Input, Result>(
  computeResult: (input: Input, signal: AbortSignal) => Promise<Result | null>,
  applyResult: (result: Result | null) => void,
): (input: Input | null) => Promise<void> {
  let latestRun: { input: Input | null; controller: AbortController } | undefined;

  return async (input) => {
    if (latestRun && isEqual(latestRun.input, input)) return;

    latestRun?.controller.abort();
    latestRun = { input, controller: new AbortController() };
    const { signal } = latestRun.controller;
    try {
      const result = input === null ? null : await computeResult(input, signal);
      if (!signal.aborted) applyResult(result);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  };
}
