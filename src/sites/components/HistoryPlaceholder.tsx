import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStores } from "@/services/storesContext";
import { useLoadStatus } from "@/sites/hooks/useLoadStatus";
import { Button } from "@/ui/Button";
import { Skeleton } from "@/ui/Skeleton";
import { StatusMessage } from "@/ui/StatusMessage";
import { SPACING } from "@/ui/theme";

/** Fills the card of a graph whose data is not stored. */
export function HistoryPlaceholder() {
  const { t } = useTranslation();
  const { checkForUpdates } = useStores().siteRefresher;
  const status = useLoadStatus();

  if (status === "loading") {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("sites.trend.loading")}
        style={{ gap: SPACING.sm }}
      >
        <Skeleton width={104} height={14} />
        <Skeleton width={80} height={26} />
        <Skeleton height={160} />
      </View>
    );
  }
  return (
    <StatusMessage
      icon={status === "offline" ? "offline" : "warning"}
      title={t(`sites.trend.${status}Title`)}
      message={t(`sites.trend.${status}Message`)}
    >
      {status === "failed" && (
        <Button variant="secondary" label={t("common.actions.retry")} onPress={checkForUpdates} />
      )}
    </StatusMessage>
  );
}
