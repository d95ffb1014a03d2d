import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { canCompareSites } from "@/premium/accessRules";
import { useIsPremium } from "@/premium/hooks/useIsPremium";
import { usePaywall } from "@/premium/hooks/usePaywall";
import { useGpxTransfer } from "@/sites/hooks/useGpxTransfer";
import { useSites } from "@/sites/hooks/useSites";
import { ActionMenu } from "@/ui/ActionMenu";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Screen, ScreenScrollView } from "@/ui/Screen";
import { StatusMessage } from "@/ui/StatusMessage";
import { ImportReportSheet } from "./ImportReportSheet";
import { SiteList } from "./SiteList";

const openNewSite = () => router.navigate("/sites/new");
const openCompare = () => router.navigate("/compare");

function CompareButton() {
  const { t } = useTranslation();
  const isUnlocked = canCompareSites(useIsPremium());
  const openPaywall = usePaywall();
  return (
    <Button
      icon={isUnlocked ? "compare" : "lock"}
      label={t("sites.actions.compare")}
      onPress={isUnlocked ? openCompare : () => openPaywall(openCompare)}
    />
  );
}

function EmptyList({ onImport }: { onImport(): void }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <StatusMessage
        icon="saveSite"
        title={t("sites.list.emptyTitle")}
        message={t("sites.list.emptyMessage")}
      >
        <Button icon="add" label={t("sites.actions.addByCoordinates")} onPress={openNewSite} />
        <Button
          variant="secondary"
          icon="import"
          label={t("sites.actions.import")}
          onPress={onImport}
        />
      </StatusMessage>
    </ScreenScrollView>
  );
}

export function SitesScreen() {
  const { t } = useTranslation();
  const hasSites = useSites().length > 0;
  const { isImporting, report, closeReport, importSites, exportSites } = useGpxTransfer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const headerActions = (
    <>
      <IconButton icon="add" label={t("sites.actions.add")} onPress={openNewSite} />
      <IconButton
        icon="more"
        label={t("sites.actions.transfer")}
        disabled={isImporting}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );
  const importProgress = <Button variant="secondary" isBusy label={t("sites.import.busy")} />;

  return (
    <Screen
      title={t("sites.title")}
      headerActions={hasSites && headerActions}
      footer={isImporting ? importProgress : hasSites && <CompareButton />}
    >
      {hasSites ? <SiteList /> : <EmptyList onImport={importSites} />}
      {isMenuOpen && (
        <ActionMenu
          title={t("sites.actions.transfer")}
          actions={[
            {
              icon: "import",
              title: t("sites.actions.import"),
              subtitle: t("sites.actions.importHint"),
              onPress: importSites,
            },
            {
              icon: "share",
              title: t("sites.actions.export"),
              subtitle: t("sites.actions.exportHint"),
              onPress: exportSites,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {report && <ImportReportSheet report={report} onClose={closeReport} />}
    </Screen>
  );
}
