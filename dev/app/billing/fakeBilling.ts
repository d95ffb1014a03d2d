import dayjs from "dayjs";
import { subscribeKey } from "valtio/utils";
import { z } from "zod";
import {
  PurchaseCancelledError,
  type Billing,
  type Entitlement,
  type Plan,
} from "@/premium/billing";
import type { RecordDefinition, RecordStorage } from "@/storage/recordStorage";
import { loadStoredState } from "@/storage/storedState";

const PLANS: Plan[] = [
  { id: "premium.yearly", period: "year", price: 39.99, currencyCode: "USD" },
  { id: "premium.monthly", period: "month", price: 5.99, currencyCode: "USD" },
];

const outcomeSchema = z.enum([
  "succeed",
  "fail",
  "cancel",
  // A purchase waits until the outcome changes.
  "pending",
  // Every call rejects.
  "unreachable",
  // Every call waits until the outcome changes.
  "unresponsive",
  "noPlans",
]);
type BillingOutcome = z.infer<typeof outcomeSchema>;
export const BILLING_OUTCOMES = outcomeSchema.options;

const stateSchema = z.object({
  outcome: outcomeSchema,
  subscription: z.object({ productId: z.string(), expiresAt: z.iso.datetime() }).nullable(),
});

const FAKE_BILLING_RECORD: RecordDefinition<z.infer<typeof stateSchema>> = {
  name: "fakeBilling",
  subject: "subscription",
  version: 1,
  schema: stateSchema,
};

/** Stands in for the app store. Its state survives a reload. */
export async function createFakeBilling(storage: RecordStorage) {
  const state = await loadStoredState(storage, FAKE_BILLING_RECORD, {
    outcome: "succeed",
    subscription: null,
  });

  async function waitWhileOutcomeIs(outcome: BillingOutcome): Promise<void> {
    if (state.outcome !== outcome) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = subscribeKey(state, "outcome", () => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function connectToStore(): Promise<void> {
    await waitWhileOutcomeIs("unresponsive");
    if (state.outcome === "unreachable") throw new Error('the billing outcome is "unreachable"');
  }

  async function getPlans(): Promise<Plan[]> {
    await connectToStore();
    return state.outcome === "noPlans" ? [] : PLANS;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    const { subscription } = state;
    return {
      premium: subscription !== null && dayjs().isBefore(subscription.expiresAt),
      productId: subscription?.productId ?? null,
      expiresAt: subscription?.expiresAt ?? null,
      checkedAt: dayjs().toISOString(),
    };
  }

  async function purchasePlan(planId: string): Promise<Entitlement> {
    await waitWhileOutcomeIs("pending");
    const plan = (await getPlans()).find(({ id }) => id === planId);
    if (!plan) throw new RangeError(`planId must be the id of a plan, received ${planId}`);
    if (state.outcome === "cancel") throw new PurchaseCancelledError();
    if (state.outcome === "fail") throw new Error('the billing outcome is "fail"');

    state.subscription = {
      productId: planId,
      expiresAt: dayjs().add(1, plan.period).toISOString(),
    };
    return getEntitlement();
  }

  function setOutcome(outcome: BillingOutcome): void {
    state.outcome = outcome;
  }

  function expireSubscription(delayMs: number): void {
    if (!state.subscription) return;
    const expiresAt = dayjs().add(delayMs, "millisecond").toISOString();
    state.subscription = { ...state.subscription, expiresAt };
  }

  const billing: Billing = {
    getPlans,
    getEntitlement,
    purchase: purchasePlan,
    restore: getEntitlement,
    watchEntitlement: (onChange) => subscribeKey(state, "subscription", onChange),
  };

  return { state, billing, setOutcome, expireSubscription };
}

export type FakeBilling = Awaited<ReturnType<typeof createFakeBilling>>;
