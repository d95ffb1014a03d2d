import { compact } from "es-toolkit";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { formatDistance, joinQuantity } from "@/i18n/quantities";
import { canUseLayer } from "@/premium/accessRules";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { useStores } from "@/services/storesContext";
import { useUnits } from "@/settings/hooks/useUnits";
import { Sparkline } from "@/sites/components/graphs/Sparkline";
import type { SiteConditions } from "@/sites/conditions/siteConditions";
import { useLoadStatus } from "@/sites/hooks/useLoadStatus";
import { useSiteActions } from "@/sites/hooks/useSiteActions";
import type { Site } from "@/sites/siteSchema";
import { summarizeConditions } from "@/sites/siteSummary";
import { playHapticTick } from "@/ui/haptics";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";
import { SwipeToDelete, type SwipeableRef } from "./SwipeToDelete";
import { VisibilityBadge } from "./VisibilityBadge";

interface SiteRowProps {
  site: Site;
  conditions: SiteConditions;
  distanceM?: number;
  onOpenMenu(site: Site): void;
  onSwipeOpen(swipeableRef: SwipeableRef): void;
}

export const SiteRow = memo(function SiteRow(props: SiteRowProps) {
  const { site, conditions, distanceM, onOpenMenu, onSwipeOpen } = props;
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const units = useUnits();
  const { requestDeletion } = useSiteActions(site);
  const { visibilityText, detailText, isStale, isLoading } = summarizeConditions(conditions, {
    units,
    canShowTemperature: canUseLayer("sst", useIsPremium()),
    loadStatus: useLoadStatus(),
    oldestCurrentDate: useSnapshot(useStores().siteRefresher.state).oldestCurrentDate,
  });
  const distanceText =
    distanceM !== undefined &&
    t("sites.list.distance", { distance: joinQuantity(formatDistance(distanceM, units)) });
  const labelParts = [
    site.name,
    !isLoading && visibilityText,
    isStale && t("sites.list.olderReading"),
    detailText,
    distanceText,
  ];

  return (
    <SwipeToDelete
      label={t("sites.actions.deleteSite", { name: site.name })}
      onOpen={onSwipeOpen}
      onDelete={requestDeletion}
    >
      <Touchable
        aria-label={compact(labelParts).join(", ")}
        accessibilityActions={[{ name: "delete", label: t("common.actions.delete") }]}
        onAccessibilityAction={() => requestDeletion()}
        onPress={() => router.navigate(`/sites/${site.id}`)}
        onLongPress={() => {
          playHapticTick();
          onOpenMenu(site);
        }}
        style={styles.row}
      >
        <View style={styles.titles}>
          <Text variant="headline">{site.name}</Text>
          <Text variant="secondary" color={isStale ? "warning" : undefined}>
            {detailText}
          </Text>
          {distanceText && <Text variant="secondary">{distanceText}</Text>}
        </View>
        <View style={isNarrow ? styles.stacked : styles.inline}>
          <VisibilityBadge
            text={visibilityText}
            visibilityM={conditions.visibility?.value}
            isStale={isStale}
            isLoading={isLoading}
          />
          {conditions.history && <Sparkline visM={conditions.history.visM} />}
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  inline: { flexDirection: "row-reverse", alignItems: "center", gap: SPACING.md },
  stacked: { alignItems: "center", gap: SPACING.xs },
});
