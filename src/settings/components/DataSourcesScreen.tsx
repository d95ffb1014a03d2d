import { useTranslation } from "react-i18next";
import { CREDITS } from "@/settings/credits";
import { ScrollScreen } from "@/ui/Screen";
import { ProviderCredit } from "./ProviderCredit";

export function DataSourcesScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.sources.title")}>
      {CREDITS.map((credit) => (
        <ProviderCredit key={credit.provider} {...credit} />
      ))}
    </ScrollScreen>
  );
}
