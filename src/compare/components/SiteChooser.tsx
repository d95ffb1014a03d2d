import { xor } from "es-toolkit";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_COMPARED_SITE_COUNT, MIN_COMPARED_SITE_COUNT } from "@/compare/comparison";
import { useSiteChoice } from "@/compare/hooks/useSiteChoice";
import { formatPosition } from "@/i18n/coordinates";
import { SearchField } from "@/sites/components/SearchField";
import { VirtualSiteList } from "@/sites/components/VirtualSiteList";
import { useSites } from "@/sites/hooks/useSites";
import { filterByName, sortByName } from "@/sites/siteOrder";
import type { Site } from "@/sites/siteSchema";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SPACING, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const CHOICE_LIMITS = { minCount: MIN_COMPARED_SITE_COUNT, maxCount: MAX_COMPARED_SITE_COUNT };

export function SiteChooser({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sites = useSites();
  const sortedSites = useMemo(() => sortByName(sites), [sites]);
  const { chosenSites, chooseSites } = useSiteChoice();
  const [checkedIds, setCheckedIds] = useState(chosenSites.map((site) => site.id));
  const [query, setQuery] = useState("");
  const siteCount = checkedIds.length;
  const isFull = siteCount >= MAX_COMPARED_SITE_COUNT;
  const canCompare = siteCount >= MIN_COMPARED_SITE_COUNT;

  function renderRow(site: Site) {
    const isChecked = checkedIds.includes(site.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={site.name}
        aria-checked={isChecked}
        disabled={isFull && !isChecked}
        onPress={() => setCheckedIds(xor(checkedIds, [site.id]))}
        style={[styles.row, isChecked && { backgroundColor: colors.accentFill }]}
      >
        <Icon
          name={isChecked ? "checked" : "unchecked"}
          color={isChecked ? "accent" : "textSecondary"}
        />
        <View style={styles.titles}>
          <Text variant="headline">{site.name}</Text>
          <Text variant="secondary">{formatPosition(site)}</Text>
        </View>
      </Touchable>
    );
  }

  const footer = (
    <>
      <Text variant="secondary" aria-live="polite" style={styles.hint}>
        {t(isFull ? "compare.chooseFull" : "compare.chooseHint", CHOICE_LIMITS)}
      </Text>
      <Button
        icon="compare"
        label={canCompare ? t("compare.confirmChoice", { siteCount }) : t("compare.title")}
        disabled={!canCompare}
        onPress={() => {
          chooseSites(checkedIds);
          onChosen?.();
        }}
      />
    </>
  );

  return (
    <Screen title={t("compare.chooseSites")} footer={footer}>
      <VirtualSiteList
        sites={filterByName(sortedSites, query)}
        header={<SearchField query={query} onChange={setQuery} />}
        renderRow={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  hint: { textAlign: "center" },
});
