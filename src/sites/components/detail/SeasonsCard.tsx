import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Series } from "@/sites/conditions/siteConditions";
import { countValues } from "@/sites/conditions/statistics";
import { useLoadStatus } from "@/sites/hooks/useLoadStatus";
import { describeClearestMonths } from "@/sites/siteText";
import { Card } from "@/ui/Card";
import { InlineNotice } from "@/ui/InlineNotice";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { WrappingRow } from "@/ui/WrappingRow";
import { SeasonBars } from "./SeasonBars";

function SeasonsPlaceholder({ isLoaded }: { isLoaded: boolean }) {
  const { t } = useTranslation();
  const status = useLoadStatus();
  if (isLoaded) return <InlineNotice icon="calendar">{t("sites.seasons.empty")}</InlineNotice>;
  if (status !== "loading") {
    return <InlineNotice icon="offline">{t("sites.seasons.notLoaded")}</InlineNotice>;
  }
  return (
    <View accessible role="progressbar" aria-label={t("sites.seasons.loading")}>
      <Skeleton height={112} />
    </View>
  );
}

export function SeasonsCard({ monthlyVisM }: { monthlyVisM?: Series }) {
  const { t } = useTranslation();
  const hasValues = monthlyVisM !== undefined && countValues(monthlyVisM) > 0;
  return (
    <Card>
      <WrappingRow style={styles.titleBar}>
        <Text role="heading" variant="headline">
          {t("sites.seasons.title")}
        </Text>
        {hasValues && <Text variant="secondary">{describeClearestMonths(monthlyVisM)}</Text>}
      </WrappingRow>
      {hasValues ? (
        <SeasonBars monthlyVisM={monthlyVisM} />
      ) : (
        <SeasonsPlaceholder isLoaded={monthlyVisM !== undefined} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleBar: { alignItems: "baseline", columnGap: SPACING.md, marginBottom: SPACING.sm },
});
