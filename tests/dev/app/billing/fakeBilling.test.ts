import { PurchaseCancelledError } from "@/premium/billing";
import { createRecordStorage } from "@/storage/recordStorage";
import { createFakeBilling } from "@dev/app/billing/fakeBilling";
import { STORAGE_KEY_PREFIX } from "@tests/src/support/storedRecords";

const startFakeBilling = () =>
  createFakeBilling(createRecordStorage(STORAGE_KEY_PREFIX, jest.fn()));

beforeEach(() => void jest.useFakeTimers({ now: new Date("2027-01-09T12:00:00.000Z") }));

it("sells a subscription that lasts for the plan's period", async () => {
  const { billing } = await startFakeBilling();

  expect(await billing.purchase("premium.monthly")).toEqual({
    premium: true,
    productId: "premium.monthly",
    expiresAt: "2027-02-09T12:00:00.000Z",
    checkedAt: "2027-01-09T12:00:00.000Z",
  });
});

it("keeps the subscription across a reload", async () => {
  await (await startFakeBilling()).billing.purchase("premium.yearly");
  await jest.advanceTimersByTimeAsync(0);

  const { billing } = await startFakeBilling();

  expect((await billing.restore()).premium).toBe(true);
});

it.each([
  ["cancel", PurchaseCancelledError],
  ["fail", 'the billing outcome is "fail"'],
  ["unreachable", 'the billing outcome is "unreachable"'],
])("rejects a purchase when the outcome is %s", async (outcome, expectedError) => {
  const { billing, setOutcome } = await startFakeBilling();

  setOutcome(outcome);

  await expect(billing.purchase("premium.yearly")).rejects.toThrow(expectedError);
});

it("settles a pending purchase with the next outcome", async () => {
  const { billing, setOutcome } = await startFakeBilling();
  setOutcome("pending");
  const purchase = billing.purchase("premium.yearly");
  await jest.advanceTimersByTimeAsync(0);

  setOutcome("cancel");

  await expect(purchase).rejects.toThrow(PurchaseCancelledError);
});

it("expires the subscription on command", async () => {
  const { billing, expireSubscription } = await startFakeBilling();
  await billing.purchase("premium.yearly");

  expireSubscription(0);

  expect((await billing.getEntitlement()).premium).toBe(false);
});
