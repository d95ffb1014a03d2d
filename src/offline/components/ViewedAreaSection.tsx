import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeByteSize } from "@/i18n/quantities";
import { useViewedAreas } from "@/offline/hooks/useViewedAreas";
import { useStores } from "@/services/storesContext";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SectionHeader } from "./SectionHeader";
import { ViewedAreaRow } from "./ViewedAreaRow";

/** Each row decodes a tile for its thumbnail. */
const AREAS_PER_PAGE = 10;

export function ViewedAreaSection() {
  const { t } = useTranslation();
  const { tileCache, services } = useStores();
  const areas = useViewedAreas();
  const [visibleAreaCount, setVisibleAreaCount] = useState(AREAS_PER_PAGE);
  if (areas.length === 0) return null;

  async function clearAreas(): Promise<void> {
    const size = describeByteSize(sumBy(areas, (area) => area.bytes));
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t("offline.viewed.clearTitle"),
      message: t("offline.viewed.clearMessage", { size }),
      confirmLabel: t("offline.viewed.clear"),
      cancelLabel: t("common.actions.cancel"),
    });
    if (isConfirmed) await tileCache.deleteTiles(tileCache.listUnpinnedTiles());
  }

  return (
    <>
      <SectionHeader title={t("offline.viewed.title")}>
        <Button
          variant="plain"
          label={t("offline.viewed.clear")}
          aria-label={t("offline.viewed.clearAll")}
          onPress={clearAreas}
        />
      </SectionHeader>
      <ListGroup>
        {areas.slice(0, visibleAreaCount).map((area) => (
          <ViewedAreaRow key={area.id} area={area} />
        ))}
        {areas.length > visibleAreaCount && (
          <ListRow
            title={t("offline.viewed.showMore")}
            color="accent"
            onPress={() => setVisibleAreaCount(visibleAreaCount + AREAS_PER_PAGE)}
          />
        )}
      </ListGroup>
    </>
  );
}
