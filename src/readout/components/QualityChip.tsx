import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Chip } from "@/ui/Chip";
import type { IconName } from "@/ui/iconSymbols";

const QUALITY_ICONS = {
  satellite: "satellite",
  dilated: "contours",
  coarse: "grid",
} as const satisfies Record<string, IconName>;

/** The quality flag. It leads to the page that explains the flags. */
export function QualityChip({ quality }: { quality: keyof typeof QUALITY_ICONS }) {
  const { t } = useTranslation();
  const label = t(`readout.quality.${quality}`);
  return (
    <Chip
      icon={QUALITY_ICONS[quality]}
      label={label}
      hasChevron
      aria-label={`${label}, ${t("readout.method")}`}
      onPress={() => router.navigate("/settings/visibility")}
    />
  );
}
