import { useTranslation } from "react-i18next";
import { InlineNotice } from "@/ui/InlineNotice";
import { ListGroup } from "@/ui/ListGroup";
import { ModalSheet } from "@/ui/Sheet";
import { CacheCapControl } from "./CacheCapControl";

export function CacheCapSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t("offline.storage.title")} onClose={onClose}>
      <ListGroup>
        <CacheCapControl />
      </ListGroup>
      <InlineNotice icon="info">{t("offline.storage.explanation")}</InlineNotice>
    </ModalSheet>
  );
}
