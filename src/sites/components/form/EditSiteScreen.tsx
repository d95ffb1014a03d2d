import { useTranslation } from "react-i18next";
import { UnknownSiteScreen } from "@/sites/components/SiteMessageScreen";
import { useRouteSite } from "@/sites/hooks/useRouteSite";
import { SiteForm } from "./SiteForm";

export function EditSiteScreen() {
  const { t } = useTranslation();
  const site = useRouteSite();
  if (!site) return <UnknownSiteScreen />;
  return (
    <SiteForm key={site.id} title={t("sites.form.editTitle")} site={site} initialPosition={site} />
  );
}
