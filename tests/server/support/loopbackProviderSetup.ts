import { afterAll, beforeEach } from "vitest";
import { startLoopbackProvider } from "./loopbackProvider";

/** Starts a provider for the calling test file and empties it before each test. */
export async function setUpLoopbackProvider() {
  const provider = await startLoopbackProvider();
  beforeEach(() => provider.reset());
  afterAll(() => provider.close());
  return provider;
}
