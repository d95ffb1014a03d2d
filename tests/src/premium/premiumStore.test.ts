import { createPremiumStore } from "@/premium/premiumStore";
import { createRecordStorage } from "@/storage/recordStorage";
import { createAppSignal, stopApp } from "@tests/src/support/appLifetime";
import { setAppState } from "@tests/src/support/appState";
import { STORAGE_KEY_PREFIX, writeRecords } from "@tests/src/support/storedRecords";
import {
  createTestServices,
  FREE_ENTITLEMENT,
  PREMIUM_ENTITLEMENT,
} from "@tests/src/support/testServices";

const HOUR_MS = 3_600_000;

let billing;

beforeEach(() => {
  billing = createTestServices().billing;
});

async function startStore() {
  const storage = createRecordStorage(STORAGE_KEY_PREFIX, jest.fn());
  const store = await createPremiumStore({ storage, billing, signal: createAppSignal() });
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function startOfflineSubscriber(expiresAt = PREMIUM_ENTITLEMENT.expiresAt) {
  await writeRecords({ entitlement: { ...PREMIUM_ENTITLEMENT, expiresAt } });
  billing.getEntitlement.mockRejectedValue(new Error("unreachable"));
  return startStore();
}

it("grants premium when Billing reports a subscription at start", async () => {
  billing.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

  const store = await startStore();

  expect(store.state.isPremium).toBe(true);
});

it("starts from the last purchase without waiting for Billing", async () => {
  await (await startStore()).purchasePlan("premium.yearly");
  billing.getEntitlement.mockReturnValue(new Promise(() => undefined));

  const restartedStore = await startStore();

  expect(restartedStore.state.isPremium).toBe(true);
});

it("ignores a refresh that started before a purchase and ended after it", async () => {
  billing.getEntitlement.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 1000, FREE_ENTITLEMENT)),
  );
  const store = await startStore();

  await store.purchasePlan("premium.yearly");
  await jest.advanceTimersByTimeAsync(1000);

  expect(store.state.isPremium).toBe(true);
});

it("ends premium when Billing reports a refund", async () => {
  billing.watchEntitlement = jest.fn();
  const store = await startStore();
  await store.purchasePlan("premium.yearly");

  const [reportChange] = billing.watchEntitlement.mock.lastCall;
  await reportChange();

  expect(store.state.isPremium).toBe(false);
});

it("keeps the last entitlement when Billing returns a malformed one", async () => {
  const store = await startOfflineSubscriber();
  billing.getEntitlement.mockResolvedValue({ ...PREMIUM_ENTITLEMENT, expiresAt: "never" });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(store.state.entitlement.expiresAt).toBe("2028-01-09T12:00:00.000Z");
});

it("learns of a renewal before the expiry", async () => {
  const store = await startOfflineSubscriber("2027-01-09T14:00:00.000Z");
  billing.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(store.state.entitlement.expiresAt).toBe("2028-01-09T12:00:00.000Z");
});

it("does not overflow the timer for an expiry more than 2^31 ms away", async () => {
  await startOfflineSubscriber("2028-01-09T12:00:00.000Z");

  await jest.advanceTimersByTimeAsync(100);

  expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
});

it("stops refreshing when the signal aborts", async () => {
  await startOfflineSubscriber();

  stopApp();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
});

describe("when getEntitlement rejects", () => {
  it("keeps premium until just before expiresAt", async () => {
    const store = await startOfflineSubscriber("2027-01-09T14:30:00.000Z");

    await jest.advanceTimersByTimeAsync(2.5 * HOUR_MS - 1);

    expect(store.state.isPremium).toBe(true);
  });

  it("ends premium at expiresAt", async () => {
    const store = await startOfflineSubscriber("2027-01-09T14:30:00.000Z");

    await jest.advanceTimersByTimeAsync(2.5 * HOUR_MS);

    expect(store.state.isPremium).toBe(false);
  });

  it("starts without premium after expiresAt", async () => {
    const store = await startOfflineSubscriber("2027-01-09T11:00:00.000Z");

    expect(store.state.isPremium).toBe(false);
  });

  it("ends premium on resume when it expired while the app was suspended", async () => {
    const store = await startOfflineSubscriber("2027-01-09T14:30:00.000Z");

    jest.setSystemTime(new Date("2027-01-10T06:00:00.000Z"));
    setAppState("active");

    expect(store.state.isPremium).toBe(false);
  });
});
