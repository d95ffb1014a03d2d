import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { MIN_COMPARED_SITE_COUNT } from "@/compare/comparison";
import { useSiteChoice } from "@/compare/hooks/useSiteChoice";
import { canCompareSites } from "@/premium/accessRules";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useSites } from "@/sites/hooks/useSites";
import { Button } from "@/ui/Button";
import { ScrollScreen } from "@/ui/Screen";
import { StatusMessage } from "@/ui/StatusMessage";
import { Comparison } from "./Comparison";
import { SiteChooser } from "./SiteChooser";

export function CompareScreen() {
  const { t } = useTranslation();
  const isUnlocked = canCompareSites(useIsPremium());
  const openPaywall = usePaywall();
  const siteCount = useSites().length;
  const { chosenSites } = useSiteChoice();

  if (!isUnlocked) {
    return (
      <ScrollScreen title={t("compare.title")}>
        <StatusMessage
          icon="lock"
          title={t("compare.lockedTitle")}
          message={t("compare.lockedMessage")}
        >
          <Button icon="premium" label={t("compare.unlock")} onPress={() => openPaywall()} />
        </StatusMessage>
      </ScrollScreen>
    );
  }
  if (siteCount < MIN_COMPARED_SITE_COUNT) {
    return (
      <ScrollScreen title={t("compare.title")}>
        <StatusMessage
          icon="compare"
          title={t("compare.tooFewTitle")}
          message={t("compare.tooFewMessage")}
        >
          <Button
            icon="add"
            label={t("sites.actions.add")}
            onPress={() => router.navigate("/sites/new")}
          />
        </StatusMessage>
      </ScrollScreen>
    );
  }
  if (chosenSites.length < MIN_COMPARED_SITE_COUNT) return <SiteChooser />;
  return <Comparison sites={chosenSites} />;
}
