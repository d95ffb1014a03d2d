import { withTimeout } from "es-toolkit";
import { useEffect, useState } from "react";
import { logger } from "@/services/logger";
import { useStores } from "@/services/storesContext";
import type { Plan } from "../billing";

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
