import { withTimeout } from "es-toolkit";
import { useEffect, useState } from "react";
import type { Plan } from "@/premium/billing";
import { logger } from "@/services/logger";
import { useStores } from "@/services/storesContext";

const PLANS_TIMEOUT_MS = 15_000;

export function usePlans() {
  const { billing } = useStores().services;
  const [plans, setPlans] = useState<Plan[] | "loading" | "unreachable">("loading");

  useEffect(() => {
    if (plans !== "loading") return;
    withTimeout(() => billing.getPlans(), PLANS_TIMEOUT_MS).then(setPlans, (error: unknown) => {
      logger.info("getPlans failed", error);
      setPlans("unreachable");
    });
  }, [billing, plans]);

  return { plans, reloadPlans: () => setPlans("loading") };
}
