import { proxy } from "valtio";
import { watchForeground } from "@/services/appLifecycle";
import { logger } from "@/services/logger";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import { saveRecordOrLog } from "@/storage/storedState";
import { getRemainingPremiumMs } from "./accessRules";
import { entitlementSchema, type Billing, type Entitlement } from "./billing";
import { createUnlockAction } from "./unlockAction";

/**
 * A subscriber's entitlement is refreshed at this interval, so a renewal is known before the expiry.
 * It also keeps the timer's delay below 2^31 ms, above which `setTimeout` can fire at once.
 */
const REFRESH_INTERVAL_MS = 60 * 60_000;

const ENTITLEMENT_RECORD: RecordDefinition<Entitlement> = {
  name: "entitlement",
  subject: "subscription",
  version: 1,
  schema: entitlementSchema,
};

interface PremiumDependencies {
  storage: RecordStorage;
  billing: Billing;
  signal: AbortSignal;
}

/** Holds the last Entitlement that Billing returned, and ends premium when that expires. */
export async function createPremiumStore({ storage, billing, signal }: PremiumDependencies) {
  const state = proxy({
    entitlement: await storage.loadRecord(ENTITLEMENT_RECORD),
    isPremium: false,
  });
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let latestRefreshId = 0;

  function checkExpiry(): void {
    const remainingMs = getRemainingPremiumMs(state.entitlement, Date.now());
    state.isPremium = remainingMs > 0;
    clearTimeout(refreshTimer);
    if (state.isPremium && !signal.aborted) {
      refreshTimer = setTimeout(refreshEntitlement, Math.min(remainingMs, REFRESH_INTERVAL_MS));
    }
  }

  async function setEntitlement(billingResult: Entitlement): Promise<void> {
    const entitlement = entitlementSchema.parse(billingResult);
    // A refresh that is still in progress may have read the store before this result.
    latestRefreshId += 1;
    state.entitlement = entitlement;
    checkExpiry();
    await saveRecordOrLog(storage, ENTITLEMENT_RECORD, entitlement);
  }

  async function refreshEntitlement(): Promise<void> {
    checkExpiry();
    latestRefreshId += 1;
    const refreshId = latestRefreshId;
    try {
      const entitlement = await billing.getEntitlement();
      if (refreshId === latestRefreshId && !signal.aborted) await setEntitlement(entitlement);
    } catch (error) {
      logger.info("getEntitlement failed, so the last entitlement is kept", error);
    }
  }

  /** Resolves to whether the user has premium now. Rejects as `Billing.purchase` does. */
  async function purchasePlan(planId: string): Promise<boolean> {
    await setEntitlement(await billing.purchase(planId));
    return state.isPremium;
  }

  /** Resolves to whether the user has premium now. Rejects as `Billing.restore` does. */
  async function restorePurchases(): Promise<boolean> {
    await setEntitlement(await billing.restore());
    return state.isPremium;
  }

  // Timers do not run while the app is suspended.
  watchForeground((isForeground) => {
    if (isForeground) void refreshEntitlement();
  }, signal);
  const stopWatching = billing.watchEntitlement?.(refreshEntitlement);
  signal.addEventListener("abort", () => {
    stopWatching?.();
    clearTimeout(refreshTimer);
  });
  void refreshEntitlement();

  return { state, unlockAction: createUnlockAction(), purchasePlan, restorePurchases };
}
