import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_PANEL_WIDTH } from "@/chart/chartLayout";
import { useStores } from "@/services/storesContext";
import { GlassPanel } from "@/ui/GlassPanel";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import type { IconName } from "@/ui/iconSymbols";
import { Text } from "@/ui/Text";
import { MAX_FLOATING_FONT_SCALE, SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useAnnouncement } from "@/ui/useAnnouncement";

const NOTICE_ICONS = {
  requesting: "locate",
  denied: "locationOff",
  searching: "target",
  timedOut: "locationOff",
  nothingSaved: "offline",
  unpublished: "satellite",
} as const satisfies Record<string, IconName>;

interface ChartNoticeProps {
  name: keyof typeof NOTICE_ICONS;
  onDismiss?: () => void;
}

/** A remark below the data bar. It never blocks the chart. */
export function ChartNotice({ name, onDismiss }: ChartNoticeProps) {
  const { t } = useTranslation();
  const { location } = useStores().services;
  const title = t(`chart.notices.${name}.title`);
  useAnnouncement(title);
  return (
    <GlassPanel style={styles.panel}>
      <Icon name={NOTICE_ICONS[name]} color="accent" />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
          {t(`chart.notices.${name}.message`)}
        </Text>
        {name === "denied" && (
          <Touchable onPress={() => location.openSystemSettings()} style={styles.action}>
            <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}>
              {t("chart.openSystemSettings")}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("common.actions.dismiss")}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: "100%",
    maxWidth: MAX_PANEL_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingVertical: SPACING.md },
  // Negative margins keep the 44 pt touch targets from enlarging the panel.
  action: { paddingVertical: SPACING.md, marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  dismiss: { marginHorizontal: -SPACING.md },
});
