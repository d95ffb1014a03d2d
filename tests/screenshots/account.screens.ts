import { expect, test } from "@tests/e2e/support/fixtures";
import { SUBSCRIBE_LABEL } from "@tests/e2e/support/previewApp";

const PAYWALL_SCENES = [
  { name: "loading", outcome: "unresponsive", expectedText: "Loading plans…" },
  { name: "plans", outcome: "succeed", expectedText: SUBSCRIBE_LABEL },
  { name: "purchasing", outcome: "pending", button: SUBSCRIBE_LABEL, expectedText: /^Waiting for/ },
  {
    name: "cancelled",
    outcome: "cancel",
    button: SUBSCRIBE_LABEL,
    expectedText: /^Purchase cancelled/,
  },
  { name: "failed", outcome: "fail", button: SUBSCRIBE_LABEL, expectedText: /didn’t go through/ },
  {
    name: "nothing-to-restore",
    outcome: "succeed",
    button: "Restore purchases",
    expectedText: /^Nothing to restore/,
  },
  { name: "unavailable", outcome: "noPlans", expectedText: "Purchases are unavailable" },
  { name: "unreachable", outcome: "unreachable", expectedText: "The store can’t be reached" },
];

async function waitForHeroImage({ page }) {
  await expect(page.locator('img[src*="paywall-hero"]').last()).toHaveJSProperty("complete", true);
}

for (const { name, outcome, button, expectedText } of PAYWALL_SCENES) {
  test(`paywall: ${name}`, async ({ app, saveScreenshot }) => {
    await app.open({ url: "/paywall", records: { fakeBilling: { outcome, subscription: null } } });
    if (button) await app.getButton(button).click();
    await expect(app.getText(expectedText)).toBeVisible();
    await waitForHeroImage(app);
    await saveScreenshot(`paywall-${name}`);
  });
}

test("settings: free", async ({ app, saveScreenshot }) => {
  await app.open({ url: "/settings" });
  await expect(app.getText("See plans")).toBeVisible();
  await saveScreenshot("settings-free");

  await app.getButton("Restore purchases").click();
  await expect(app.getText(/^Nothing to restore/)).toBeVisible();
  await saveScreenshot("settings-nothing-to-restore");

  await app.getButton("Data sources").click();
  await expect(app.getText("Copernicus Marine Service")).toBeVisible();
  await saveScreenshot("settings-sources");

  await app.getText("About the survey").scrollIntoViewIfNeeded();
  await saveScreenshot("settings-sources-end");
});

test("settings: premium", async ({ app, saveScreenshot }) => {
  await app.open({ url: "/settings", isPremium: true, units: "imperial" });
  await expect(app.getText(/^Until/)).toBeVisible();
  await saveScreenshot("settings-premium");

  await app.getButton(/^Photic Premium/).click();
  await expect(app.getText("You’re subscribed")).toBeVisible();
  await waitForHeroImage(app);
  await saveScreenshot("paywall-subscribed");
});

test("settings: visibility guide", async ({ app, saveScreenshot }) => {
  await app.open({ url: "/settings/visibility" });
  await expect(app.getText("How visibility is estimated")).toBeVisible();
  await saveScreenshot("settings-visibility");

  await app.getText("Good to know").scrollIntoViewIfNeeded();
  await saveScreenshot("settings-visibility-middle");

  await app.getText(/^Not for navigation/).scrollIntoViewIfNeeded();
  await saveScreenshot("settings-visibility-end");
});

test("not found", async ({ app, saveScreenshot }) => {
  await app.open({ url: "/unknown" });
  await expect(app.getText("This link leads nowhere")).toBeVisible();
  await saveScreenshot("not-found");
});

test("dev panel", async ({ app, page, saveScreenshot }) => {
  await app.open({ url: "/settings", isPremium: true });
  await page.evaluate(() => localStorage.removeItem("previewHidesDevPanel"));
  await page.reload();
  await app.getButton("Open dev panel").click();
  await expect(app.getButton("Expire now")).toBeEnabled();
  await saveScreenshot("dev-panel");
});
