import { useTranslation } from "react-i18next";
import { Bar } from "react-native-progress";
import { SPACING, useTheme } from "@/ui/theme";

const BAR_HEIGHT = 8;

export function DownloadProgressBar({ name, fraction }: { name: string; fraction: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={t("offline.regions.progressNamed", { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      progress={fraction}
      animated={false}
      width={null}
      height={BAR_HEIGHT}
      borderWidth={0}
      borderRadius={BAR_HEIGHT / 2}
      color={colors.accent}
      unfilledColor={colors.controlFill}
      style={{ marginVertical: SPACING.xs }}
    />
  );
}
