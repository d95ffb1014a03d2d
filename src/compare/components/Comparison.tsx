import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findSitesSharingCell } from "@/compare/comparison";
import { useComparedSites } from "@/compare/hooks/useComparedSites";
import type { Site } from "@/sites/siteSchema";
import { IconButton } from "@/ui/IconButton";
import { InlineNotice } from "@/ui/InlineNotice";
import { ScrollScreen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import type { Period } from "./ComparisonGraph";
import { SeasonComparison } from "./SeasonComparison";
import { TrendComparison } from "./TrendComparison";

const PERIODS: Period[] = ["trend", "seasons"];

const openChooser = () => router.navigate("/compare/sites");

export function Comparison({ sites }: { sites: Site[] }) {
  const { t } = useTranslation();
  const comparedSites = useComparedSites(sites);
  const [period, setPeriod] = useState<Period>("trend");
  const sharedCellNames = findSitesSharingCell(sites).map((group) =>
    group.map((site) => site.name).join(t("compare.nameConjunction")),
  );

  return (
    <ScrollScreen
      title={t("compare.title")}
      headerActions={
        <IconButton icon="add" label={t("compare.chooseSites")} onPress={openChooser} />
      }
    >
      <SegmentedControl<Period>
        label={t("compare.periodLabel")}
        options={PERIODS.map((value) => ({ value, label: t(`compare.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {sharedCellNames.map((names) => (
        <InlineNotice key={names} icon="grid">
          {t("compare.sharedCell", { names })}
        </InlineNotice>
      ))}
      {period === "trend" ? (
        <TrendComparison comparedSites={comparedSites} />
      ) : (
        <SeasonComparison comparedSites={comparedSites} />
      )}
    </ScrollScreen>
  );
}
