import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

export default defineConfig(baseConfig, {
  testDir: ".",
  testMatch: "*.screens.ts",
  globalSetup: "./globalSetup.ts",
  projects: PHONES.flatMap((phone) =>
    ["light", "dark"].map((colorScheme) => ({
      name: `${phone.viewport.width}-${colorScheme}`,
      use: { ...phone, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
