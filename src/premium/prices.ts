import { t } from "i18next";
import { MONTH_COUNT } from "@core/apiSchemas";
import type { Plan } from "./billing";

export function formatPrice({ price, currencyCode }: Pick<Plan, "price" | "currencyCode">): string {
  return new Intl.NumberFormat("en", { style: "currency", currency: currencyCode }).format(price);
}

/** Returns the line below a plan's price. */
export function describePlan({ period, price, currencyCode }: Plan): string {
  if (period === "month") return t("premium.plans.cancelAnyTime");
  const monthlyPrice = formatPrice({ price: price / MONTH_COUNT, currencyCode });
  return t("premium.plans.monthlyCost", { price: monthlyPrice });
}
