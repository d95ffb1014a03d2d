import { useTranslation } from "react-i18next";
import { useRegionDownloads } from "@/offline/hooks/useRegionDownloads";
import { useRegions } from "@/offline/hooks/useRegions";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { RegionRow } from "./RegionRow";
import { SectionHeader } from "./SectionHeader";

export function RegionSection() {
  const { t } = useTranslation();
  const regions = useRegions();
  const { updateRegions } = useRegionDownloads();
  const outdatedRegionIds = regions
    .filter(({ status }) => status === "outdated" || status === "updateFailed")
    .map(({ id }) => id);

  return (
    <>
      <SectionHeader title={t("offline.regions.title")}>
        {outdatedRegionIds.length > 1 && (
          <Button
            variant="plain"
            label={t("offline.regions.updateAll")}
            onPress={() => updateRegions(outdatedRegionIds)}
          />
        )}
      </SectionHeader>
      <ListGroup>
        {regions.map((region) => (
          <RegionRow key={region.id} region={region} />
        ))}
        {regions.length === 0 && (
          <ListRow
            icon="download"
            title={t("offline.empty.noDownloadsTitle")}
            subtitle={t("offline.empty.noDownloadsMessage")}
          />
        )}
      </ListGroup>
    </>
  );
}
