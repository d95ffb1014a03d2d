import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { parseLinkPosition } from "@/readout/readoutLink";
import { SiteMessageScreen } from "@/sites/components/SiteMessageScreen";
import { useSites } from "@/sites/hooks/useSites";
import { MAX_SITE_COUNT } from "@/sites/siteSchema";
import { SITE_LIMITS } from "@/sites/siteText";
import { SiteForm } from "./SiteForm";

export function NewSiteScreen() {
  const { t } = useTranslation();
  const position = parseLinkPosition(useLocalSearchParams()) ?? undefined;
  // Read once, so that saving the site that fills the list does not show the message as the form closes.
  const [isListFull] = useState(useSites().length >= MAX_SITE_COUNT);
  if (isListFull) {
    const message = t("sites.limit.message", SITE_LIMITS);
    return <SiteMessageScreen icon="sites" title={t("sites.limit.title")} message={message} />;
  }

  return <SiteForm title={t("sites.form.newTitle")} initialPosition={position} />;
}
