import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { canUseLayer } from "@/premium/accessRules";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useStores } from "@/services/storesContext";
import { useConditionsLookup } from "@/sites/hooks/useConditionsLookup";
import { useSites } from "@/sites/hooks/useSites";
import { SITE_LIMITS } from "@/sites/siteText";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

export function SiteListFooter() {
  const { t } = useTranslation();
  const sites = useSites();
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const { oldestCurrentDate } = useSnapshot(useStores().siteRefresher.state);
  const getConditions = useConditionsLookup();
  const hasStaleReading = sites
    .map(getConditions)
    .some(({ visibility }) => visibility && visibility.date < oldestCurrentDate);

  return (
    <View style={styles.footer}>
      <Text variant="secondary" style={styles.text}>
        {t("sites.list.siteCount", { ...SITE_LIMITS, siteCount: sites.length })}
      </Text>
      {hasStaleReading && (
        <Text variant="secondary" style={styles.text}>
          {t("sites.list.olderReadingKey")}
        </Text>
      )}
      {!canUseLayer("sst", isPremium) && (
        <Button
          variant="plain"
          icon="lock"
          label={t("sites.list.unlockTemperature")}
          onPress={() => openPaywall()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, marginTop: SPACING.md },
  text: { textAlign: "center" },
});
