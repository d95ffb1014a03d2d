import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsOffline } from "@/api/useIsOffline";
import { formatShortDate } from "@/i18n/dates";
import { GlassPanel } from "@/ui/GlassPanel";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MAX_CONTROL_FONT_SCALE, SPACING } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";
import type { DataDate } from "@core/dataDates";

/** Renders nothing while the app is online. `date` is the day that the chart draws. */
export function OfflineBadge({ date }: { date: DataDate | null }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const status =
    date === null
      ? t("offline.badge.empty")
      : t("offline.badge.cached", { date: formatShortDate(date) });
  useAnnouncement(isOffline ? status : undefined);
  if (!isOffline) return null;

  return (
    <GlassPanel style={styles.badge}>
      <Icon name="offline" size={18} color="warning" />
      <Text
        role="status"
        variant="secondary"
        color="textPrimary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {status}
      </Text>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
});
