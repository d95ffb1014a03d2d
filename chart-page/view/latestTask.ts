import { isEqual } from "es-toolkit";

/**
 * Returns a function that runs `computeResult` whenever it is called with a different input. It
 * aborts the previous run, so only the result of the latest input is applied.
 */
export function createLatestTask<Input, Result>(
  computeResult: (input: Input, signal: AbortSignal) => Promise<Result>,
  applyResult: (result: Result) => void,
): (input: Input) => Promise<void> {
  let latestRun: { input: Input; controller: AbortController } | undefined;

  return async (input) => {
    if (latestRun && isEqual(latestRun.input, input)) return;

    latestRun?.controller.abort();
    latestRun = { input, controller: new AbortController() };
    const { signal } = latestRun.controller;
    try {
      const result = await computeResult(input, signal);
      if (!signal.aborted) applyResult(result);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  };
}
