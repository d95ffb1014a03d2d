import { useTranslation } from "react-i18next";
import { formatPosition } from "@/i18n/coordinates";
import { useSiteActions } from "@/sites/hooks/useSiteActions";
import type { Site } from "@/sites/siteSchema";
import { ActionMenu } from "@/ui/ActionMenu";

export function SiteMenu({ site, onClose }: { site: Site; onClose(): void }) {
  const { t } = useTranslation();
  const { openEditor, centerOnChart, requestDeletion } = useSiteActions(site);
  return (
    <ActionMenu
      title={site.name}
      subtitle={formatPosition(site)}
      actions={[
        { title: t("sites.actions.centerOnChart"), icon: "target", onPress: centerOnChart },
        { title: t("common.actions.edit"), icon: "edit", onPress: openEditor },
        {
          title: t("common.actions.delete"),
          icon: "delete",
          color: "danger",
          onPress: requestDeletion,
        },
      ]}
      onClose={onClose}
    />
  );
}
