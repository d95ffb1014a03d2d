import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./tests/support/chromium";

export default defineConfig({
  testDir: "tests/e2e",
  globalSetup: "./tests/e2e/support/globalSetup.ts",
  reporter: "list",
  // WebGL runs in software, so a frame can take a second.
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reportSlowTests: null,
  fullyParallel: true,
  workers: 2,
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: "UTC",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
  },
});
