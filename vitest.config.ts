import { resolve } from "node:path";
import { defineConfig } from "vitest/config";
import tsconfig from "./tsconfig.json" with { type: "json" };

const alias = Object.entries(tsconfig.compilerOptions.paths).map(([pattern, [target]]) => ({
  find: pattern.replace("/*", ""),
  replacement: resolve(import.meta.dirname, target.replace("/*", "")),
}));

// Jest runs tests/src and tests/dev/app, which need React Native. Playwright runs tests/e2e.
export default defineConfig({
  resolve: { alias },
  test: {
    include: ["tests/**/*.test.ts"],
    exclude: ["tests/src/**", "tests/dev/app/**", "tests/e2e/**"],
    setupFiles: ["tests/support/seedPropertyTests.ts"],
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
