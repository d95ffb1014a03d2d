import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useExpiryDate } from "@/premium/hooks/useExpiryDate";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePlans } from "@/premium/hooks/usePlans";
import { useReturnOnUnlock } from "@/premium/hooks/useReturnOnUnlock";
import { OfferStatus } from "./OfferStatus";
import { PaywallLayout } from "./PaywallLayout";
import { PlanOffer } from "./PlanOffer";

function SubscriberStatus() {
  const { t } = useTranslation();
  const date = useExpiryDate();
  return (
    <OfferStatus
      icon="premium"
      title={t("premium.subscribed.title")}
      message={
        date ? t("premium.subscribed.messageWithDate", { date }) : t("premium.subscribed.message")
      }
      actionLabel={t("common.actions.done")}
      onAction={router.back}
    />
  );
}

function StoreOffer() {
  const { t } = useTranslation();
  const { plans, reloadPlans } = usePlans();

  if (plans === "loading") return <PlanOffer plans={[]} />;
  if (plans === "unreachable") {
    return (
      <OfferStatus
        icon="offline"
        title={t("premium.unreachable.title")}
        message={t("premium.unreachable.message")}
        actionLabel={t("common.actions.retry")}
        onAction={reloadPlans}
      />
    );
  }
  if (plans.length === 0) {
    return (
      <OfferStatus
        icon="lock"
        title={t("premium.unavailable.title")}
        message={t("premium.unavailable.message")}
        actionLabel={t("premium.unavailable.action")}
        onAction={router.back}
      />
    );
  }
  return <PlanOffer plans={plans} />;
}

export function PaywallScreen() {
  const isPremium = useIsPremium();
  useReturnOnUnlock();
  return <PaywallLayout>{isPremium ? <SubscriberStatus /> : <StoreOffer />}</PaywallLayout>;
}
