import { screen } from "@testing-library/react-native";
import { PurchaseCancelledError } from "@/premium/billing";
import { unavailableBilling } from "@/services/phone/unavailableBilling";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { getButton } from "@tests/src/support/screenActions";
import {
  createTestServices,
  FREE_ENTITLEMENT,
  PREMIUM_ENTITLEMENT,
} from "@tests/src/support/testServices";
import { createSites } from "@tests/support/sites";

const rejectRequest = () => Promise.reject(new Error("unreachable"));
const createPendingPromise = () => new Promise(() => undefined);

function renderWithBilling(billingMethods, options = {}) {
  const services = createTestServices();
  Object.assign(services.billing, billingMethods);
  return renderApp({ url: "/paywall", services, ...options });
}

async function openPaywallForCompare(billingMethods = {}) {
  const app = await renderWithBilling(billingMethods, { url: "/sites", sites: createSites(1) });
  await app.user.press(getButton(/^Compare/));
  return app;
}

describe("returning", () => {
  it("opens what the user was trying to open after a purchase", async () => {
    const { user, getPathname } = await openPaywallForCompare();

    await user.press(getButton(/^Subscribe/));

    expect(getPathname()).toBe("/compare");
  });

  it("opens what the user was trying to open after a restore", async () => {
    const { user, getPathname } = await openPaywallForCompare({
      restore: async () => PREMIUM_ENTITLEMENT,
    });

    await user.press(getButton("Restore purchases"));

    expect(getPathname()).toBe("/compare");
  });

  it("stays on the previous screen when a purchase completes after Close", async () => {
    const { user, getPathname } = await openPaywallForCompare({
      purchase: () => new Promise((resolve) => setTimeout(resolve, 1000, PREMIUM_ENTITLEMENT)),
    });
    await user.press(getButton(/^Subscribe/));

    await user.press(getButton("Close"));
    await advanceTime(1000);

    expect(getPathname()).toBe("/sites");
  });
});

describe("purchasing", () => {
  it("buys the selected plan", async () => {
    const { user, billing } = await renderApp({ url: "/paywall" });

    await user.press(screen.getByRole("radio", { name: "Monthly, $5.99, Cancel any time" }));
    await user.press(getButton("Subscribe for $5.99 a month"));

    expect(billing.purchase).toHaveBeenCalledWith("premium.monthly");
  });

  it("ignores a second press during a purchase", async () => {
    const { user, billing } = await renderWithBilling({ purchase: jest.fn(createPendingPromise) });

    await user.press(getButton(/^Subscribe/));
    await user.press(getButton("Waiting for the store…"));

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["cancelled", () => Promise.reject(new PurchaseCancelledError()), /^Purchase cancelled/],
    ["failed", rejectRequest, /^The purchase didn’t go through/],
    ["deferred", async () => FREE_ENTITLEMENT, /as soon as the store approves/],
  ])("explains a %s purchase", async (_description, purchase, expectedText) => {
    const { user } = await renderWithBilling({ purchase });

    await user.press(getButton(/^Subscribe/));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("without plans", () => {
  it("says that purchases are unavailable in a build without store billing", async () => {
    await renderWithBilling(unavailableBilling);

    expect(screen.getByText("Purchases are unavailable")).toBeOnTheScreen();
  });

  it("disables the purchase while the plans load", async () => {
    await renderWithBilling({ getPlans: createPendingPromise });

    expect(getButton("Loading plans…")).toBeDisabled();
  });

  it("stops waiting for the plans after 15 s", async () => {
    await renderWithBilling({ getPlans: createPendingPromise });

    await advanceTime(15_000);

    expect(screen.getByText("The store can’t be reached")).toBeOnTheScreen();
  });

  it("loads the plans on a retry after the store was unreachable", async () => {
    const services = createTestServices();
    services.billing.getPlans.mockImplementationOnce(rejectRequest);
    const { user } = await renderApp({ url: "/paywall", services });

    await user.press(getButton("Try again"));

    expect(getButton("Subscribe for $39.99 a year")).toBeEnabled();
  });

  it("shows a subscriber the expiry date", async () => {
    await renderApp({ url: "/paywall", isPremium: true });

    expect(screen.getByText(/^Everything is unlocked until \d+ Jan 2028/)).toBeOnTheScreen();
  });
});
