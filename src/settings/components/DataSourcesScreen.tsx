import { useTranslation } from "react-i18next";
import { ScrollScreen } from "@/ui/Screen";
import { CREDITS } from "../credits";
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
