import { z } from "zod";

const timestampSchema = z.iso.datetime({ offset: true });

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Plan {
  id: string;
  period: "month" | "year";
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export class PurchaseCancelledError extends Error {
  override name = "PurchaseCancelledError";
}

/** The app store's subscriptions. Every method rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects with `PurchaseCancelledError` when the user cancels. */
  purchase(id: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes made outside the app, such as a refund. Returns the unsubscribe function. */
  watchEntitlement?(onChange: () => void): () => void;
}
