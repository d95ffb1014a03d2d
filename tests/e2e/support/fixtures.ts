import { test as baseTest } from "@playwright/test";
import { PreviewApp } from "./previewApp";

export { expect } from "@playwright/test";

export async function fetchApiJson(path) {
  return (await fetch(process.env.E2E_API_URL + path)).json();
}

export async function fetchVisibilityLayer() {
  return (await fetchApiJson("/layers")).find(({ id }) => id === "vis");
}

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  /** Fails the test if the app or the chart page throws an uncaught error. */
  app: async ({ page, safeAreaInsets }, provideFixture) => {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });

    await provideFixture(new PreviewApp(page));

    baseTest.expect(uncaughtErrors).toEqual([]);
  },

  /** Writes screenshots/PROJECT/NAME.png. */
  saveScreenshot: async ({ page }, provideFixture, testInfo) => {
    await provideFixture((name) =>
      page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` }),
    );
  },
});
