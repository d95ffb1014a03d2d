import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLength, joinQuantity } from "@/i18n/quantities";
import { useUnits } from "@/settings/hooks/useUnits";
import { Card } from "@/ui/Card";
import { InlineNotice } from "@/ui/InlineNotice";
import { ListGroup } from "@/ui/ListGroup";
import { ScrollScreen } from "@/ui/Screen";
import { SectionTitle } from "@/ui/SectionTitle";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { MAX_AGE_DAYS } from "@core/valueTile";
import { MAX_VISIBILITY_M } from "@core/visibility";
import { ClarityScale } from "./ClarityScale";
import { LimitPicture, type LimitName } from "./LimitPicture";
import { ReportRange } from "./ReportRange";
import { WaterColumnPicture } from "./WaterColumnPicture";

const LIMIT_NAMES: LimitName[] = ["surface", "cells", "shore", "cloud", "shallows", "tides"];

function LimitRow({ name }: { name: LimitName }) {
  const { t } = useTranslation();
  const cellSize = t(`settings.visibility.cellSize.${useUnits()}`);
  return (
    <View style={styles.limit}>
      <LimitPicture name={name} />
      <View style={styles.limitTexts}>
        <Text role="heading" variant="headline">
          {t(`settings.visibility.limits.${name}.title`, { cellSize })}
        </Text>
        <Text variant="secondary">
          {t(`settings.visibility.limits.${name}.message`, { dayCount: MAX_AGE_DAYS })}
        </Text>
      </View>
    </View>
  );
}

export function VisibilityGuideScreen() {
  const { t } = useTranslation();
  const maximum = joinQuantity(formatLength(MAX_VISIBILITY_M, useUnits()));
  return (
    <ScrollScreen title={t("settings.visibility.headerTitle")}>
      <Card style={styles.methodCard}>
        <WaterColumnPicture />
        <View style={styles.methodTexts}>
          <Text role="heading" variant="value">
            {t("settings.visibility.title")}
          </Text>
          <Text color="textSecondary">{t("settings.visibility.method", { maximum })}</Text>
        </View>
      </Card>
      <ClarityScale />
      <ReportRange />
      <SectionTitle>{t("settings.visibility.limitsTitle")}</SectionTitle>
      <ListGroup>
        {LIMIT_NAMES.map((name) => (
          <LimitRow key={name} name={name} />
        ))}
      </ListGroup>
      <Card>
        <InlineNotice icon="warning" color="warning">
          {t("settings.visibility.safety")}
        </InlineNotice>
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  methodCard: { paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  methodTexts: { gap: SPACING.sm, padding: SPACING.lg },
  limit: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  limitTexts: { flex: 1 },
});
