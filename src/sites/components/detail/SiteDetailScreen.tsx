import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatPosition } from "@/i18n/coordinates";
import { UnknownSiteScreen } from "@/sites/components/SiteMessageScreen";
import { countValues } from "@/sites/conditions/statistics";
import { useConditionsLookup } from "@/sites/hooks/useConditionsLookup";
import { useRefreshPriority } from "@/sites/hooks/useRefreshPriority";
import { useRouteSite } from "@/sites/hooks/useRouteSite";
import { useSiteActions } from "@/sites/hooks/useSiteActions";
import type { Site } from "@/sites/siteSchema";
import { Button } from "@/ui/Button";
import { Footnote } from "@/ui/Footnote";
import { IconButton } from "@/ui/IconButton";
import { ScrollScreen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SeasonsCard } from "./SeasonsCard";
import { TrendSection } from "./TrendSection";

/** A longer name is set smaller, so that the trend stays on the first screen. */
const MAX_LARGE_NAME_LENGTH = 28;

function SiteDetail({ site, onDelete }: { site: Site; onDelete(): void }) {
  const { t } = useTranslation();
  const getConditions = useConditionsLookup();
  const conditions = getConditions(site);
  const { openEditor, centerOnChart, requestDeletion } = useSiteActions(site);
  useRefreshPriority([site]);

  const headerActions = (
    <>
      <IconButton icon="edit" label={t("common.actions.edit")} onPress={openEditor} />
      <IconButton
        icon="delete"
        label={t("common.actions.delete")}
        onPress={() => requestDeletion(onDelete)}
      />
    </>
  );

  // The name is part of the content, because a native title is truncated to one line.
  return (
    <ScrollScreen
      title=""
      hasLargeTitle={false}
      headerActions={headerActions}
      footer={
        <Button icon="target" label={t("sites.actions.centerOnChart")} onPress={centerOnChart} />
      }
    >
      <View>
        <Text role="heading" variant={site.name.length > MAX_LARGE_NAME_LENGTH ? "value" : "title"}>
          {site.name}
        </Text>
        <Text variant="secondary" selectable>
          {formatPosition(site)}
        </Text>
        {site.notes !== "" && (
          <Text variant="secondary" selectable>
            {site.notes}
          </Text>
        )}
      </View>
      <TrendSection conditions={conditions} />
      <SeasonsCard monthlyVisM={conditions.seasons?.visM} />
      {countValues(conditions.history?.visM ?? []) > 0 && (
        <Footnote>{t("sites.trend.key")}</Footnote>
      )}
    </ScrollScreen>
  );
}

export function SiteDetailScreen() {
  // A deleted site stays on screen until the closing transition ends.
  const [deletedSite, setDeletedSite] = useState<Site>();
  const site = useRouteSite() ?? deletedSite;
  if (!site) return <UnknownSiteScreen />;

  function closeScreen(): void {
    setDeletedSite(site);
    router.back();
  }

  return <SiteDetail key={site.id} site={site} onDelete={closeScreen} />;
}
