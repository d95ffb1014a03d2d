import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { formatNumber, describeByteSize } from "@/i18n/quantities";
import { useStores } from "@/services/storesContext";
import { MAX_CACHE_CAP_MB, MIN_CACHE_CAP_MB } from "@/settings/settingsStore";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { WrappingRow } from "@/ui/WrappingRow";
import { BYTES_PER_MB } from "@core/numbers";

const CAP_STEP_MB = 100;

/** A row of a `ListGroup`. The cap changes when the slider is released, because that can evict. */
export function CacheCapControl() {
  const { t } = useTranslation();
  const { settings, tileCache, services } = useStores();
  const { cacheCapMB } = useSnapshot(settings.state);
  const [draggedCapMB, setDraggedCapMB] = useState<number | null>(null);
  const isSlidingRef = useRef(false);
  const displayedCapMB = draggedCapMB ?? cacheCapMB;
  const displayedCap = describeByteSize(displayedCapMB * BYTES_PER_MB);

  async function confirmCap(capBytes: number): Promise<boolean> {
    await tileCache.indexLoaded;
    const { pinnedBytes } = tileCache.state;
    if (capBytes >= pinnedBytes) return true;
    return services.dialogs.requestConfirmation({
      title: t("offline.storage.shrinkTitle"),
      message: t("offline.storage.shrinkMessage", {
        size: describeByteSize(pinnedBytes),
        cap: describeByteSize(capBytes),
      }),
      confirmLabel: t("offline.storage.shrinkConfirm"),
      cancelLabel: t("common.actions.cancel"),
    });
  }

  async function commitCap(capMB: number): Promise<void> {
    isSlidingRef.current = false;
    if (await confirmCap(capMB * BYTES_PER_MB)) settings.setCacheCapMB(capMB);
    setDraggedCapMB(null);
  }

  function handleValueChange(capMB: number): void {
    setDraggedCapMB(capMB);
    // A screen reader changes the value without the events that start and complete a slide.
    if (!isSlidingRef.current) void commitCap(capMB);
  }

  return (
    <View style={styles.control}>
      <WrappingRow>
        <Text>{t("offline.storage.limit")}</Text>
        <Text variant="secondary" isTabular>
          {displayedCap}
        </Text>
      </WrappingRow>
      <View style={styles.track}>
        <Text variant="caption">{formatNumber(MIN_CACHE_CAP_MB, 0)}</Text>
        <Slider
          label={t("offline.storage.limit")}
          valueText={displayedCap}
          minimumValue={MIN_CACHE_CAP_MB}
          maximumValue={MAX_CACHE_CAP_MB}
          step={CAP_STEP_MB}
          accessibilityStep={CAP_STEP_MB}
          value={displayedCapMB}
          onSlidingStart={() => (isSlidingRef.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={commitCap}
        />
        <Text variant="caption">{formatNumber(MAX_CACHE_CAP_MB, 0)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  track: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
