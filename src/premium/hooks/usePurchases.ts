import { useState } from "react";
import { PurchaseCancelledError } from "@/premium/billing";
import { logger } from "@/services/logger";
import { useStores } from "@/services/storesContext";

export type PurchaseOutcome =
  | "cancelled"
  | "purchaseFailed"
  | "awaitingApproval"
  | "restored"
  | "nothingToRestore"
  | "restoreFailed";

interface PurchaseState {
  activeRequest?: "purchase" | "restore";
  outcome?: PurchaseOutcome;
}

/** Runs one purchase or restore at a time, and holds the outcome that the user must be told of. */
export function usePurchases() {
  const { premium } = useStores();
  const [state, setState] = useState<PurchaseState>({});

  async function purchasePlan(planId: string): Promise<void> {
    if (state.activeRequest) return;
    setState({ activeRequest: "purchase" });
    try {
      const isPremium = await premium.purchasePlan(planId);
      setState(isPremium ? {} : { outcome: "awaitingApproval" });
    } catch (error) {
      logger.info("purchase did not complete", error);
      setState({
        outcome: error instanceof PurchaseCancelledError ? "cancelled" : "purchaseFailed",
      });
    }
  }

  async function restorePurchases(): Promise<void> {
    if (state.activeRequest) return;
    setState({ activeRequest: "restore" });
    try {
      const isPremium = await premium.restorePurchases();
      setState({ outcome: isPremium ? "restored" : "nothingToRestore" });
    } catch (error) {
      logger.info("restore failed", error);
      setState({ outcome: "restoreFailed" });
    }
  }

  return { ...state, purchasePlan, restorePurchases };
}
