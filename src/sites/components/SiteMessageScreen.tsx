import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/Button";
import { ScrollScreen } from "@/ui/Screen";
import { StatusMessage } from "@/ui/StatusMessage";

/** Replaces a screen that cannot be shown, and links to the list. */
export function SiteMessageScreen(props: ComponentProps<typeof StatusMessage>) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title="" hasLargeTitle={false}>
      <StatusMessage {...props}>
        <Button label={t("sites.actions.openSites")} onPress={() => router.dismissTo("/sites")} />
      </StatusMessage>
    </ScrollScreen>
  );
}

export function UnknownSiteScreen() {
  const { t } = useTranslation();
  return (
    <SiteMessageScreen
      icon="compass"
      title={t("sites.unknown.title")}
      message={t("sites.unknown.message")}
    />
  );
}
