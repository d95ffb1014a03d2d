import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSnapshot } from "valtio";
import { describeByteSize } from "@/i18n/quantities";
import { CacheCapControl } from "@/offline/components/CacheCapControl";
import { useStores } from "@/services/storesContext";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";

export function OfflineStorageGroup() {
  const { t } = useTranslation();
  const { totalBytes } = useSnapshot(useStores().tileCache.state);
  return (
    <ListGroup>
      <ListRow
        icon="download"
        title={t("offline.title")}
        value={describeByteSize(totalBytes)}
        hasChevron
        onPress={() => router.navigate("/offline")}
      />
      <CacheCapControl />
    </ListGroup>
  );
}
