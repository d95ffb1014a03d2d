import type { Billing, Entitlement } from "@/premium/billing";

async function getFreeEntitlement(): Promise<Entitlement> {
  return { premium: false, productId: null, expiresAt: null, checkedAt: new Date().toISOString() };
}

/** The Billing of a build without store billing. The Paywall says that purchases are unavailable. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: (id) => Promise.reject(new RangeError(`no plan is on sale, received id ${id}`)),
  restore: getFreeEntitlement,
  getEntitlement: getFreeEntitlement,
};
