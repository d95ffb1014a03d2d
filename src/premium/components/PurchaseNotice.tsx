import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { PurchaseOutcome } from "@/premium/hooks/usePurchases";
import { InlineNotice } from "@/ui/InlineNotice";
import { useAnnouncement } from "@/ui/useAnnouncement";

type NoticeStyle = Omit<ComponentProps<typeof InlineNotice>, "children">;

const NOTICE_STYLES: Record<PurchaseOutcome, NoticeStyle> = {
  cancelled: { icon: "info" },
  purchaseFailed: { icon: "warning", color: "danger" },
  awaitingApproval: { icon: "history" },
  restored: { icon: "checked" },
  nothingToRestore: { icon: "info" },
  restoreFailed: { icon: "offline", color: "danger" },
};

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome }) {
  const { t } = useTranslation();
  const message = t(`premium.outcomes.${outcome}`);
  useAnnouncement(message);
  return <InlineNotice {...NOTICE_STYLES[outcome]}>{message}</InlineNotice>;
}
