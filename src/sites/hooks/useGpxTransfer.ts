import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStores } from "@/services/storesContext";
import { createGpxDocument } from "@/sites/gpx/gpxExport";
import { importGpx, MAX_GPX_SIZE_MB, type ImportReport } from "@/sites/gpx/gpxImport";

export function useGpxTransfer() {
  const { t } = useTranslation();
  const { sites, services } = useStores();
  const { dialogs, documents } = services;
  const [isImporting, setIsImporting] = useState(false);
  const [report, setReport] = useState<ImportReport | null>(null);

  function showImportFailure(message: string): void {
    dialogs.showNotice({ title: t("sites.import.failedTitle"), message });
  }

  async function importSites(): Promise<void> {
    const document = await documents
      .pickDocument()
      .catch(() => showImportFailure(t("sites.import.failures.readError")));
    if (!document) return;

    setIsImporting(true);
    const result = await importGpx(document, sites).catch(() => null);
    setIsImporting(false);

    if (!result) {
      showImportFailure(t("sites.writeFailed"));
    } else if ("failure" in result) {
      const maxSizeMB = MAX_GPX_SIZE_MB;
      showImportFailure(t(`sites.import.failures.${result.failure}`, { maxSizeMB }));
    } else {
      setReport(result);
    }
  }

  async function exportSites(): Promise<void> {
    await documents.shareDocument(createGpxDocument(sites.state.sites)).catch(() => {
      dialogs.showNotice({ title: t("sites.exportFailedTitle"), message: t("sites.writeFailed") });
    });
  }

  return { isImporting, report, closeReport: () => setReport(null), importSites, exportSites };
}
