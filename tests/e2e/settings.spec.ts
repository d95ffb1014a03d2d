import { expect, test } from "@tests/e2e/support/fixtures";

test("the visibility guide opens from Settings in the chosen units", async ({ app, page }) => {
  await app.open();
  await app.getButton("Settings").click();

  await page.getByRole("radio", { name: "Imperial" }).click();
  await app.getButton("How visibility is estimated").click();

  await expect(app.getText("One figure for 2.5 miles")).toBeVisible();
});
