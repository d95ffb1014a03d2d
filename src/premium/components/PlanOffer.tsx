import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Plan } from "@/premium/billing";
import { usePurchases } from "@/premium/hooks/usePurchases";
import { formatPrice } from "@/premium/prices";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { PlanPicker, PlanPickerSkeleton } from "./PlanPicker";
import { PurchaseNotice } from "./PurchaseNotice";

/** `plans` is empty while they load. The first plan is preselected. */
export function PlanOffer({ plans }: { plans: Plan[] }) {
  const { t } = useTranslation();
  const { activeRequest, outcome, purchasePlan, restorePurchases } = usePurchases();
  const [pickedPlan, setPickedPlan] = useState<Plan>();
  const plan = pickedPlan ?? plans.at(0);

  function getSubscribeLabel(): string {
    if (!plan) return t("premium.plans.loading");
    if (activeRequest === "purchase") return t("premium.purchasing");
    return t(`premium.subscribe.${plan.period}`, { price: formatPrice(plan) });
  }

  return (
    <>
      {plan ? (
        <PlanPicker
          plans={plans}
          selectedPlan={plan}
          isDisabled={activeRequest !== undefined}
          onSelect={setPickedPlan}
        />
      ) : (
        <PlanPickerSkeleton />
      )}
      {outcome && <PurchaseNotice outcome={outcome} />}
      <View>
        <Button
          label={getSubscribeLabel()}
          isBusy={activeRequest === "purchase"}
          disabled={!plan || activeRequest === "restore"}
          onPress={() => plan && purchasePlan(plan.id)}
        />
        <Button
          variant="plain"
          label={t(activeRequest === "restore" ? "premium.restoring" : "premium.restore")}
          isBusy={activeRequest === "restore"}
          disabled={activeRequest === "purchase"}
          onPress={restorePurchases}
        />
        <View style={styles.terms}>
          <Text variant="caption">{t("premium.terms.renewal")}</Text>
          <Text variant="caption">{t("premium.terms.freeLayers")}</Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  terms: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.xs,
  },
});
