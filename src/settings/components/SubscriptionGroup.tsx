import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { PurchaseNotice } from "@/premium/components/PurchaseNotice";
import { useExpiryDate } from "@/premium/hooks/useExpiryDate";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { usePurchases } from "@/premium/hooks/usePurchases";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SPACING, useTheme } from "@/ui/theme";

export function SubscriptionGroup() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPremium = useIsPremium();
  const date = useExpiryDate();
  const openPaywall = usePaywall();
  const { activeRequest, outcome, restorePurchases } = usePurchases();

  function describeStatus(): string {
    if (!isPremium) return t("settings.premiumStatus.free");
    return date ? t("settings.premiumStatus.until", { date }) : t("settings.premiumStatus.active");
  }

  return (
    <ListGroup>
      <ListRow
        icon="premium"
        title={t("premium.title")}
        value={describeStatus()}
        hasChevron
        onPress={() => openPaywall()}
      />
      <ListRow
        icon="history"
        title={t(activeRequest ? "premium.restoring" : "premium.restore")}
        color="accent"
        accessory={activeRequest && <ActivityIndicator color={colors.accent} />}
        onPress={restorePurchases}
      />
      {outcome && (
        <View style={{ paddingVertical: SPACING.md, paddingLeft: SPACING.xs }}>
          <PurchaseNotice outcome={outcome} />
        </View>
      )}
    </ListGroup>
  );
}
