// Runs stores without screens. Importing this file puts the tests on fake timers.
import { TEST_TIME } from "./testServices";

/** Longer than every batch interval and retry delay, and shorter than a request timeout. */
const SETTLE_DURATION_MS = 9000;

let appController = new AbortController();

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME) }));
afterEach(() => stopApp());

export function stopApp() {
  appController.abort();
}

/** Stops the running app, and returns the signal that stops the next one. */
export function createAppSignal() {
  stopApp();
  appController = new AbortController();
  return appController.signal;
}

export function runPendingWork(durationMs = SETTLE_DURATION_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
